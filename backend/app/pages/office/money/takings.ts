// Where the money stands, for the whole site and for one race or event.
import { bookIdOf } from '@domain/entries/entryRecord';
import { yenText } from '@domain/figures';
import { accountedYen, type Takings } from '@domain/money/ledger';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../../http/routes';
import { booksAwaitingCallOff } from '../../../services/entries/listingChanges';
import { readTakings, type SiteTakings } from '../../../services/money/takings';
import { html, type Content } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { figureCard, link, linkButton, muted, notice, row, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { help, officePath, sectionName, sendOfficePage } from '../frame';
import { ENTERED_KINDS, sendListingPart, type EnteredKind } from '../listingPage';
import { MONEY } from './moneyParts';

const SUMS = {
  receivedYen: { ja: '入金額', en: 'Received' },
  keptYen: { ja: '収入', en: 'Kept' },
  owedYen: { ja: '返金予定', en: 'Owed back' },
  repaidYen: { ja: '返金済み', en: 'Repaid' },
  unmatchedYen: { ja: '未照合', en: 'Unmatched' },
  dueYen: { ja: '入金待ち', en: 'Still to come' },
};
const OF_ENTRIES = ['keptYen', 'owedYen', 'repaidYen', 'dueYen'] as const;

const HELP = {
  ja: '入金額は、収入・返金予定・返金済み・未照合の合計と1円単位で一致します。「入金待ち」と、会場での当日払いは含みません。',
  en: 'What was received equals what is kept, owed back, repaid and unmatched, to the yen. Money still to come, and fees paid at the venue, are no part of it.',
};

export const listingOfKind = (kind: EnteredKind, id: string) => ({
  raceId: kind === 'races' ? id : null,
  eventId: kind === 'events' ? id : null,
});

const pageOfBook = (bookId: string, part: string) =>
  officePath(`${bookId.startsWith('race:') ? 'races' : 'events'}/${part}`, {
    id: bookId.slice(bookId.indexOf(':') + 1),
  });

const sumCells = (takings: Takings) => OF_ENTRIES.map((key) => yenText(takings[key]));
const sumHeadings = (say: Say) => OF_ENTRIES.map((key) => say(SUMS[key]));

function totals(say: Say, takings: SiteTakings, keys: (keyof typeof SUMS)[]): Content {
  const gapYen = takings.receivedYen - accountedYen(takings) - takings.unmatchedYen;
  return [
    html`<div class="tallies">${keys.map((key) => figureCard(say(SUMS[key]), yenText(takings[key])))}</div>`,
    gapYen !== 0 &&
      notice(
        say({
          ja: `入金の記録と申し込みの合計が${yenText(gapYen)}ずれています。`,
          en: `The payments and the entries differ by ${yenText(gapYen)}.`,
        }),
        'error',
      ),
  ];
}

const chooseRefund = (say: Say, bookId: string, name = '') =>
  notice(
    [
      name && `${name}: `,
      say({
        ja: '中止されていますが、返金方法が未定です。',
        en: 'It is cancelled, and no refund has been chosen. ',
      }),
      link(pageOfBook(bookId, 'call-off'), say({ ja: '返金方法を選ぶ', en: 'Choose one' })),
    ],
    'error',
  );

export const takingsPages: Routes = async (server, { site }) => {
  server.get('/takings', { config: forEditors }, async ({ language }, reply) => {
    const say = sayIn(language);
    const takings = await readTakings(site.db);
    const awaiting = await booksAwaitingCallOff(site.db);
    const rows = takings.books.map((book) => [
      link(pageOfBook(book.bookId, 'takings'), book.listingName),
      yenText(book.receivedYen),
      ...sumCells(book),
    ]);
    return sendOfficePage(reply, 'takings', [
      takings.books.map(
        ({ bookId, listingName }) => awaiting.includes(bookId) && chooseRefund(say, bookId, listingName),
      ),
      totals(say, takings, ['receivedYen', 'keptYen', 'owedYen', 'repaidYen', 'unmatchedYen', 'dueYen']),
      rows.length > 0 &&
        table(
          sectionName(say, 'takings'),
          [say(MONEY.listing), say(SUMS.receivedYen), ...sumHeadings(say)],
          rows,
        ),
      help(say, HELP),
    ]);
  });

  for (const kind of ENTERED_KINDS) {
    server.get(
      `/${kind}/takings`,
      { config: forEditors, schema: { querystring: idParams } },
      async ({ query: { id }, language }, reply) => {
        const say = sayIn(language);
        const book = bookIdOf(listingOfKind(kind, id));
        const takings = await readTakings(site.db, book);
        const distances = takings.books[0]?.distances ?? [];
        return sendListingPart(site, reply, { kind, id, part: 'takings' }, [
          (await booksAwaitingCallOff(site.db)).includes(book) && chooseRefund(say, book),
          totals(say, takings, ['receivedYen', ...OF_ENTRIES]),
          distances.length > 1 &&
            table(
              say({ ja: '種目別', en: 'By distance' }),
              [say({ ja: '種目', en: 'Distance' }), ...sumHeadings(say)],
              distances.map((distance) => [distance.label, ...sumCells(distance)]),
            ),
          takings.books.length === 0 &&
            muted(
              say({ ja: 'まだ申し込みも入金もありません。', en: 'There are no entries or payments yet.' }),
            ),
          row(
            linkButton(officePath('refunds', { book }), sectionName(say, 'refunds'), 'quiet'),
            linkButton(
              pageOfBook(book, 'call-off'),
              say({ ja: '中止と返金', en: 'Call off and refund' }),
              'quiet',
            ),
          ),
          help(say, HELP),
        ]);
      },
    );
  }
};
