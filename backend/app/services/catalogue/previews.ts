import { prefectureOf } from '@domain/prefectures';
import type { Site } from '../site';

export interface LinkPreview {
  title: string;
  description: string;
}

const spell = (date: string) => date.replace(/^(\d+)-0?(\d+)-0?(\d+)$/, '$1年$2月$3日');

function preview(title: string, lead: string | null, place: { prefectureCode: number; town: string | null }) {
  const where = prefectureOf(place.prefectureCode).ja + (place.town ?? '');
  return { title, description: [lead, where].filter(Boolean).join('・') };
}

/** What a chat shows for a shared link. It is in Japanese, since the chat's server asks and not the reader. */
export const linkPreviewOf = (site: Site, kind: string, id: string): Promise<LinkPreview | undefined> =>
  site.catalogue.read(({ races, events, courses, teams }) => {
    const race = kind === 'races' && races.listedRow(id);
    if (race) return preview(race.name, spell(race.raceDate), race);
    const event = kind === 'events' && events.listedRow(id);
    if (event) return preview(event.title, spell(event.startDate), event);
    const course = kind === 'courses' && courses.listedRow(id);
    if (course) return preview(course.name, `${course.distanceKm}km`, course);
    const team = kind === 'teams' && teams.listedRow(id);
    return team ? preview(team.name, null, team) : undefined;
  });
