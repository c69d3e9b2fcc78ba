import { z } from 'zod';
import { bookIdOf } from '@domain/entries/entryRecord';
import type { Guidelines } from '@domain/entries/guidelines';
import { idParams, textUpTo } from '@domain/schemas/common';
import { ENTRY_STATUSES } from '@domain/vocabulary';
import { inChunks } from '../../../db/database';
import type { Routes } from '../../../http/routes';
import { writeSheet } from '../../../imports/spreadsheets/writeSheet';
import { catchUpBook } from '../../../services/entries/changeBook';
import { ENTRIES_AT_A_TIME } from '../../../services/entries/lockedBook';
import { logChange } from '../../../services/office/changeLog';
import { readBook } from '../../../services/office/books';
import { ARRIVALS, findRunners, readRunners, type RunnerFilter } from '../../../services/raceDay/runners';
import { field, hidden, SEARCH, searchForm } from '../../kit/forms';
import { sayIn, type Say } from '../../kit/language';
import { link, notice, row, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { STATUSES } from '../entryWords';
import {
  countLine,
  formatQuery,
  help,
  officePath,
  pageLinks,
  pageOf,
  pageQuery,
  sendSheet,
  sheetLinks,
} from '../frame';
import { ENTERED_KINDS, partName, sendListingPart } from '../listingPage';
import { answerFacts, factReader, FACTS, factsNamed } from './runnerFacts';

const FIND_RUNNER = { ja: '氏名・フリガナ・ゼッケン・支払番号', en: 'Name, kana, bib or reference' };

const WORDS = {
  all: { ja: 'すべて', en: 'All' },
  checked_in: { ja: '当日受付済み', en: 'Checked in' },
  not_checked_in: { ja: '入金済みで未受付', en: 'Paid, not checked in' },
  export: { ja: '書き出し', en: 'Export' },
  nobody: { ja: 'まだ申し込みはありません。', en: 'Nobody has entered yet.' },
  noMatch: { ja: '該当する参加者はいません。', en: 'Nobody matches.' },
};

const HELP = [
  { ja: '氏名を押すと、申込の内容を確認・訂正できます。', en: 'Open a name to see and correct the entry.' },
  {
    ja: '書き出しには、いまの絞り込みに合う参加者が1人1行で入ります。個人情報を含むため、変更履歴に記録されます。',
    en: 'The export has a row for each participant that the filter shows. It holds personal details, so it is logged.',
  },
  {
    ja: "CSVでは、0で始まる番号の前に ' を付けて、表計算ソフトで0が消えないようにしています。Excel形式では付きません。",
    en: "In a CSV file, a number that starts with 0 has ' before it, so that a spreadsheet keeps the zero. An Excel file needs none.",
  },
];

const LISTED = {
  races: factsNamed('bib', 'distance', 'division', 'status', 'fee', 'reference', 'checkedIn'),
  events: factsNamed('email', 'status', 'fee', 'reference'),
};

const EXPORTED = Object.values(FACTS).filter((each) => each !== FACTS.address);

const filterQuery = idParams.extend({
  q: textUpTo(200).optional(),
  distance: textUpTo(200).optional(),
  status: z
    .enum([...ENTRY_STATUSES, ...ARRIVALS])
    .optional()
    .catch(undefined),
});

function filterForm(say: Say, id: string, { race }: Guidelines, { q, distance, status }: RunnerFilter) {
  const all = { value: '', label: say(WORDS.all) };
  const distances = race?.distances.map(({ id, label }) => ({ value: id, label })) ?? [];
  const statuses = [
    ...ENTRY_STATUSES.map((value) => ({ value, label: say(STATUSES[value]) })),
    ...(race ? ARRIVALS.map((value) => ({ value, label: say(WORDS[value]) })) : []),
  ];
  return searchForm(
    { name: 'q', label: say(FIND_RUNNER), value: q },
    say(SEARCH),
    hidden('id', id),
    distances.length > 1 &&
      field({
        name: 'distance',
        label: say(FACTS.distance.label),
        value: distance,
        options: [all, ...distances],
      }),
    field({ name: 'status', label: say(FACTS.status.label), value: status, options: [all, ...statuses] }),
  );
}

const keepingZeros = (text: string) => (/^0\d+$|^\d{12,}$/.test(text) ? `'${text}` : text);

export const entrantPages: Routes = async (server, { site }) => {
  for (const kind of ENTERED_KINDS) {
    async function find({ id, ...filter }: z.infer<typeof filterQuery>, page?: number) {
      const bookId = bookIdOf(kind === 'races' ? { raceId: id } : { eventId: id });
      const { guidelines } = await readBook(site, bookId);
      // A stored status lags behind the clock until its book is opened.
      if (filter.status) await catchUpBook(site, bookId);
      return { guidelines, ...(await findRunners(site.db, bookId, filter, page ? pageOf(page) : undefined)) };
    }

    server.get(
      `/${kind}/entrants`,
      { config: forEditors, schema: { querystring: filterQuery.extend(pageQuery.shape) } },
      async ({ query, language }, reply) => {
        const say = sayIn(language);
        const { page, ...filter } = query;
        const { guidelines, ids, total } = await find(filter, page);
        const read = factReader(say, guidelines);
        const runners = await readRunners(site, ids);
        const shown = LISTED[kind].filter((each) => runners.some((runner) => read.textOf(each, runner)));
        const rows = runners.map((runner) => [
          link(officePath('entry', { id: runner.entry.id }), read.textOf(FACTS.name, runner)),
          ...read.texts(shown, runner),
        ]);
        const isFiltered = Boolean(filter.q || filter.distance || filter.status || page > 1);
        return sendListingPart(site, reply, { kind, id: query.id, part: 'entrants' }, [
          (total > 0 || isFiltered) && filterForm(say, query.id, guidelines, filter),
          total > 0
            ? [
                row(sheetLinks(say(WORDS.export), `${kind}/entrants/export`, filter)),
                countLine(say, total),
                table(say(partName('entrants')), read.labels([FACTS.name, ...shown]), rows),
              ]
            : notice(say(isFiltered ? WORDS.noMatch : WORDS.nobody)),
          pageLinks(say, `${kind}/entrants`, query, total),
          help(say, ...HELP),
        ]);
      },
    );

    server.get(
      `/${kind}/entrants/export`,
      { config: forEditors, schema: { querystring: filterQuery.extend(formatQuery.shape) } },
      async ({ query: { format, ...filter }, language, userId }, reply) => {
        const { guidelines, ids } = await find(filter);
        const read = factReader(sayIn(language), guidelines);
        const exported = [...EXPORTED, ...answerFacts(guidelines)];
        const rows = [read.labels(exported)];
        for (const some of inChunks(ids, ENTRIES_AT_A_TIME)) {
          for (const runner of await readRunners(site, some)) {
            const texts = read.texts(exported, runner);
            rows.push(format === 'csv' ? texts.map(keepingZeros) : texts);
          }
        }
        await logChange(site, userId, { action: 'export', section: kind, subject: filter.id });
        return sendSheet(reply, `entrants-${filter.id}`, format, await writeSheet(rows, format));
      },
    );
  }
};
