import { groupedDigits } from '@domain/figures';
import { textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { findListings } from '../../services/listings/editing';
import type { Cells, Column } from '../../services/listings/column';
import { LISTING_SHEET_NAMES, listingOf, type ListingSheetName } from '../../services/listings/allSheets';
import { picksOfNothing } from '../../services/listings/picks';
import { SEARCH, searchForm } from '../kit/forms';
import { html } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { link, linkButton, notice, row, table, tag } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, nextPageLink, officePath, pageQuery, sectionName, sendOfficePage } from './frame';
import { ACTIONS, TARGET_GONE, WITHDRAWN } from './listingActions';
import { LIST_HELP } from './listingHelp';
import { isEnteredKind, partName } from './listingPage';
import { IMPORT_AND_EXPORT } from './sheets';

/** A list shows those of these that its kind has. */
const LISTED_KEYS = [
  'raceDate',
  'startDate',
  'prefectureCode',
  'kind',
  'targetKind',
  'position',
  'publishedAt',
  'entryClosesAt',
  'featured',
  'disruption',
  'id',
];

const ENTRANTS = partName('entrants');

const WORDS = {
  keyword: { ja: '名前・IDで検索', en: 'Name or ID' },
  nothingYet: {
    ja: 'まだ登録がありません。新規作成するか、ファイルを取り込んでください。',
    en: 'Nothing is here yet. Make a new one, or upload a file.',
  },
  noMatch: { ja: '見つかりませんでした。', en: 'No matches.' },
};

function cellText(say: Say, { key, cell }: Column, cells: Cells) {
  const chosen = cell.options?.find(({ value }) => value === cells[key]);
  return chosen ? say(chosen.label) : cells[key];
}

type Found = Awaited<ReturnType<typeof findListings>>;

export function listingTable(
  say: Say,
  kind: ListingSheetName,
  items: Found['items'],
  deadIds = new Set<string>(),
) {
  const { columns, nameKey } = listingOf(kind);
  const [nameColumn, ...others] = [nameKey, ...LISTED_KEYS].flatMap((listed) =>
    columns.filter(({ key }) => key === listed),
  );
  const headings = [nameColumn, ...others, isEnteredKind(kind) && ENTRANTS].flatMap((words) =>
    words ? say(words) : [],
  );
  const rows = items.map(({ id, name, cells }) => [
    html`${link(officePath(`${kind}/edit`, { id }), name)} ${cells.withdrawn && tag(say(WITHDRAWN), 'error')}
    ${deadIds.has(id) && html`<p class="fault">${say(TARGET_GONE)}</p>`}`,
    ...others.map((column) => cellText(say, column, cells)),
    ...(isEnteredKind(kind) ? [link(officePath(`${kind}/entrants`, { id }), say(ENTRANTS))] : []),
  ]);
  return table(sectionName(say, kind), headings, rows);
}

export const listPages: Routes = async (server, { site }) => {
  const querystring = pageQuery.extend({ q: textUpTo(200).default('') });

  for (const kind of LISTING_SHEET_NAMES) {
    server.get(
      `/${kind}`,
      { config: forEditors, schema: { querystring } },
      async ({ query, language }, reply) => {
        const say = sayIn(language);
        const { q, page } = query;
        const found = await findListings(site, kind, query);
        const deadIds = await picksOfNothing(
          site.db,
          kind === 'picks' ? found.items.map(({ id }) => id) : [],
        );
        const total = groupedDigits(found.total);
        const count = say({
          ja: `${total}件（${page} / ${found.pageCount}ページ）`,
          en: `${total} in all (page ${page} of ${found.pageCount})`,
        });
        return sendOfficePage(reply, kind, [
          row(
            linkButton(officePath(`${kind}/new`), say(ACTIONS.create)),
            linkButton(officePath(`${kind}/sheets`), say(IMPORT_AND_EXPORT), 'quiet'),
          ),
          searchForm({ name: 'q', label: say(WORDS.keyword), value: q }, say(SEARCH)),
          found.items.length > 0
            ? [html`<p class="muted">${count}</p>`, listingTable(say, kind, found.items, deadIds)]
            : notice(say(q || page > 1 ? WORDS.noMatch : WORDS.nothingYet)),
          page < found.pageCount && nextPageLink(say, officePath(kind, { q, page: page + 1 })),
          help(say, ...LIST_HELP),
        ]);
      },
    );
  }
};
