import { z } from 'zod';
import { idParams, idSchema } from '@domain/schemas/common';
import type { Bilingual } from '@domain/vocabulary';
import type { Routes } from '../../http/routes';
import { listRefundsDue, settleRefund, type RefundDue } from '../../services/entries/refunds';
import { actAsEditor } from '../../services/office/changeLog';
import { timestampText, yen } from '../kit/format';
import { postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, notice, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { factLabels, factValues } from './entrantFacts';
import { nextPageLink, officePath, ROWS_A_PAGE, sectionName, sendOfficePage } from './frame';

const REASONS: Record<RefundDue['reason'], Bilingual> = {
  cancelled: { ja: '申込者がキャンセル', en: 'The member cancelled' },
  called_off: { ja: '開催中止', en: 'Called off' },
  late: { ja: '期限後の入金', en: 'Paid after the deadline' },
  full: { ja: '確認時に満員', en: 'Full by the time it was reported' },
  paid_twice: { ja: '二重入金', en: 'Paid twice' },
};

const ABOUT_ENTRANT = ['reference', 'listing', 'name', 'email'] as const;
const ABOUT_REFUND = [
  { ja: '返金額', en: 'Amount' },
  { ja: '入金日時', en: 'Paid at' },
  { ja: '理由', en: 'Reason' },
  { ja: '操作', en: 'Action' },
];

export const refundPages: Routes = async (server, { site }) => {
  server.get(
    '/refunds',
    { config: forEditors, schema: { querystring: z.object({ cursor: idSchema.optional() }) } },
    async ({ query, language }, reply) => {
      const say = sayIn(language);
      const { items, nextCursor } = await listRefundsDue(site, { limit: ROWS_A_PAGE, cursor: query.cursor });
      const rows = items.map(({ id, entrant, amountYen, paidAt, reason }) => [
        ...factValues(say, ABOUT_ENTRANT, entrant),
        yen(amountYen),
        timestampText(paidAt),
        say(REASONS[reason]),
        postForm(
          officePath('refunds', { id, reference: entrant.paymentReference }),
          button(say({ ja: '返金済みにする', en: 'Mark as settled' }), 'quiet'),
        ),
      ]);
      return sendOfficePage(reply, 'refunds', [
        rows.length > 0
          ? table(
              sectionName(say, 'refunds'),
              [...factLabels(say, ABOUT_ENTRANT), ...ABOUT_REFUND.map(say)],
              rows,
            )
          : notice(say({ ja: '未処理の返金はありません。', en: 'No refund is due.' })),
        nextCursor && nextPageLink(say, officePath('refunds', { cursor: nextCursor })),
      ]);
    },
  );

  server.post(
    '/refunds',
    { config: forEditors, schema: { querystring: idParams.extend({ reference: idSchema }) } },
    async ({ query: { id, reference }, userId }, reply) => {
      await actAsEditor(
        site,
        userId,
        (inTransaction) => settleRefund(inTransaction, id),
        () => ({ action: 'settle_refund', section: 'refunds', subject: reference, detail: id }),
      );
      return reply.redirect(officePath('refunds', { done: 'saved' }), 303);
    },
  );
};
