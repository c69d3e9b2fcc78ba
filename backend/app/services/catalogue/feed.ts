import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Feed } from '@domain/schemas/feed';
import { endOfTokyoDay, tokyoDate } from '@domain/time';
import { batched } from '../../core/batching';
import { firstRows } from '../search/search';
import type { Site } from '../site';
import { articleFilters, homeFirst, newestFirst, pickFilters, pickOrder } from './plans/articles';
import { isNotFull, raceFilters, raceOrder } from './plans/races';
import { raceWindows } from './plans/raceWindows';
import type { Presenter } from './presenting';
import type { CatalogueView } from './view';

const FEED_SECTION_SIZE = 30;
/** Feeds are kept for this many choices of prefectures. */
const MAX_FEEDS_KEPT = 200;

type Home = readonly number[] | undefined;

/** The home prefectures first, then what has places left, then the nearest instant. */
function raceSection(view: CatalogueView, show: Presenter, soon: 'opening' | 'closing', home: Home) {
  const { races } = view;
  const isHome = races.columns.oneOf('prefecture', home);
  const hasRoom = races.somePart([isNotFull(view)]);
  const isFull = (slot: number) => races.firstPartOf(slot + 1) > races.firstPartOf(slot) && !hasRoom?.(slot);
  const [instant] = raceOrder(view, { soon });
  const slots = races.slotsMeeting(raceFilters(view, { soon }));
  // A full race that did not make the section would, if a place were freed.
  for (const slot of slots.filter(isFull)) show.watch(races.rowAt(slot));
  return firstRows(races, {
    slots,
    filters: [],
    order: [(slot) => (isHome?.(slot) ? 0 : 2) + Number(isFull(slot)), instant],
    count: FEED_SECTION_SIZE,
  }).map((race) => show.race(race));
}

function newsSections(view: CatalogueView, show: Presenter, home: Home): Pick<Feed, 'picks' | 'articles'> {
  const count = FEED_SECTION_SIZE;
  const picks = firstRows(view.articles, {
    filters: pickFilters(view),
    order: pickOrder(view, home),
    count,
  });
  const articles = firstRows(view.articles, {
    filters: articleFilters(view),
    order: [homeFirst(view, home), newestFirst(view)],
    count,
  });
  return {
    picks: picks.map((pick) => show.pick(pick)),
    articles: articles.map((article) => show.article(article)),
  };
}

const composeFeed = (view: CatalogueView, show: Presenter, home: Home): Feed => ({
  openingSoon: raceSection(view, show, 'opening', home),
  closingSoon: raceSection(view, show, 'closing', home),
  ...newsSections(view, show, home),
});

/** The last instant before anything could enter or leave a section, or change its status, by time alone. */
function unchangedUntil(view: CatalogueView): number {
  const { events, articles, now } = view;
  // Instants, and how far from each is the last one before its change.
  const changes: [Float64Array, number][] = [
    [events.columns.values('closesAt'), 0],
    [articles.columns.values('from'), -1],
    [articles.columns.values('until'), 0],
  ];
  let until = Math.min(endOfTokyoDay(tokyoDate(now)), raceWindows(view).until);
  for (const [instants, offset] of changes) {
    for (const instant of instants) {
      if (instant + offset >= now && instant + offset < until) until = instant + offset;
    }
  }
  return until;
}

export interface EncodedFeed {
  json: Buffer;
  gzipped: Buffer;
  /** Of its content. */
  digest: string;
}

interface KeptFeed extends EncodedFeed {
  from: number;
  until: number;
  stillHolds(): Promise<boolean>;
}

async function makeFeed({ catalogue }: Site, home: Home): Promise<KeptFeed> {
  const { reply, stillHolds } = await catalogue.readToKeep(
    (view, show) => ({
      feed: composeFeed(view, show, home),
      from: view.now,
      until: unchangedUntil(view),
    }),
    { fullPools: true },
  );
  const json = Buffer.from(JSON.stringify(reply.feed));
  const digest = createHash('sha1').update(json).digest('base64url');
  return { json, gzipped: gzipSync(json), digest, from: reply.from, until: reply.until, stillHolds };
}

/** A feed is kept, encoded, for as long as it would come out the same. Requests that arrive together share the check. */
export function createFeedReader(site: Site): (home: Home) => Promise<EncodedFeed> {
  const kept = new Map<string, KeptFeed>();

  async function currentFeed(home: Home): Promise<KeptFeed> {
    const [old, now] = [kept.get(String(home)), site.clock.now()];
    if (old && now >= old.from && now <= old.until && (await old.stillHolds())) return old;
    const feed = await makeFeed(site, home);
    if (kept.size >= MAX_FEEDS_KEPT) kept.clear();
    kept.set(String(home), feed);
    return feed;
  }

  return batched((homes: Home[]) => {
    const feeds = new Map<string, Promise<KeptFeed>>();
    return Promise.all(
      homes.map((home) => {
        const feed = feeds.get(String(home)) ?? currentFeed(home);
        feeds.set(String(home), feed);
        return feed;
      }),
    );
  });
}
