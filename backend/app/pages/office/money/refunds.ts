import { z } from 'zod';
import type { EndReason } from '@domain/entries/entryRecord';
import { groupedDigits, yenText } from '@domain/figures';
import { sumOf } from '@domain/lists';
import { idParams } from '@domain/schemas/common';
import type { Bilingual } from '@domain/vocabulary';
import type { Routes } from '../../../http/routes';
import {
  listRefundsDue,
  listSettledRefunds,
  settleRefunds,
  undoRefund,
  type RefundDue,
} from '../../../services/money/refunds';
import { actAsEditor } from '../../../services/office/changeLog';
import { timestampText } from '../../kit/format';
import { postForm } from '../../kit/forms';
import { html } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { button, figureCard, link, muted, notice, table, tabs, tag } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { help, nextPageLink, officePath, ROWS_A_PAGE, sectionName, sendOfficePage } from '../frame';
import { ACCOUNT_TYPE_NAMES, bankActions } from './bankFile';
import { bookQuery, entryLink, MONEY, sliceOf } from './moneyParts';

const REASONS: Partial<Record<EndReason, Bilingual>> = {
  cancelled: { ja: '申込者がキャンセル', en: 'The member cancelled' },
  called_off: { ja: '開催中止', en: 'Called off' },
  handed_on: { ja: '出走権の譲渡', en: 'Place handed on' },
  unpaid: { ja: '期限後の入金、または金額不足', en: 'Late, or too little' },
};
const PAID_TOO_MUCH = { ja: '過入金・二重入金', en: 'Paid too much, or twice' };

const HELP = [
  {
    ja: '返金先の口座は、会員がアプリで登録します。メールなどで聞いた口座は、ここでも入力できます。口座は返金済みにすると消去されます。',
    en: 'Members give their account in the app, and you can enter one that you were told. It is erased when the refund is settled.',
  },
  {
    ja: '振込用ファイルには、口座が登録済みで、まだ書き出していない返金だけが入ります。振込が済んだら、まとめて返金済みにしてください。',
    en: 'A file for the bank takes the refunds that have an account and are in no earlier file. Once the bank has paid them, settle them all at once.',
  },
];

function accountCell(say: Say, { account, reference, exportedYen }: RefundDue) {
  const toForm = (label: Bilingual) => link(officePath('refunds/account', { reference }), say(label));
  if (!account) return toForm({ ja: '未登録（入力する）', en: 'None yet (enter it)' });
  const { bankName, bankCode, branchCode, type, number, holder } = account;
  return [
    `${bankName} (${bankCode}) ${branchCode} ${say(ACCOUNT_TYPE_NAMES[type])} ${number} ${holder} `,
    exportedYen === null
      ? toForm({ ja: '変更', en: 'Change' })
      : tag(say({ ja: '書き出し済み', en: 'In the bank file' })),
  ];
}

const dueCells = (say: Say, book: string | undefined, due: RefundDue) => [
  [entryLink(due.reference), muted(due.listingName)],
  [
    due.name,
    due.isFormerMember && [' ', tag(say({ ja: '退会済み', en: 'Account deleted' }))],
    muted(due.email),
  ],
  yenText(due.amountYen),
  say((due.endReason && REASONS[due.endReason]) ?? PAID_TOO_MUCH),
  accountCell(say, due),
  due.amountYen > 0 &&
    postForm(
      officePath('refunds', { id: due.entryId, yen: due.amountYen, reference: due.reference, book }),
      button(say({ ja: '返金済みにする', en: 'Mark as settled' }), 'quiet'),
    ),
];

const DUE_HEADINGS = [
  MONEY.reference,
  MONEY.name,
  MONEY.amount,
  { ja: '理由', en: 'Reason' },
  { ja: '返金先', en: 'Account' },
  MONEY.action,
];
const SETTLED_HEADINGS = [
  { ja: '返金日時', en: 'Settled' },
  MONEY.reference,
  MONEY.listing,
  MONEY.name,
  MONEY.amount,
  MONEY.action,
];

const listTabs = (say: Say, current: string, book: string | undefined) =>
  tabs(
    say({ ja: '返金の一覧', en: 'Lists of refunds' }),
    'tabs',
    Object.entries({
      refunds: { ja: '未処理', en: 'Due' },
      'refunds/settled': { ja: '返金済み', en: 'Settled' },
    }).map(([path, label]) => ({
      href: officePath(path, { book }),
      label: say(label),
      isCurrent: path === current,
    })),
  );

export const refundPages: Routes = async (server, { site }) => {
  const listing = { config: forEditors, schema: { querystring: bookQuery } };

  server.get('/refunds', listing, async ({ query: { book, page }, language }, reply) => {
    const say = sayIn(language);
    const due = await listRefundsDue(site.db, book);
    const shown = due.slice((page - 1) * ROWS_A_PAGE, page * ROWS_A_PAGE);
    return sendOfficePage(reply, 'refunds', [
      listTabs(say, 'refunds', book),
      due.length === 0
        ? notice(say({ ja: '未処理の返金はありません。', en: 'No refund is due.' }))
        : [
            html`<div class="tallies">
              ${figureCard(say({ ja: '件数', en: 'Refunds' }), groupedDigits(due.length))}
              ${figureCard(say({ ja: '合計', en: 'In all' }), yenText(sumOf(due, ({ amountYen }) => amountYen)))}
            </div>`,
            bankActions(say, book, due),
            table(
              sectionName(say, 'refunds'),
              DUE_HEADINGS.map(say),
              shown.map((each) => dueCells(say, book, each)),
            ),
          ],
      due.length > page * ROWS_A_PAGE && nextPageLink(say, officePath('refunds', { book, page: page + 1 })),
      help(say, ...HELP),
    ]);
  });

  const settling = bookQuery.extend({
    ...idParams.shape,
    reference: idParams.shape.id,
    yen: z.coerce.number().int().min(1).max(2e9),
  });
  server.post(
    '/refunds',
    { config: forEditors, schema: { querystring: settling } },
    async ({ query, userId }, reply) => {
      await actAsEditor(
        site,
        userId,
        (inTransaction) => settleRefunds(inTransaction, [{ entryId: query.id, amountYen: query.yen }]),
        () => ({
          action: 'settle_refund',
          section: 'refunds',
          subject: query.reference,
          detail: yenText(query.yen),
        }),
      );
      return reply.redirect(officePath('refunds', { book: query.book, done: 'saved' }), 303);
    },
  );

  server.get('/refunds/settled', listing, async ({ query: { book, page }, language }, reply) => {
    const say = sayIn(language);
    const settled = await listSettledRefunds(site.db, book, sliceOf(page));
    const rows = settled
      .slice(0, ROWS_A_PAGE)
      .map(({ id, settledAt, reference, listingName, name, amountYen }) => [
        timestampText(settledAt),
        entryLink(reference),
        listingName,
        name,
        yenText(amountYen),
        postForm(
          officePath('refunds/undo', { id, book }),
          button(say({ ja: '未処理に戻す', en: 'Undo' }), 'quiet'),
        ),
      ]);
    return sendOfficePage(reply, 'refunds', [
      listTabs(say, 'refunds/settled', book),
      rows.length > 0
        ? table(say({ ja: '返金済み', en: 'Settled refunds' }), SETTLED_HEADINGS.map(say), rows)
        : notice(say({ ja: '返金済みのものはありません。', en: 'No refund has been settled.' })),
      settled.length > ROWS_A_PAGE &&
        nextPageLink(say, officePath('refunds/settled', { book, page: page + 1 })),
      help(say, {
        ja: '誤って返金済みにしたときや、振込が戻ってきたときは、未処理に戻します。口座は消去済みのため、会員にもう一度登録をお願いします。',
        en: 'Undo a refund that was settled by mistake, or that the bank sent back. Its account is erased by then, so the member is asked for it again.',
      }),
    ]);
  });

  const undoing = { config: forEditors, schema: { querystring: bookQuery.extend(idParams.shape) } };
  server.post('/refunds/undo', undoing, async ({ query: { id, book }, userId }, reply) => {
    await actAsEditor(
      site,
      userId,
      (inTransaction) => undoRefund(inTransaction, id),
      (undone) =>
        !!undone && {
          action: 'undo_refund',
          section: 'refunds',
          subject: undone.reference,
          detail: yenText(undone.amountYen),
        },
    );
    return reply.redirect(officePath('refunds', { book, done: 'saved' }), 303);
  });
};
