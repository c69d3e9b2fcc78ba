import { eq } from 'drizzle-orm';
import { distanceBand } from '@domain/distance';
import { regionOf } from '@domain/prefectures';
import { changeDeadlineOf } from '@domain/rounds';
import type { CourseInDetail, EventInDetail, RaceInDetail } from '@domain/schemas/details';
import type { Article } from '@domain/schemas/feed';
import type { Race } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { dayNumber, isoInstant, tokyoDate } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import { orNotFound } from '../../core/refusal';
import { courseTracks } from '../../db/tables/catalogue';
import { readOperatorTexts } from '../operatorTexts';
import { testsAmong } from '../search/narrowing';
import { firstRows } from '../search/search';
import type { Site } from '../site';
import { articleFilters, newestFirst, publishedArticle } from './plans/articles';
import { linkedEvents, neighbouringDates } from './plans/events';
import { withLiveEntryFigures } from './liveEntryFigures';
import { distanceTests, isNotFull, raceFilters } from './plans/races';
import { showCourse, showTeam } from './items';
import { guidelinesOf, otherEditions, profilesOf } from './raceGuide';
import type { ArticleRow, CourseRow, RaceRow } from './rows';
import type { CatalogueView } from './view';

const RELATED_COUNT = 10;
const ALTERNATIVE_COUNT = 5;
/** In choosing alternatives, another prefecture of the region weighs as much as these many days, and so on. */
const DAYS_FOR_PLACE = { sameRegion: 30, elsewhere: 120 };

const termsOf = async ({ db }: Site, own: string | null, language: Language): Promise<string> =>
  own ?? (await readOperatorTexts(db)).terms[language];

/** Open races with room at one of its distances, the nearest in place and date first. */
const alternativesTo = ({ catalogue }: Site, race: Race): Promise<Race[]> =>
  catalogue.read(
    (view, show) => {
      const { races } = view;
      const bands = race.distances.flatMap(({ distanceKm }) =>
        distanceKm === null ? [] : distanceBand(distanceKm),
      );
      const sameDistance = distanceTests(view, { distance: bands.length > 0 ? bands : undefined });
      const [day, prefecture] = [races.columns.reader('day'), races.columns.reader('prefecture')];
      const [raceDay, region] = [dayNumber(race.raceDate), regionOf(race.prefectureCode).prefectureCodes];
      const placeCost = (code: number) => {
        if (code === race.prefectureCode) return 0;
        return region.includes(code) ? DAYS_FOR_PLACE.sameRegion : DAYS_FOR_PLACE.elsewhere;
      };
      const ownSlot = races.slotOf(race.id);
      return firstRows(races, {
        filters: [
          ...raceFilters(view, { status: ['open'] }),
          races.somePart(testsAmong([...sameDistance, isNotFull(view)])),
          (slot) => slot !== ownSlot,
        ],
        order: [(slot) => Math.abs(day(slot) - raceDay) + placeCost(prefecture(slot)), day],
        count: ALTERNATIVE_COUNT,
      }).map((alternative) => show.race(alternative));
    },
    { fullPools: true },
  );

const entrySettingsOf = (race: RaceRow) => ({
  questions: race.questions.map(({ id, label, isRequired, distanceIds, options }) => ({
    id,
    label,
    isRequired,
    distanceIds,
    options: options.map((option) => ({ ...option, stockLeft: option.stock })),
  })),
  asksAddress: race.asksAddress,
  givesShirt: race.givesShirt,
  allowsSeveralDistances: race.allowsSeveralDistances,
  hasWaitingList: race.hasWaitingList,
  daysToPay: race.daysToPay,
  refundDeadline: race.refundDeadline,
  changeDeadline: isoInstant(changeDeadlineOf(race)),
  certifications: race.certifications,
  gifts: race.gifts,
});

export async function raceDetail(site: Site, id: string, language: Language): Promise<RaceInDetail> {
  const { race, ownTerms, ...related } = await site.catalogue.read((view, show) => {
    const row = orNotFound(view.races.listedRow(id));
    const articles = firstRows(view.articles, {
      slots: view.articles.linkedSlots(id),
      filters: articleFilters(view),
      order: [newestFirst(view), () => 0],
      count: RELATED_COUNT,
    });
    return {
      race: show.race(row),
      ownTerms: row.terms,
      ...entrySettingsOf(row),
      guidelines: guidelinesOf(row),
      editions: otherEditions(view, row).map((edition) => show.race(edition)),
      events: linkedEvents(view, 'race', id, RELATED_COUNT).map((event) => show.event(event)),
      articles: articles.map((article) => show.article(article)),
    };
  });
  const isShut =
    race.disruption !== null || race.status === 'closed' || race.raceDate < tokyoDate(site.clock.now());
  const [profiles, terms, alternatives] = await Promise.all([
    profilesOf(site.db, id),
    termsOf(site, ownTerms, language),
    isShut || race.isFull ? alternativesTo(site, race) : [],
  ]);
  return withLiveEntryFigures(site, { profiles, terms, alternatives, ...race, ...related });
}

export async function eventDetail(site: Site, id: string, language: Language): Promise<EventInDetail> {
  const { event, ownTerms, ...related } = await site.catalogue.read((view, show) => {
    const row = orNotFound(view.events.listedRow(id));
    const [race, course] = [view.races.listedRow(row.raceId), view.courses.listedRow(row.courseId)];
    return {
      event: show.event(row),
      ownTerms: row.terms,
      otherDates: neighbouringDates(view, row, RELATED_COUNT).map((session) => show.event(session)),
      race: race ? show.race(race) : null,
      course: course ? showCourse(course) : null,
    };
  });
  return { ...event, ...related, terms: await termsOf(site, ownTerms, language) };
}

/** The other courses of its prefecture, those of its town first. */
const coursesNear = ({ courses }: CatalogueView, course: CourseRow): CourseRow[] =>
  firstRows(courses, {
    filters: [
      courses.columns.oneOf('prefecture', [course.prefectureCode]),
      (slot) => courses.rowAt(slot) !== course,
    ],
    order: [
      (slot) => Number(course.town === null || courses.rowAt(slot).town !== course.town),
      courses.columns.reader('featuredOrder'),
    ],
    count: RELATED_COUNT,
  });

export const courseDetail = ({ catalogue }: Site, id: string): Promise<CourseInDetail> =>
  catalogue.read((view, show) => {
    const course = orNotFound(view.courses.listedRow(id));
    return {
      ...showCourse(course),
      profile: course.profile,
      events: linkedEvents(view, 'course', id, RELATED_COUNT).map((event) => show.event(event)),
      nearby: coursesNear(view, course).map(showCourse),
    };
  });

export async function courseTrack(
  { catalogue, db }: Site,
  id: string,
): Promise<{ name: string; gpx: string }> {
  const { name } = await catalogue.read(({ courses }) => orNotFound(courses.listedRow(id)));
  const [track] = await db.select().from(courseTracks).where(eq(courseTracks.courseId, id));
  return { name, gpx: orNotFound(track).gpx };
}

export const teamDetail = ({ catalogue }: Site, id: string): Promise<Team> =>
  catalogue.read(({ teams }) => showTeam(orNotFound(teams.listedRow(id))));

export const articleDetail = ({ catalogue }: Site, id: string): Promise<Article> =>
  catalogue.read((view, show) => show.article(orNotFound(publishedArticle(view, id))));

/** An article with its text, for its page. */
export const articleInFull = ({ catalogue }: Site, id: string): Promise<ArticleRow> =>
  catalogue.read((view) => orNotFound(publishedArticle(view, id)));
