// Turns rows into the API's items. Places left are never kept in memory: each reply reads its own, in one query.
import { eventStatus, windowStatus } from '@domain/entryWindow';
import type { Course } from '@domain/schemas/course';
import type { RunEvent } from '@domain/schemas/event';
import type { Article, EditorsPick } from '@domain/schemas/feed';
import type { Race, RaceDistance } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { seriesOfName } from '@domain/series';
import { terrainOf } from '@domain/terrain';
import { isoInstant, tokyoInstant } from '@domain/time';
import type { Runtime } from '../../db/runtime';
import { distancePool, eventPool, heldPlaces } from '../entries/places';
import { targetOf } from './kinds/articles';
import { readerOf } from './lentConnection';
import type { ArticleRow, CourseRow, DistanceRow, EventRow, RaceRow, TeamRow } from './rows';
import type { Scene } from './shelves';

export const articlePagePath = (id: string): string => `/portal/articles/${encodeURIComponent(id)}`;

export const showCourse = ({ reading, aliases, withdrawn, ...course }: CourseRow): Course => ({
  ...course,
  terrain: terrainOf(course),
});

export const showTeam = ({ reading, aliases, withdrawn, ...team }: TeamRow): Team => team;

interface Capped {
  capacity: number | null;
  placesLeft: number | null;
}

export class Presenter {
  private readonly capped: { pool: string; item: Capped }[] = [];
  private readonly races: { race: Race; allDistances: RaceDistance[] }[] = [];

  constructor(
    private readonly runtime: Runtime,
    private readonly scene: Scene,
  ) {}

  race(row: RaceRow, shownDistances: DistanceRow[] = row.distances): Race {
    const { reading, aliases, withdrawn, terms, distances, ...fields } = row;
    const allDistances = distances.map(({ position, ...distance }) =>
      this.counted(distancePool(distance.id), { ...distance, placesLeft: distance.capacity }),
    );
    const race: Race = {
      ...fields,
      series: row.series ?? seriesOfName(row.name),
      isCastleMarathon: row.isCastleMarathon || row.category === 'castle',
      status: windowStatus(row, this.scene.now),
      isFull: false,
      distances: allDistances.filter(({ id }) => shownDistances.some((shown) => shown.id === id)),
    };
    this.races.push({ race, allDistances });
    return race;
  }

  event({ reading, aliases, withdrawn, terms, ...event }: EventRow): RunEvent {
    return this.counted(eventPool(event.id), {
      ...event,
      date: isoInstant(tokyoInstant(event.startDate, event.startTime ?? '00:00')),
      status: eventStatus(event, this.scene.now),
      placesLeft: event.capacity,
    });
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
      .flatMap((raceId) => this.scene.races.listedRow(raceId) ?? [])
      .map((race) => this.race(race));
    const address = url ?? this.runtime.settings.publicUrl + articlePagePath(id);
    return { id, kind, title, url: address, publishedAt, summary, imageUrl, source, tags, races, isSample };
  }

  pick(row: ArticleRow): EditorsPick {
    const { race, event, course, article } = targetOf(this.scene, row) ?? {};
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

  /** Fills in the places left of everything that was shown. */
  async countPlaces(): Promise<void> {
    if (this.capped.length === 0) return;
    const pools = this.capped.map(({ pool }) => pool);
    const held = await heldPlaces(readerOf(this.runtime.db), pools, this.scene.now);
    for (const { pool, item } of this.capped) {
      item.placesLeft = Math.max((item.capacity ?? 0) - (held.get(pool) ?? 0), 0);
    }
    for (const { race, allDistances } of this.races) {
      race.isFull = allDistances.length > 0 && allDistances.every(({ placesLeft }) => placesLeft === 0);
    }
  }

  private counted<Item extends Capped>(pool: string, item: Item): Item {
    if (item.capacity !== null) this.capped.push({ pool, item });
    return item;
  }
}
