// Turns rows into the API's items. Places left are never kept in memory: they are filled in afterwards.
import { outlineOf } from '@domain/elevation';
import { distancePool, eventPool } from '@domain/entries/entryRecord';
import { eventStatus } from '@domain/entryWindow';
import { leadingRound, roundsOf, roundsServing, roundStatus } from '@domain/rounds';
import type { Course } from '@domain/schemas/course';
import type { RunEvent } from '@domain/schemas/event';
import type { Article, EditorsPick } from '@domain/schemas/feed';
import type { Race, RaceDistance } from '@domain/schemas/race';
import type { RaceRound, Round } from '@domain/schemas/round';
import type { Team } from '@domain/schemas/team';
import { seriesOfName } from '@domain/series';
import { terrainOf } from '@domain/terrain';
import { isoInstant, tokyoInstant } from '@domain/time';
import { townInEnglish } from '../places/placing';
import { targetOf } from './plans/articles';
import type { LiveFacts } from './liveFacts';
import type { ArticleRow, CourseRow, DistanceRow, EventRow, RaceRow, TeamRow } from './rows';
import type { CatalogueView } from './view';

const articlePagePath = (id: string): string => `/portal/articles/${encodeURIComponent(id)}`;

export const showCourse = ({ reading, aliases, withdrawn, ...course }: CourseRow): Course => ({
  ...course,
  profile: course.profile && outlineOf(course.profile),
  townEn: townInEnglish(course),
  terrain: terrainOf(course),
});

export const showTeam = ({ reading, aliases, withdrawn, ...team }: TeamRow): Team => ({
  ...team,
  townEn: townInEnglish(team),
});

const showDistance = (row: DistanceRow): RaceDistance => ({
  id: row.id,
  raceId: row.raceId,
  label: row.label,
  distanceKm: row.distanceKm,
  date: row.date,
  feeYen: row.feeYen,
  feeUnit: row.feeUnit,
  partyMin: row.partyMin,
  partyMax: row.partyMax,
  elevationGainM: row.elevationGainM,
  timeLimitMin: row.timeLimitMin,
  startTime: row.startTime,
  capacity: row.capacity,
  placesLeft: row.capacity,
  gates: row.gates,
  divisions: row.divisions,
});

const showRound = (round: Round, now: number): RaceRound => ({
  id: round.id,
  label: round.label,
  method: round.method,
  opensAt: round.opensAt,
  closesAt: round.closesAt,
  closesWhenFull: round.closesWhenFull,
  resultAt: round.resultAt,
  status: roundStatus(round, now),
  eligibility: round.eligibility,
  prefectureCodes: round.prefectureCodes,
  distanceIds: round.distanceIds,
  quota: round.quota,
  feeYen: round.feeYen,
  losersRoundId: round.losersRoundId,
  url: round.url,
});

interface Capped {
  capacity: number | null;
  placesLeft: number | null;
}

export class Presenter {
  /** The pools of everything with a capacity that was shown or watched. */
  readonly poolIds: string[] = [];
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
    const hasQuotas = rounds.some(({ quota }) => quota !== null);
    const allDistances = row.distances.map((stored) => {
      const distance = showDistance(shownDistances.find(({ id }) => id === stored.id) ?? stored);
      // Applying takes no place, so a count would promise what only the draw can give.
      const isDrawn = hasLottery && leadingRound(roundsServing(rounds, [stored]), now)?.method === 'lottery';
      return isDrawn
        ? { ...distance, placesLeft: null }
        : this.counted(distancePool(stored.id), distance, hasQuotas);
    });
    const leading = leadingRound(roundsServing(rounds, shownDistances), now);
    // Spelt out, since copying with a spread is a tenth of the time that a search takes.
    const race: Race = {
      id: row.id,
      name: row.name,
      nameEn: row.nameEn,
      series: row.series ?? seriesOfName(row.name),
      prefectureCode: row.prefectureCode,
      town: row.town,
      townEn: townInEnglish(row),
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
      distances: allDistances.filter(({ id }) => shownDistances.some((shown) => shown.id === id)),
    };
    if (race.distances.length < allDistances.length) race.allDistances = allDistances;
    this.races.push({ race, allDistances });
    return race;
  }

  event({ reading, aliases, withdrawn, terms, callOffRefundYen, ...event }: EventRow): RunEvent {
    const shown = {
      ...event,
      townEn: townInEnglish(event),
      date: isoInstant(tokyoInstant(event.startDate, event.startTime ?? '00:00')),
      status: eventStatus(event, this.view.now),
      placesLeft: event.enteredElsewhere ? null : event.capacity,
    };
    return event.enteredElsewhere ? shown : this.counted(eventPool(event.id), shown);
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
  watch({ distances }: RaceRow): void {
    this.poolIds.push(...distances.map(({ id }) => distancePool(id)));
  }

  fillInPlaces({ held, afterQuotas }: LiveFacts): void {
    for (const { pool, item } of this.capped) {
      const unheld = item.capacity === null ? null : Math.max(item.capacity - (held[pool] ?? 0), 0);
      item.placesLeft = afterQuotas.get(pool) ?? unheld;
    }
    for (const { race, allDistances } of this.races) {
      race.isFull = allDistances.length > 0 && allDistances.every(({ placesLeft }) => placesLeft === 0);
    }
  }

  private counted<Item extends Capped>(pool: string, item: Item, hasQuotas = false): Item {
    if (item.capacity === null && !hasQuotas) return item;
    this.capped.push({ pool, item });
    this.poolIds.push(pool);
    return item;
  }
}
