import { groupedDigits } from '@domain/figures';
import { sumOf } from '@domain/lists';
import { idParams } from '@domain/schemas/common';
import type { EntryBook } from '@domain/entries/book';
import { roundStatus } from '@domain/rounds';
import type { Round } from '@domain/schemas/round';
import type { Bilingual, RoundMethod, WindowStatus } from '@domain/vocabulary';
import type { Routes } from '../../../http/routes';
import { listingOf } from '../../../services/listings/allSheets';
import type { Cells } from '../../../services/listings/column';
import { readRaceBook } from '../../../services/office/books';
import { roundFigures } from '../../../services/office/lotteries';
import { readRace } from '../../../services/office/races';
import { timestampText } from '../../kit/format';
import { html } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { grid, link, linkButton, notice, row, table, tag } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { foldedFields, rowFields, withKeys, withoutKeys } from '../forms/cellFields';
import { layoutOf } from '../forms/detailLayouts';
import type { Layout } from '../forms/sheetForm';
import { help, officePath } from '../frame';
import { partName, sendListingPart } from '../listingPage';
import { storedRows } from '../storedListing';
import { ROUND_HELP } from './help';
import { partPath, serveRacePart } from './racePart';

const WORDS = {
  add: { ja: '受付を追加', en: 'Add a round' },
  none: {
    ja: '受付は1回で、「基本情報」の受付開始・受付終了を使っています。',
    en: 'It has one window, which is set under Details.',
  },
  limits: { ja: '対象・人数・参加料', en: 'Who, how many, and at what fee' },
  lottery: { ja: '抽選・外部申込', en: 'Lottery, or entry elsewhere' },
  draw: { ja: '抽選する', en: 'The draw' },
  drawn: { ja: '抽選済み', en: 'Drawn' },
};

const METHODS: Record<RoundMethod, Bilingual> = {
  first_come: { ja: '先着', en: 'First come' },
  lottery: { ja: '抽選', en: 'Lottery' },
  elsewhere: { ja: '外部', en: 'Elsewhere' },
};

const STATUSES: Record<WindowStatus, Bilingual> = {
  open: { ja: '受付中', en: 'Open' },
  opening_soon: { ja: '受付前', en: 'Not yet open' },
  closed: { ja: '受付終了', en: 'Closed' },
  unannounced: { ja: '日程未定', en: 'Dates unknown' },
};

const HEADINGS = [
  { ja: '受付名', en: 'Round' },
  { ja: '方式', en: 'Method' },
  { ja: '状態', en: 'Status' },
  { ja: '受付開始', en: 'Opens' },
  { ja: '受付終了', en: 'Closes' },
  { ja: '申込', en: 'Entries' },
];

const MAIN_KEYS = ['label', 'method', 'opensAt', 'closesAt'];
const METHOD_KEYS = ['resultAt', 'losersRound', 'url'];

function roundLayout(say: Say, stored: Cells[]): Layout {
  const columns = withoutKeys(listingOf('rounds').columns, ['id', 'raceId']);
  return {
    ...layoutOf(say, columns, stored),
    fields: (form) => [
      grid(rowFields(say, form, { prefix: '', columns: withKeys(columns, MAIN_KEYS) })),
      foldedFields(say, form, WORDS.limits, {
        prefix: '',
        columns: withoutKeys(columns, [...MAIN_KEYS, ...METHOD_KEYS]),
      }),
      foldedFields(say, form, WORDS.lottery, { prefix: '', columns: withKeys(columns, METHOD_KEYS) }),
    ],
  };
}

function roundRow(say: Say, book: EntryBook, raceId: string, round: Round) {
  const status = roundStatus(round, book.now);
  const figures = roundFigures(book, round);
  const counted = (key: 'held' | 'applied' | 'waiting', label: Bilingual) => {
    const total = sumOf(figures, (each) => each[key]);
    return total > 0 && html`<p>${say(label)} ${groupedDigits(total)}</p>`;
  };
  const draw = link(
    officePath('races/draw', { id: raceId, round: round.id }),
    say(book.guidelines.drawnAt[round.id] ? WORDS.drawn : WORDS.draw),
  );
  return [
    link(partPath('rounds', raceId, round.id), round.label),
    [say(METHODS[round.method]), round.method === 'lottery' && html`<p>${draw}</p>`],
    tag(say(STATUSES[status]), status === 'open' ? 'success' : 'plain'),
    round.opensAt && timestampText(round.opensAt),
    round.closesAt && timestampText(round.closesAt),
    [
      counted('held', { ja: '確保', en: 'Places held' }),
      counted('applied', { ja: '抽選待ち', en: 'Applied' }),
      counted('waiting', { ja: 'キャンセル待ち', en: 'Waiting' }),
    ],
  ];
}

export const roundPages: Routes = async (server, { site }) => {
  server.get(
    '/races/rounds',
    { config: forEditors, schema: { querystring: idParams } },
    async ({ query: { id }, language }, reply) => {
      const say = sayIn(language);
      const book = await readRaceBook(site, id);
      const rows = book.guidelines.rounds.map((round) => roundRow(say, book, id, round));
      return sendListingPart(site, reply, { kind: 'races', id, part: 'rounds' }, [
        book.guidelines.race?.rounds.length
          ? table(say(partName('rounds')), HEADINGS.map(say), rows)
          : notice(say(WORDS.none)),
        row(linkButton(partPath('rounds', id), say(WORDS.add))),
        help(say, ...ROUND_HELP),
      ]);
    },
  );

  serveRacePart(server, site, {
    sheet: 'rounds',
    add: WORDS.add,
    help: ROUND_HELP,
    layOut: roundLayout,
    // The first round takes the place of the race's own window, so it starts as that.
    async prefill(raceId): Promise<Cells> {
      if ((await readRace(site.db, raceId)).rounds.length > 0) return {};
      const [{ entryOpensAt = '', entryClosesAt = '' } = {}] = await storedRows(site, 'races', raceId);
      return { label: '一般エントリー', opensAt: entryOpensAt, closesAt: entryClosesAt };
    },
  });
};
