// For a member who told an editor their account, as one must who has deleted theirs here.
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ACCOUNT_TYPES, type BankAccount } from '@domain/money/bankAccount';
import { textUpTo } from '@domain/schemas/common';
import { bankAccountSchema } from '@domain/schemas/money';
import type { Bilingual } from '@domain/vocabulary';
import { orNotFound } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { findByReference } from '../../../services/entries/entrants';
import { saveRefundAccount } from '../../../services/money/payees';
import { actAsEditor } from '../../../services/office/changeLog';
import { field, postForm } from '../../kit/forms';
import { sayIn } from '../../kit/language';
import { button, grid } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { EMPTY_FORM, refusalNotice, stateOf, submit, type FormState } from '../../kit/submission';
import { officePath, SAVE, sendOfficePage } from '../frame';
import { ACCOUNT_TYPE_NAMES } from './bankFile';

const LABELS: Record<keyof BankAccount, Bilingual> = {
  bankName: { ja: '金融機関名', en: 'Bank' },
  bankCode: { ja: '金融機関コード（4桁）', en: 'Bank code (4 digits)' },
  branchCode: { ja: '店番号（3桁）', en: 'Branch code (3 digits)' },
  type: { ja: '預金種目', en: 'Account type' },
  number: { ja: '口座番号', en: 'Account number' },
  holder: { ja: '口座名義（カナ）', en: 'Account holder (kana or A to Z)' },
};
const TITLE = { ja: '返金先の口座', en: 'Refund account' };
const UNREADABLE = { ja: '入力内容を確認してください', en: 'Check what is typed here' };
const FAULTS = Object.fromEntries(Object.keys(LABELS).map((name) => [name, UNREADABLE])) as typeof LABELS;

function show(reply: FastifyReply, reference: string, form: FormState) {
  const say = sayIn(reply.request.language);
  const types = ACCOUNT_TYPES.map((value) => ({ value, label: say(ACCOUNT_TYPE_NAMES[value]) }));
  const fields = Object.entries(LABELS).map(([name, label]) =>
    field({
      ...stateOf(form, name),
      label: say(label),
      options: name === 'type' ? types : undefined,
      input: { autocomplete: 'off' },
    }),
  );
  const body = postForm('', refusalNotice(form), grid(fields), button(say(SAVE)));
  return sendOfficePage(reply, 'refunds', body, `${say(TITLE)}: ${reference}`);
}

export const refundAccountPages: Routes = async (server, { site }) => {
  const options = { config: forEditors, schema: { querystring: z.object({ reference: textUpTo(200) }) } };

  server.get('/refunds/account', options, async ({ query }, reply) =>
    show(reply, orNotFound(await findByReference(site, query.reference)).paymentReference, EMPTY_FORM),
  );

  server.post('/refunds/account', options, async ({ query, userId }, reply) => {
    const { id, paymentReference: reference } = orNotFound(await findByReference(site, query.reference));
    return submit(reply, {
      schema: bankAccountSchema,
      faults: FAULTS,
      show: (form) => show(reply, reference, form),
      async act(account) {
        await actAsEditor(
          site,
          userId,
          (inTransaction) => saveRefundAccount(inTransaction, id, account),
          () => ({ action: 'update', section: 'refunds', subject: reference, detail: TITLE }),
        );
        return reply.redirect(officePath('refunds', { done: 'saved' }), 303);
      },
    });
  });
};
