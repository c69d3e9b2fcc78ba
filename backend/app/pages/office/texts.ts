import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { groupedDigits } from '@domain/figures';
import { textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { actAsEditor } from '../../services/office/changeLog';
import { changeOperatorTexts, readOperatorTexts, type OperatorTexts } from '../../services/operatorTexts';
import { field, postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { keepBothChanges, openedField, openedForm } from '../kit/sharedEditing';
import { refusalNotice, stateOf, submit, typedValues, type FormState } from '../kit/submission';
import { help, LONG_FORM, officePath, SAVE, sendOfficePage } from './frame';

const MAX_TEXT_LENGTH = 10_000;

const LABELS = {
  termsJa: { ja: '申込規約（日本語）', en: 'Entry terms (Japanese)' },
  termsEn: { ja: '申込規約（英語）', en: 'Entry terms (English)' },
  paymentJa: { ja: 'お支払い方法（日本語）', en: 'Payment instructions (Japanese)' },
  paymentEn: { ja: 'お支払い方法（英語）', en: 'Payment instructions (English)' },
};

const HELP = [
  {
    ja: '申込規約は、独自の規約がない大会・イベントの申込画面に表示されます。',
    en: 'The terms are shown for every race and event that has none of its own.',
  },
  {
    ja: 'お支払い方法は、独自のものがない大会・イベントのお支払いページに表示されます。振込先の口座を書いてください。',
    en: 'The instructions are on the pay page of every race and event that has none of its own. Name the account to pay into.',
  },
];

const text = z
  .string()
  .overwrite((typed) => typed.replaceAll('\r\n', '\n').trim())
  .pipe(textUpTo(MAX_TEXT_LENGTH).min(1));

const schema = z.object({ termsJa: text, termsEn: text, paymentJa: text, paymentEn: text });

const BLANK = {
  ja: '空欄にはできません。英語の文面がなければ、日本語と同じものを入れてください',
  en: 'This cannot be blank. If you have no English wording, repeat the Japanese',
};
const TOO_LONG = {
  ja: `${groupedDigits(MAX_TEXT_LENGTH)}文字以内で入力してください`,
  en: `Enter a text of up to ${groupedDigits(MAX_TEXT_LENGTH)} characters`,
};
const fault = (typed: string) => (typed.trim() ? TOO_LONG : BLANK);

const fieldsOf = ({ terms, paymentInstructions: payment }: OperatorTexts) => ({
  termsJa: terms.ja,
  termsEn: terms.en,
  paymentJa: payment.ja,
  paymentEn: payment.en,
});

function showTexts(reply: FastifyReply, form: FormState) {
  const say = sayIn(reply.request.language);
  const fields = Object.entries(LABELS).map(([name, label]) =>
    field({ ...stateOf(form, name), label: say(label), lines: 6 }),
  );
  return sendOfficePage(reply, 'texts', [
    refusalNotice(form),
    postForm('', openedField(form), fields, button(say(SAVE))),
    help(say, ...HELP),
  ]);
}

export const textPages: Routes = async (server, { site }) => {
  server.get('/texts', { config: forEditors }, async (_request, reply) =>
    showTexts(reply, openedForm(fieldsOf(await readOperatorTexts(site.db)))),
  );

  server.post('/texts', LONG_FORM, (request, reply) => {
    function edited(stored: OperatorTexts): OperatorTexts {
      const kept = schema.parse(keepBothChanges(typedValues(request), fieldsOf(stored), request.language));
      return {
        terms: { ja: kept.termsJa, en: kept.termsEn },
        paymentInstructions: { ja: kept.paymentJa, en: kept.paymentEn },
      };
    }
    return submit(reply, {
      schema,
      faults: { termsJa: fault, termsEn: fault, paymentJa: fault, paymentEn: fault },
      show: (form) => showTexts(reply, form),
      async act() {
        await actAsEditor(
          site,
          request.userId,
          ({ db }) => changeOperatorTexts(db, edited),
          () => ({ action: 'update', section: 'texts', subject: '' }),
        );
        return reply.redirect(officePath('texts', { done: 'saved' }), 303);
      },
    });
  });
};
