// What the feed's sections hold at a given time. The backend chose their items when it answered; these rules keep
// them true as time passes and as the home regions change, which must also work from the cache.
import { prefectureOf } from '@domain/prefectures';
import type { Article, EditorsPick, Feed } from '@domain/schemas/feed';
import type { Race } from '@domain/schemas/race';
import { epochMs, tokyoDate } from '@domain/time';
import { instantOfEnd, roundSoon, type RoundEnd } from './raceRounds';

export type RaceSection = RoundEnd;

export interface HomeArea {
  prefectureCodes: readonly number[];
  /** Leaves out what lies elsewhere. */
  isNarrowed: boolean;
}

export const instantOf = (race: Race, section: RaceSection, now: number): number =>
  instantOfEnd(roundSoon(race, section, now), section);

/** A race that has opened since the feed was fetched may belong to the other section by now. */
export const feedRaces = (feed: Feed): Race[] => [
  ...new Map([...feed.openingSoon, ...feed.closingSoon].map((race) => [race.id, race])).values(),
];

/** The nearest instant first. */
export const racesSoon = (races: readonly Race[], section: RaceSection, now: number): Race[] =>
  races
    .map((race) => ({ race, at: instantOf(race, section, now) }))
    .filter(({ at }) => at < Infinity)
    .sort((a, b) => a.at - b.at)
    .map(({ race }) => race);

const withFirst = <Item>(items: readonly Item[], leads: (item: Item) => boolean): Item[] => [
  ...items.filter(leads),
  ...items.filter((item) => !leads(item)),
];

export const withPlacesFirst = (races: readonly Race[]): Race[] => withFirst(races, ({ isFull }) => !isFull);

/** A pick ends with its period, and once its race or event has taken place. */
export function isPickCurrent({ publishedUntil, race, event }: EditorsPick, now: number): boolean {
  const lastDay = race?.raceDate ?? event?.endDate ?? event?.startDate;
  return now <= epochMs(publishedUntil ?? Infinity) && (!lastDay || lastDay >= tokyoDate(now));
}

type FeedItem = Race | Article | EditorsPick;

function prefecturesOf(item: FeedItem): number[] {
  if ('prefectureCode' in item) return [item.prefectureCode];
  const subjects =
    'comment' in item ? [item.race, item.event, item.course, ...(item.article ?? item).races] : item.races;
  return subjects.flatMap((subject) => subject?.prefectureCode ?? []);
}

const isAtHome = (item: FeedItem, area: HomeArea) =>
  prefecturesOf(item).some((code) => area.prefectureCodes.includes(code));

/** An article may link a race only as an example. It is about that race where its title names it or its place. */
function isAboutAPlace(item: FeedItem): boolean {
  if ('prefectureCode' in item || ('comment' in item && (item.race || item.event || item.course)))
    return true;
  const { title, races } = ('comment' in item && item.article) || item;
  return races.some(({ series, town, prefectureCode }) =>
    [series, town?.slice(0, -1), prefectureOf(prefectureCode).short].some(
      (name) => name && title.includes(name),
    ),
  );
}

/** An article that is about no place stays when the view is narrowed. */
export const withinArea = <Item extends FeedItem>(items: readonly Item[], area: HomeArea): Item[] =>
  items.filter((item) => !area.isNarrowed || isAtHome(item, area) || !isAboutAPlace(item));

export const arrangedFor = <Item extends FeedItem>(items: readonly Item[], area: HomeArea): Item[] =>
  withFirst(withinArea(items, area), (item) => isAtHome(item, area));

export const holdsSamples = (feed: Feed): boolean =>
  [...feedRaces(feed), ...feed.picks, ...feed.articles].some(({ isSample }) => isSample);
