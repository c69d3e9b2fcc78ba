import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { actAsEditor } from '../../services/office/changeLog';
import { readOperatorTexts, writeOperatorTexts } from '../../services/operatorTexts';
import { grouped } from '../kit/format';
import { field, postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, notice } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { stateOf, submit, type FormState } from '../kit/submission';
import { LONG_FORM, officePath, SAVE, sendOfficePage } from './frame';

const MAX_TEXT_LENGTH = 10_000;

const LABELS = {
  termsJa: { ja: '申込規約（日本語）', en: 'Entry terms (Japanese)' },
  termsEn: { ja: '申込規約（英語）', en: 'Entry terms (English)' },
  paymentJa: { ja: 'お支払い方法（日本語）', en: 'Payment instructions (Japanese)' },
  paymentEn: { ja: 'お支払い方法（英語）', en: 'Payment instructions (English)' },
};

const ABOUT = {
  ja: '申込規約は、独自の規約がない大会・イベントの申込画面に表示されます。お支払い方法は、お支払いページに表示されます。',
  en: 'The terms are shown for every race and event that has none of its own. The instructions are shown on the pay page.',
};

const text = z
  .string()
  .overwrite((typed) => typed.replaceAll('\r\n', '\n').trim())
  .pipe(textUpTo(MAX_TEXT_LENGTH).min(1));

const fault = {
  ja: `${grouped(MAX_TEXT_LENGTH)}文字以内で入力してください`,
  en: `Enter a text of up to ${grouped(MAX_TEXT_LENGTH)} characters`,
};

function showTexts(reply: FastifyReply, form: FormState) {
  const say = sayIn(reply.request.language);
  const fields = Object.entries(LABELS).map(([name, label]) =>
    field({ ...stateOf(form, name), label: say(label), lines: 6 }),
  );
  return sendOfficePage(reply, 'texts', [notice(say(ABOUT)), postForm('', fields, button(say(SAVE)))]);
}

export const textPages: Routes = async (server, { site }) => {
  server.get('/texts', { config: forEditors }, async (_request, reply) => {
    const { terms, paymentInstructions: payment } = await readOperatorTexts(site.db);
    const values = { termsJa: terms.ja, termsEn: terms.en, paymentJa: payment.ja, paymentEn: payment.en };
    return showTexts(reply, { values, errors: {} });
  });

  server.post('/texts', LONG_FORM, (request, reply) =>
    submit(reply, {
      schema: z.object({ termsJa: text, termsEn: text, paymentJa: text, paymentEn: text }),
      faults: { termsJa: fault, termsEn: fault, paymentJa: fault, paymentEn: fault },
      show: (form) => showTexts(reply, form),
      async act({ termsJa, termsEn, paymentJa, paymentEn }) {
        const texts = {
          terms: { ja: termsJa, en: termsEn },
          paymentInstructions: { ja: paymentJa, en: paymentEn },
        };
        await actAsEditor(
          site,
          request.userId,
          ({ db }) => writeOperatorTexts(db, texts),
          () => ({ action: 'update', section: 'texts', subject: '' }),
        );
        return reply.redirect(officePath('texts', { done: 'saved' }), 303);
      },
    }),
  );
};
