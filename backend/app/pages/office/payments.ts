import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { textUpTo } from '@domain/schemas/common';
import { epochMs, isoInstant, MINUTE_MS, tokyoDate, tokyoTime } from '@domain/time';
import { invalidInput, orNotFound } from '../../core/refusal';
import type { Routes } from '../../http/routes';
import { findByReference, type Entrant } from '../../services/entries/entrants';
import { recordPayment } from '../../services/entries/payments';
import { actAsEditor } from '../../services/office/changeLog';
import { yen } from '../kit/format';
import { field, postForm, searchForm } from '../kit/forms';
import { sayIn, type Say } from '../kit/language';
import { button, card, grid, notice } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { refusalNotice, stateOf, submit, type FormState } from '../kit/submission';
import { ENTRANT_FACTS, entrantFacts } from './entrantFacts';
import { officePath, sendOfficePage } from './frame';

const WORDS = {
  find: { ja: '検索', en: 'Find' },
  unknown: { ja: 'この支払番号の申し込みはありません。', en: 'No entry has this payment reference.' },
  amount: { ja: '入金額（円）', en: 'Amount received (yen)' },
  paidAt: { ja: '入金日時（日本時間）', en: 'Paid at (Japan time)' },
  paidAtHint: {
    ja: '実際に支払われた日時です。期限内かどうかは、この日時で判定します。',
    en: 'When the money was really paid. This decides whether it was in time.',
  },
  confirm: { ja: '入金を確認する', en: 'Confirm payment' },
  paid: { ja: '入金を確認しました。', en: 'The payment is confirmed.' },
  short: { ja: '入金を記録しました。金額が不足しています。', en: 'The money is recorded. It is too little.' },
  refund_due: {
    ja: '入金を記録しましたが、参加枠には充てられません。「返金」に追加しました。',
    en: 'The money is recorded but cannot pay for a place. It is listed under Refunds.',
  },
};

const FAULTS = {
  amountYen: { ja: '金額を数字で入力してください', en: 'Enter the amount in digits' },
  paidAt: {
    ja: '申し込みから現在までの日時を入力してください',
    en: 'Enter a time between the entry and now',
  },
};

const paymentForm = z.object({
  amountYen: z.coerce.number().int().min(1).max(100_000_000),
  paidAt: z.iso.datetime({ local: true }).transform((local) => Date.parse(`${local}+09:00`)),
});

const querystring = z.object({
  reference: textUpTo(200).default(''),
  outcome: z.enum(['paid', 'short', 'refund_due']).optional(),
});

const confirmForm = (say: Say, form: FormState) =>
  postForm(
    '',
    refusalNotice(form),
    grid(
      field({ ...stateOf(form, 'amountYen'), label: say(WORDS.amount), input: { type: 'number' } }),
      field({
        ...stateOf(form, 'paidAt'),
        label: say(WORDS.paidAt),
        hint: say(WORDS.paidAtHint),
        input: { type: 'datetime-local' },
      }),
    ),
    button(say(WORDS.confirm)),
  );

/** Money can still arrive for an entry that has expired or was cancelled. */
const mayBePaid = ({ status, paymentDeadline, refundDueYen }: Entrant) =>
  status !== 'paid' && paymentDeadline !== null && refundDueYen === 0;

function showPayment(reply: FastifyReply, entrant: Entrant | undefined, form: FormState) {
  const say = sayIn(reply.request.language);
  const { reference, outcome } = querystring.parse(reply.request.query);
  return sendOfficePage(reply, 'payments', [
    searchForm(
      { name: 'reference', label: say(ENTRANT_FACTS.reference.label), value: reference },
      say(WORDS.find),
    ),
    reference && !entrant && notice(say(WORDS.unknown), 'error'),
    outcome && notice(say(WORDS[outcome]), outcome === 'paid' ? 'success' : 'error'),
    entrant &&
      card(
        entrantFacts(
          say,
          [
            'reference',
            'listing',
            'distance',
            'name',
            'kana',
            'email',
            'status',
            'bib',
            'fee',
            'deadline',
            'refund',
          ],
          entrant,
        ),
        mayBePaid(entrant) ? confirmForm(say, form) : refusalNotice(form),
      ),
  ]);
}

export const paymentPages: Routes = async (server, { site }) => {
  const options = { config: forEditors, schema: { querystring } };

  server.get('/payments', options, async ({ query }, reply) => {
    const entrant = await findByReference(site, query.reference);
    const now = site.clock.now();
    const values = { amountYen: String(entrant?.feeYen), paidAt: `${tokyoDate(now)}T${tokyoTime(now)}` };
    return showPayment(reply, entrant, { values, errors: {} });
  });

  server.post('/payments', options, async ({ query, userId }, reply) => {
    const entrant = orNotFound(await findByReference(site, query.reference));
    const { id: entryId, paymentReference: reference, createdAt } = entrant;
    return submit(reply, {
      schema: paymentForm,
      faults: FAULTS,
      show: (form) => showPayment(reply, entrant, form),
      async act({ amountYen, paidAt }) {
        // The form has whole minutes.
        const isPossible = paidAt > epochMs(createdAt) - MINUTE_MS && paidAt <= site.clock.now();
        if (!isPossible) throw invalidInput('paidAt', FAULTS.paidAt);
        const { outcome } = await actAsEditor(
          site,
          userId,
          (inTransaction) => recordPayment(inTransaction, { entryId, amountYen, paidAt: isoInstant(paidAt) }),
          ({ isRepeat }) =>
            !isRepeat && {
              action: 'confirm_payment',
              section: 'payments',
              subject: reference,
              detail: yen(amountYen),
            },
        );
        return reply.redirect(officePath('payments', { reference, outcome }), 303);
      },
    });
  });
};
