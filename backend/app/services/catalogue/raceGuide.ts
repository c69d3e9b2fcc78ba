// What a race's page has to choose by, beyond its row.
import { eq } from 'drizzle-orm';
import { fitsTrack, GUIDE_SECTIONS } from '@domain/raceGuide';
import { seriesKeyOf } from '@domain/series';
import { dayNumber } from '@domain/time';
import type { Database } from '../../db/database';
import { raceDistances } from '../../db/tables/catalogue';
import { distanceProfiles } from '../../db/tables/raceGuide';
import { firstRows } from '../search/search';
import { SERIES_LINK } from './indexes/races';
import type { RaceRow } from './rows';
import type { CatalogueView } from './view';

const EDITIONS_SHOWN = 6;

export const guidelinesOf = (race: RaceRow) =>
  GUIDE_SECTIONS.flatMap((section) => {
    const text = race[section];
    return text ? [{ section, text }] : [];
  });

/** The editions nearest in time, the latest first. */
export function otherEditions({ races }: CatalogueView, race: RaceRow): RaceRow[] {
  const [day, ownDay] = [races.columns.reader('day'), dayNumber(race.raceDate)];
  return firstRows(races, {
    slots: races.linkedSlots(SERIES_LINK + seriesKeyOf(race)),
    filters: [(slot) => races.rowAt(slot) !== race],
    order: [(slot) => Math.abs(day(slot) - ownDay), day],
    count: EDITIONS_SHOWN,
  }).sort((a, b) => b.raceDate.localeCompare(a.raceDate));
}

/** A profile is left out once its distance has been given another length. */
export async function profilesOf(db: Database, raceId: string) {
  const stored = await db
    .select({ profile: distanceProfiles, distanceKm: raceDistances.distanceKm })
    .from(distanceProfiles)
    .innerJoin(raceDistances, eq(raceDistances.id, distanceProfiles.distanceId))
    .where(eq(raceDistances.raceId, raceId));
  return stored
    .filter(({ profile, distanceKm }) => fitsTrack(distanceKm, profile.trackKm))
    .map(({ profile: { distanceId, heights } }) => ({ distanceId, heights }));
}
