import { z } from 'zod';
import { idParams, idSchema } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { listRefundsDue, settleRefunds } from '../../services/money/refunds';
import { actAsEditor } from '../../services/office/changeLog';
import { yen } from '../kit/format';
import { postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, notice, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { officePath, sectionName, sendOfficePage } from './frame';

const HEADINGS = [
  { ja: '支払番号', en: 'Payment reference' },
  { ja: '会員メール', en: 'Email' },
  { ja: '返金額', en: 'Amount' },
  { ja: '操作', en: 'Action' },
];

export const refundPages: Routes = async (server, { site }) => {
  server.get('/refunds', { config: forEditors }, async ({ language }, reply) => {
    const say = sayIn(language);
    const rows = (await listRefundsDue(site.db)).map(({ entryId: id, reference, email, amountYen }) => [
      reference,
      email,
      yen(amountYen),
      postForm(
        officePath('refunds', { id, reference, amountYen }),
        button(say({ ja: '返金済みにする', en: 'Mark as settled' }), 'quiet'),
      ),
    ]);
    return sendOfficePage(
      reply,
      'refunds',
      rows.length > 0
        ? table(sectionName(say, 'refunds'), HEADINGS.map(say), rows)
        : notice(say({ ja: '未処理の返金はありません。', en: 'No refund is due.' })),
    );
  });

  const querystring = idParams.extend({ reference: idSchema, amountYen: z.coerce.number().int().min(1) });
  server.post(
    '/refunds',
    { config: forEditors, schema: { querystring } },
    async ({ query, userId }, reply) => {
      const { id: entryId, reference, amountYen } = query;
      await actAsEditor(
        site,
        userId,
        (inTransaction) => settleRefunds(inTransaction, [{ entryId, amountYen }]),
        () => ({ action: 'settle_refund', section: 'refunds', subject: reference, detail: yen(amountYen) }),
      );
      return reply.redirect(officePath('refunds', { done: 'saved' }), 303);
    },
  );
};
