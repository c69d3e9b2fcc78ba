import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { neededYen, PAYMENT_OUTCOMES, type PaymentOutcome } from '@domain/entries/pay';
import { yenText } from '@domain/figures';
import { textUpTo } from '@domain/schemas/common';
import { tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import { invalidInput, orNotFound } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { findByReference, type Entrant } from '../../../services/entries/entrants';
import { recordPayment } from '../../../services/entries/payments';
import { listPayments } from '../../../services/money/queue';
import { actAsEditor } from '../../../services/office/changeLog';
import { postForm, searchForm } from '../../kit/forms';
import { sayIn, type Say } from '../../kit/language';
import { button, card, heading, notice } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { actOrShow, refusalNotice, type FormState } from '../../kit/submission';
import { entrantFacts } from '../entrantFacts';
import { help, nextPageLink, officePath, pageQuery, ROWS_A_PAGE, sendOfficePage } from '../frame';
import { moneyFields, paymentTable, readMoney, sliceOf } from './moneyParts';

const OUTCOMES: Record<PaymentOutcome, Bilingual> = {
  paid: { ja: '入金を確認しました。', en: 'The payment is confirmed.' },
  short: {
    ja: '入金を記録しました。金額が不足しているため、残額を申込者にお知らせしました。',
    en: 'The money is recorded. It is too little, and the member has been told what is still due.',
  },
  refund_due: {
    ja: '入金を記録しましたが、参加枠には充てられません。「返金」に追加しました。',
    en: 'The money is recorded but cannot pay for a place. It is listed under Refunds.',
  },
};

const HELP = [
  {
    ja: '銀行の明細は「明細の取り込み」からまとめて記録できます。ここでは、支払番号で申し込みを探して1件ずつ記録します。',
    en: "A bank's statement records many payments at once, under Import a statement. Here you find an entry by its reference and record one.",
  },
  {
    ja: '不足・過剰・二重の入金も、届いた金額のまま記録してください。残額や返金額は自動で計算されます。',
    en: 'Record the sum that really came, even if it is short, over or a second one. What is due or owed back follows from it.',
  },
  {
    ja: '手で記録した入金が後で明細に載っても、金額と日付が同じなら二重には数えません。',
    en: 'A payment that you record here is not counted again when a statement shows the same amount on the same day.',
  },
];

const querystring = pageQuery.extend({
  reference: textUpTo(200).default(''),
  outcome: z.enum(PAYMENT_OUTCOMES).optional(),
});

const stillNeeded = (entrant: Entrant) =>
  neededYen({ ...entrant, waivedYen: entrant.endReason ? entrant.feeYen : 0 });

const entrantCard = (say: Say, entrant: Entrant, form: FormState) =>
  card(
    entrantFacts(say, entrant),
    postForm(
      '',
      refusalNotice(form),
      moneyFields(say, form),
      stillNeeded(entrant) > 0
        ? button(say({ ja: '入金を確認する', en: 'Confirm payment' }))
        : button(say({ ja: '別の入金を記録する', en: 'Record another payment' }), 'quiet'),
    ),
  );

export const paymentPages: Routes = async (server, { site }) => {
  const options = { config: forEditors, schema: { querystring } };

  async function show(reply: FastifyReply, entrant: Entrant | undefined, form: FormState) {
    const say = sayIn(reply.request.language);
    const { reference, outcome, page } = querystring.parse(reply.request.query);
    const listed = await listPayments(
      site.db,
      entrant ? { entryIds: [entrant.id] } : { typed: reference },
      sliceOf(page),
    );
    const label = say({ ja: '支払番号', en: 'Payment reference' });
    const hint = say({
      ja: '記録済みの入金は、振込人や金額でも探せます。',
      en: 'A recorded payment is also found by its payer or its amount.',
    });
    return sendOfficePage(reply, 'payments', [
      searchForm({ name: 'reference', label, hint, value: reference }, say({ ja: '検索', en: 'Find' })),
      reference &&
        !entrant &&
        listed.length === 0 &&
        notice(
          say({ ja: 'この支払番号の申し込みはありません。', en: 'No entry has this payment reference.' }),
          'error',
        ),
      outcome && notice(say(OUTCOMES[outcome]), outcome === 'paid' ? 'success' : 'error'),
      entrant && entrantCard(say, entrant, form),
      listed.length > 0 && [
        heading(say({ ja: '記録済みの入金', en: 'Recorded payments' })),
        paymentTable(say, listed.slice(0, ROWS_A_PAGE)),
      ],
      listed.length > ROWS_A_PAGE && nextPageLink(say, officePath('payments', { reference, page: page + 1 })),
      help(say, ...HELP),
    ]);
  }

  server.get('/payments', options, async ({ query }, reply) => {
    const entrant = await findByReference(site, query.reference);
    return show(reply, entrant, {
      values: { amountYen: String((entrant && stillNeeded(entrant)) || '') },
      errors: {},
    });
  });

  server.post('/payments', options, async ({ query, userId }, reply) => {
    const entrant = orNotFound(await findByReference(site, query.reference));
    const { id: entryId, paymentReference: reference, createdAt } = entrant;
    return actOrShow(
      reply,
      (form) => show(reply, entrant, form),
      async (values) => {
        const money = readMoney(values, site.clock.now());
        if (tokyoDate(money.paidAt) < tokyoDate(createdAt))
          throw invalidInput('paidOn', {
            ja: '申込日より前の日付です',
            en: 'This is before the entry was made',
          });
        const { outcome } = await actAsEditor(
          site,
          userId,
          (inTransaction) => recordPayment(inTransaction, { entryId, ...money }),
          () => ({
            action: 'confirm_payment',
            section: 'payments',
            subject: reference,
            detail: yenText(money.amountYen),
          }),
        );
        return reply.redirect(officePath('payments', { reference, outcome }), 303);
      },
    );
  });
};
