import { createHash } from 'node:crypto';
import type { Feed } from '@domain/schemas/feed';
import { batched } from '../../core/batching';
import { firstRows } from '../search/search';
import type { Site } from '../site';
import { articleFilters, homeFirst, newestFirst, pickFilters, pickOrder } from './kinds/articles';
import { isNotFull, raceFilters, raceOrder } from './kinds/races';
import type { Presenter } from './presenting';
import type { Scene } from './shelves';

export const FEED_SECTION_SIZE = 30;

type Home = readonly number[] | undefined;

/** The home prefectures first, then what has places left, then the nearest instant. */
function raceSection(scene: Scene, soon: 'opening' | 'closing', home: Home) {
  const { races } = scene;
  const isHome = races.columns.oneOf('prefecture', home);
  const hasRoom = races.somePart([isNotFull(scene)]);
  const isFull = (slot: number) => races.firstPartOf(slot + 1) > races.firstPartOf(slot) && !hasRoom?.(slot);
  const [instant] = raceOrder(scene, { soon });
  return firstRows(races, {
    filters: raceFilters(scene, { soon }),
    order: [(slot) => (isHome?.(slot) ? 0 : 2) + Number(isFull(slot)), instant],
    count: FEED_SECTION_SIZE,
  });
}

function newsSections(scene: Scene, show: Presenter, home: Home): Pick<Feed, 'picks' | 'articles'> {
  const count = FEED_SECTION_SIZE;
  const picks = firstRows(scene.articles, {
    filters: pickFilters(scene),
    order: pickOrder(scene, home),
    count,
  });
  const articles = firstRows(scene.articles, {
    filters: articleFilters(scene),
    order: [homeFirst(scene, home), newestFirst(scene)],
    count,
  });
  return {
    picks: picks.map((pick) => show.pick(pick)),
    articles: articles.map((article) => show.article(article)),
  };
}

const composeFeed = (scene: Scene, show: Presenter, home: Home): Feed => ({
  openingSoon: raceSection(scene, 'opening', home).map((race) => show.race(race)),
  closingSoon: raceSection(scene, 'closing', home).map((race) => show.race(race)),
  ...newsSections(scene, show, home),
});

export interface EncodedFeed {
  json: Buffer;
  etag: string;
}

function encoded(feed: Feed): EncodedFeed {
  const json = Buffer.from(JSON.stringify(feed));
  return { json, etag: `"${createHash('sha1').update(json).digest('base64url')}"` };
}

/** Requests that arrive together share one reading of the catalogue, and one encoding for each choice of prefectures. */
export const createFeedReader = ({ catalogue }: Site): ((home: Home) => Promise<EncodedFeed>) =>
  batched(async (homes: Home[]) => {
    const distinct = new Map(homes.map((home) => [String(home), home]));
    const feeds = await catalogue.read(
      (scene, show) => [...distinct].map(([key, home]) => ({ key, feed: composeFeed(scene, show, home) })),
      { fullPools: true },
    );
    const replies = new Map(feeds.map(({ key, feed }) => [key, encoded(feed)]));
    return homes.map((home) => replies.get(String(home)) ?? new Error('A feed was not composed'));
  });
