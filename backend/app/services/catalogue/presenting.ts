// Turns rows into the items of one reply. Places left are never kept in memory: they are filled in afterwards.
import { bookIdOf, distancePool, eventPool } from '@domain/entries/entryRecord';
import { leadingRound, roundsOf, roundsServing } from '@domain/rounds';
import type { RunEvent } from '@domain/schemas/event';
import type { Article, EditorsPick } from '@domain/schemas/feed';
import type { Race, RaceDistance } from '@domain/schemas/race';
import { seriesOfName } from '@domain/series';
import { townInEnglish } from '../places/placing';
import { showCourse, showDistance, showEvent, showRound } from './items';
import type { LiveFacts, ShownPool } from './liveFacts';
import { targetOf } from './plans/articles';
import type { ArticleRow, DistanceRow, EventRow, RaceRow } from './rows';
import type { CatalogueView } from './view';

const articlePagePath = (id: string): string => `/portal/articles/${encodeURIComponent(id)}`;

const quotaBookOf = ({ id, rounds }: RaceRow) =>
  rounds.some(({ quota }) => quota !== null) ? bookIdOf({ raceId: id }) : undefined;

interface Capped {
  capacity: number | null;
  placesLeft: number | null;
}

export class Presenter {
  /** The pools of everything with a capacity that was shown or watched. */
  readonly pools: ShownPool[] = [];
  private readonly capped: { pool: string; item: Capped }[] = [];
  private readonly races: { race: Race; allDistances: RaceDistance[] }[] = [];

  constructor(
    private readonly publicUrl: string,
    private readonly view: CatalogueView,
  ) {}

  race(row: RaceRow, shownDistances: DistanceRow[] = row.distances): Race {
    const { now } = this.view;
    const rounds = roundsOf(row).map((round) => showRound(round, now));
    const hasLottery = rounds.some(({ method }) => method === 'lottery');
    const quotaBookId = quotaBookOf(row);
    const allDistances = row.distances.map((stored) => {
      const distance = showDistance(shownDistances.find(({ id }) => id === stored.id) ?? stored);
      // Applying takes no place, so a count would promise what only the draw can give.
      const isDrawn = hasLottery && leadingRound(roundsServing(rounds, [stored]), now)?.method === 'lottery';
      return isDrawn
        ? { ...distance, placesLeft: null }
        : this.counted(distancePool(stored.id), distance, quotaBookId);
    });
    const leading = leadingRound(roundsServing(rounds, shownDistances), now);
    const distances = allDistances.filter(({ id }) => shownDistances.some((shown) => shown.id === id));
    const race: Race = {
      id: row.id,
      name: row.name,
      nameEn: row.nameEn,
      series: row.series ?? seriesOfName(row.name),
      prefectureCode: row.prefectureCode,
      town: row.town,
      townEn: townInEnglish(row),
      kmAway: undefined,
      venue: row.venue,
      nearestStation: row.nearestStation,
      raceDate: row.raceDate,
      entryOpensAt: leading?.opensAt ?? null,
      entryClosesAt: leading?.closesAt ?? null,
      status: leading?.status ?? 'unannounced',
      rounds,
      isFull: false,
      ratingAvg: row.ratingAvg,
      ratingCount: row.ratingCount,
      category: row.category,
      isCastleMarathon: row.isCastleMarathon || row.category === 'castle',
      description: row.description,
      bibPickup: row.bibPickup,
      officialUrl: row.officialUrl,
      imageUrl: row.imageUrl,
      enteredElsewhere: leading?.method === 'elsewhere',
      asksRunnerDetails: row.asksRunnerDetails,
      disruption: row.disruption,
      notice: row.notice,
      tags: row.tags,
      isSample: row.isSample,
      distances,
      allDistances: distances.length < allDistances.length ? allDistances : undefined,
    };
    this.races.push({ race, allDistances });
    return race;
  }

  event(row: EventRow): RunEvent {
    const event = showEvent(row, this.view.now);
    return row.enteredElsewhere ? event : this.counted(eventPool(row.id), event);
  }

  article({
    id,
    kind,
    title,
    url,
    publishedAt,
    summary,
    imageUrl,
    source,
    tags,
    raceIds,
    isSample,
  }: ArticleRow): Article {
    const races = raceIds
      .flatMap((raceId) => this.view.races.listedRow(raceId) ?? [])
      .map((race) => this.race(race));
    const address = url ?? this.publicUrl + articlePagePath(id);
    return { id, kind, title, url: address, publishedAt, summary, imageUrl, source, tags, races, isSample };
  }

  pick(row: ArticleRow): EditorsPick {
    const { race, event, course, article } = targetOf(this.view, row) ?? {};
    return {
      ...this.article(row),
      comment: row.comment,
      publishedUntil: row.publishedUntil,
      race: race ? this.race(race) : null,
      event: event ? this.event(event) : null,
      course: course ? showCourse(course) : null,
      article: article ? this.article(article) : null,
    };
  }

  /** For a race that is not shown, but whose places have decided what is. */
  watch(race: RaceRow): void {
    for (const { id } of race.distances)
      this.pools.push({ id: distancePool(id), quotaBookId: quotaBookOf(race) });
  }

  fillInPlaces({ held, afterQuotas }: LiveFacts): void {
    for (const { pool, item } of this.capped) {
      const unheld = item.capacity === null ? null : Math.max(item.capacity - (held.get(pool) ?? 0), 0);
      item.placesLeft = afterQuotas.get(pool) ?? unheld;
    }
    for (const { race, allDistances } of this.races) {
      race.isFull = allDistances.length > 0 && allDistances.every(({ placesLeft }) => placesLeft === 0);
    }
  }

  private counted<Item extends Capped>(pool: string, item: Item, quotaBookId?: string): Item {
    if (item.capacity === null && !quotaBookId) return item;
    this.capped.push({ pool, item });
    this.pools.push({ id: pool, quotaBookId });
    return item;
  }
}
