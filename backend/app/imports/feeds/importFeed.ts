import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isAmong, type Database } from '../../db/database';
import { feedItems } from '../../db/tables/catalogue';
import type { Site } from '../../services/site';
import { applyPlan } from '../../services/listings/applyPlan';
import { parseRows } from '../parseRows';
import { articleSheet } from '../../services/listings/sheets/articles';
import { cellsOf, type Cells } from '../../services/listings/column';
import type { ImportPlan, ParsedRow, PlanContext, SheetRow } from '../../services/listings/sheet';
import { upsert } from '../../services/listings/planning/tableStore';
import type { ImportOptions } from '../../services/listings/options';
import { headersOf, reportOf, type ImportReport } from '../../services/listings/report';
import { inWorker } from '../worker/inWorker';
import type { FeedItem } from './parseFeedFile';

/** Addresses that differ only in their scheme or in campaign parameters lead to one article. */
const pageOf = (url: unknown) => String(url).replace(/^https?:|[?&]utm_\w+=[^&#]*/g, '');

/** Many feeds number their items from 1, so the id holds the site too. */
function articleIdOf({ guid, url }: FeedItem): string {
  const site = URL.canParse(url) ? new URL(url).hostname : '';
  return `feed-${createHash('sha256')
    .update(`${site} ${guid ?? pageOf(url)}`)
    .digest('hex')
    .slice(0, 16)}`;
}

/** The id of the article that each item is already known as, by its guid or its address, or else a new one. */
async function identify(items: FeedItem[], db: Database): Promise<string[]> {
  const known = [
    ...(await db.select({ id: feedItems.id, url: feedItems.url }).from(feedItems)),
    ...(await articleSheet.store.outline(db, ['url'])),
  ];
  const ids = new Set(known.map(({ id }) => id));
  const byPage = new Map(known.map(({ id, url }) => [pageOf(url), id]));
  return items.map((item) => {
    const own = articleIdOf(item);
    const id = ids.has(own) ? own : (byPage.get(pageOf(item.url)) ?? own);
    if (item.url) byPage.set(pageOf(item.url), id);
    return id;
  });
}

/** The row without the cells in which the article no longer says what the feed last said: an editor changed those. */
function withoutEdits(row: ParsedRow, article: Cells, lastSeen: Cells = {}): ParsedRow {
  const isKept = ([key]: [string, unknown]) => key === 'id' || article[key] === lastSeen[key];
  return {
    ...row,
    cells: Object.fromEntries(Object.entries(row.cells).filter(isKept)),
    values: Object.fromEntries(Object.entries(row.values).filter(isKept)),
  };
}

function rowOf(item: FeedItem | undefined, number: number, id: string): SheetRow {
  const date = item?.oddDate?.slice(0, 60);
  const messages = {
    ja: `「${date}」: 日付として読めないため、最初に取り込んだ日時を使います`,
    en: `"${date}": This is not read as a date, so the article is dated when it was first imported`,
  };
  return {
    number,
    cells: { ...item?.cells, id },
    warnings: date ? [{ row: number, key: 'publishedAt', messages }] : [],
  };
}

async function planFeed(items: FeedItem[], context: PlanContext): Promise<ImportPlan> {
  const { tx } = context;
  const ids = await identify(items, tx);
  const firsts = ids.flatMap((id, index) =>
    ids.indexOf(id) === index ? rowOf(items[index], index + 1, id) : [],
  );
  const stored = await articleSheet.cellsById(tx, ids);
  const seenRows = await tx.select().from(feedItems).where(isAmong(feedItems.id, ids));
  const seen = new Map(seenRows.map(({ id, cells }) => [id, cells]));

  const rows: ParsedRow[] = [];
  const news: (typeof feedItems.$inferInsert)[] = [];
  for (const row of await parseRows(articleSheet, firsts)) {
    const { id = '', url = '' } = row.cells;
    const [article] = stored.get(id) ?? [];
    const wasDeleted = !article && seen.has(id);
    if (wasDeleted) continue;
    rows.push(article ? withoutEdits(row, article, seen.get(id)) : row);
    const cells = cellsOf(
      articleSheet.columns.filter(({ key }) => key in row.cells),
      row.values,
    );
    if (!isDeepStrictEqual(cells, seen.get(id))) news.push({ id, url, cells });
  }

  const plan = await articleSheet.plan(rows, context);
  const accepted = new Set(plan.changes.map(({ id }) => id));
  return {
    ...plan,
    async write(onDone) {
      await plan.write(onDone);
      await upsert(
        tx,
        feedItems,
        news.filter(({ id }) => accepted.has(id)),
      );
    },
  };
}

/** Adds a feed's new articles and follows its corrections, but never undoes what an editor did. */
export async function importFeed(
  site: Site,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  const items = await inWorker('feed', [bytes]);
  const outcome = await applyPlan(site, (context) => planFeed(items, context), options);
  return reportOf(outcome, headersOf(articleSheet, options), options);
}
