import type { ClipSource } from '@domain/activity';
import type { Clip, ClipRequest } from '@domain/schemas/member';
import { orNotFound } from '../core/refusal';
import type { Site } from './site';

/** By id. A withdrawn race stays among the clips, so that the member sees what became of it. */
const clippedRaces = ({ catalogue }: Site, raceIds: string[]) =>
  catalogue.read(
    ({ races }, show) =>
      new Map(
        raceIds.flatMap((id) => {
          const row = races.storedRow(id);
          return row ? [[id, { race: show.race(row), isWithdrawn: row.withdrawn }] as const] : [];
        }),
      ),
  );

export async function clipsOf(site: Site, userId: string): Promise<Clip[]> {
  const plans = await site.portal.plans.of(userId);
  const races = await clippedRaces(
    site,
    plans.map(({ raceId }) => raceId),
  );
  return plans.flatMap((plan) => {
    const clipped = races.get(plan.raceId);
    return clipped ? [{ ...plan, ...clipped }] : [];
  });
}

export async function clipRace(
  site: Site,
  userId: string,
  request: ClipRequest,
  source: ClipSource = 'app',
): Promise<Clip> {
  const clipped = orNotFound((await clippedRaces(site, [request.raceId])).get(request.raceId));
  return { ...(await site.portal.plans.add(userId, request, source)), ...clipped };
}
