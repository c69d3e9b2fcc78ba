import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { distancesOfTrack } from '@domain/raceGuide';
import { markChanged } from '../../db/catalogueChanges';
import { isAmong } from '../../db/database';
import { raceDistances } from '../../db/tables/catalogue';
import { distanceProfiles } from '../../db/tables/raceGuide';
import { applyPlan } from '../../services/listings/applyPlan';
import type { ImportOptions } from '../../services/listings/options';
import { headersOf, reportOf, type ImportReport } from '../../services/listings/report';
import type { ImportPlan, PlanContext } from '../../services/listings/sheet';
import { distancePart } from '../../services/listings/sheets/raceDistances';
import { raceSheet } from '../../services/listings/sheets/races';
import type { Site } from '../../services/site';
import { FileFault } from '../faults';
import { readTrack } from './readTrack';

/** Gives the file's gain and profile to the race's distances of about its length. Their own lengths stay. */
export async function importRaceGpx(
  site: Site,
  raceId: string,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  const { distanceKm: trackKm, elevationGainM, profile: heights } = await readTrack(bytes);
  if (!heights || elevationGainM === null) {
    throw new FileFault({ ja: 'このGPXには標高がありません', en: 'This GPX file has no heights' });
  }

  async function plan({ tx }: PlanContext): Promise<ImportPlan> {
    const [race] = await raceSheet.store.load(tx, [raceId]);
    if (!race)
      throw new FileFault({
        ja: `大会ID「${raceId}」は登録されていません`,
        en: `No race has the id "${raceId}"`,
      });
    const distances = distancesOfTrack(race.distances, trackKm);
    if (distances.length === 0) {
      throw new FileFault({
        ja: `このGPXは${trackKm}kmで、この大会に近い距離の種目がありません`,
        en: `This track is ${trackKm} km long, and the race has no distance of about that length`,
      });
    }
    const ids = distances.map(({ distanceId }) => distanceId);
    const stored = await tx.select().from(distanceProfiles).where(isAmong(distanceProfiles.distanceId, ids));
    const changed = distances.filter(
      (distance) =>
        distance.elevationGainM !== elevationGainM ||
        !stored.some(
          (profile) =>
            profile.distanceId === distance.distanceId && isDeepStrictEqual(profile.heights, heights),
        ),
    );
    const values = changed.map((distance) => ({
      key: 'elevationGainM',
      part: distancePart(distance),
      before: String(distance.elevationGainM ?? ''),
      after: String(elevationGainM),
    }));
    const profile = { trackKm, heights: heights ?? [] };
    return {
      changes: [
        {
          row: 1,
          id: raceId,
          name: race.name,
          action: changed.length > 0 ? 'update' : 'none',
          changedKeys: changed.length > 0 ? ['GPX'] : [],
          values,
        },
      ],
      faults: [],
      async write() {
        for (const { distanceId } of changed) {
          await tx.update(raceDistances).set({ elevationGainM }).where(eq(raceDistances.id, distanceId));
          await tx
            .insert(distanceProfiles)
            .values({ distanceId, ...profile })
            .onConflictDoUpdate({ target: distanceProfiles.distanceId, set: profile });
        }
      },
      announce: () => markChanged(tx, 'races', [raceId]),
    };
  }

  return reportOf(await applyPlan(site, plan, options), headersOf(raceSheet, options), options);
}
