// Refunds on their way to the bank: a file of transfers is made, downloaded, and then settled or withdrawn as a whole.
import Encoding from 'encoding-japanese';
import { z } from 'zod';
import { groupedDigits, yenText } from '@domain/figures';
import { sumOf } from '@domain/lists';
import { type BankAccount } from '@domain/money/bankAccount';
import type { Bilingual } from '@domain/vocabulary';
import { Refusal } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { writeSheet } from '../../../imports/spreadsheets/writeSheet';
import { lockPayments } from '../../../services/money/correcting';
import {
  forgetExport,
  listRefundsDue,
  settleRefunds,
  takeForBank,
  type RefundDue,
} from '../../../services/money/refunds';
import { actAsEditor, logChange } from '../../../services/office/changeLog';
import { postForm } from '../../kit/forms';
import { html, type Content } from '../../kit/html';
import { type Say } from '../../kit/language';
import { button, card, notice, row } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { formatQuery, officePath, sendSheet, sheetLinks } from '../frame';
import { bookQuery } from './moneyParts';

export const ACCOUNT_TYPE_NAMES: Record<BankAccount['type'], Bilingual> = {
  ordinary: { ja: '普通', en: 'Ordinary' },
  current: { ja: '当座', en: 'Current' },
  savings: { ja: '貯蓄', en: 'Savings' },
};

/** As Japanese banks number them. */
const ACCOUNT_TYPE_CODES: Record<BankAccount['type'], string> = { ordinary: '1', current: '2', savings: '4' };

const FILE_HEADER = [
  '金融機関コード',
  '支店コード',
  '預金種目',
  '口座番号',
  '受取人名',
  '振込金額',
  '顧客コード',
  '金融機関名',
];

const transferRow = ({ account, exportedYen, reference }: RefundDue): string[][] =>
  account
    ? [
        [
          account.bankCode,
          account.branchCode,
          ACCOUNT_TYPE_CODES[account.type],
          account.number,
          bankSpelling(account.holder),
          String(exportedYen),
          reference,
          account.bankName,
        ],
      ]
    : [];

const bankSpelling = (holder: string) => Encoding.toHankanaCase(holder.replaceAll('ー', '-'));

const inFile = (due: readonly RefundDue[]) => due.filter(({ exportedYen }) => exportedYen !== null);
const totalOf = (exported: readonly RefundDue[]) => sumOf(exported, ({ exportedYen }) => exportedYen ?? 0);

const OVERTAKEN = {
  ja: 'ファイルを作った後に返金額が減ったものがあります。振込済みなら返金済みにすると、多く返した分が再び未払いになります。振り込む前なら取り下げて、作り直してください:',
  en: 'Less is owed for these than when the file was made. If the bank has paid, settle it, and the excess falls due again. If not, withdraw it and make another:',
};

export function bankActions(say: Say, book: string | undefined, due: readonly RefundDue[]): Content {
  const exported = inFile(due);
  const readyCount = due.filter(({ account }) => account).length;
  if (exported.length === 0) {
    const label = {
      ja: `振込用ファイルを作る（${groupedDigits(readyCount)}件）`,
      en: `Make a file for the bank (${groupedDigits(readyCount)})`,
    };
    return readyCount > 0 && row(postForm(officePath('refunds/file/make', { book }), button(say(label))));
  }
  const [count, total] = [groupedDigits(exported.length), yenText(totalOf(exported))];
  const overtaken = exported.filter(({ amountYen, exportedYen }) => amountYen < (exportedYen ?? 0));
  const step = (name: string) => officePath(`refunds/file/${name}`, { book, total: totalOf(exported) });
  return card(
    html`<p>
      ${say({ ja: `振込用ファイル: ${count}件、合計${total}`, en: `The file for the bank: ${count} transfers, ${total} in all` })}
    </p>`,
    overtaken.length > 0 &&
      notice(`${say(OVERTAKEN)} ${overtaken.map(({ reference }) => reference).join(', ')}`, 'error'),
    row(sheetLinks(say({ ja: 'ダウンロード', en: 'Download' }), 'refunds/file', { book })),
    row(
      postForm(
        step('settle'),
        button(
          say({ ja: '振込が済んだので、すべて返金済みにする', en: 'The bank has paid: settle them all' }),
        ),
      ),
      postForm(
        step('withdraw'),
        button(say({ ja: '振り込まずに取り下げる', en: 'Withdraw the file, unpaid' }), 'quiet'),
      ),
    ),
  );
}

const fileChanged = () =>
  new Refusal(409, 'changed', {
    ja: '振込用ファイルの内容が変わっています。「返金」を開き直してください',
    en: 'The file for the bank has changed meanwhile. Open Refunds again',
  });

export const bankFilePages: Routes = async (server, { site }) => {
  server.get(
    '/refunds/file',
    { config: forEditors, schema: { querystring: bookQuery.extend(formatQuery.shape) } },
    async ({ query, userId }, reply) => {
      const exported = inFile(await listRefundsDue(site.db, query.book));
      await logChange(site, userId, {
        action: 'export_refunds',
        section: 'refunds',
        subject: query.book ?? '',
        detail: yenText(totalOf(exported)),
      });
      return sendSheet(
        reply,
        'refunds',
        query.format,
        await writeSheet([FILE_HEADER, ...exported.flatMap(transferRow)], query.format),
      );
    },
  );

  const schema = {
    params: z.object({ step: z.enum(['make', 'settle', 'withdraw']) }),
    querystring: bookQuery.extend({ total: z.coerce.number().default(0) }),
  };
  server.post(
    '/refunds/file/:step',
    { config: forEditors, schema },
    async ({ params: { step }, query: { book, total }, userId }, reply) => {
      await actAsEditor(
        site,
        userId,
        async (inTransaction) => {
          await lockPayments(inTransaction.db);
          const exported = inFile(await listRefundsDue(inTransaction.db, book));
          if (totalOf(exported) !== total) throw fileChanged();
          if (step === 'make') await takeForBank(inTransaction.db, book);
          else if (step === 'withdraw')
            await forgetExport(
              inTransaction.db,
              exported.map(({ entryId }) => entryId),
            );
          else
            await settleRefunds(
              inTransaction,
              exported.map(({ entryId, exportedYen }) => ({ entryId, amountYen: exportedYen ?? 0 })),
              { isFromFile: true },
            );
          return exported.length;
        },
        (count) =>
          step === 'settle' && {
            action: 'settle_refund',
            section: 'refunds',
            subject: book ?? '',
            detail: `${yenText(total)} (${count})`,
          },
      );
      return reply.redirect(officePath('refunds', { book, done: 'saved' }), 303);
    },
  );
};
