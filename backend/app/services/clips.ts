import type { ClipSource } from '@domain/activity';
import type { Clip, ClipRequest } from '@domain/schemas/member';
import { orNotFound } from '../core/refusal';
import type { Site } from './site';

export async function clipsOf({ portal, catalogue }: Site, userId: string): Promise<Clip[]> {
  const plans = await portal.plans.of(userId);
  const races = await catalogue.racesById(plans.map(({ raceId }) => raceId));
  return plans.flatMap((plan) => {
    const race = races.get(plan.raceId);
    return race ? [{ ...plan, race }] : [];
  });
}

export async function clipRace(
  { portal, catalogue }: Site,
  userId: string,
  request: ClipRequest,
  source: ClipSource = 'app',
): Promise<Clip> {
  const race = orNotFound((await catalogue.racesById([request.raceId])).get(request.raceId));
  return { ...(await portal.plans.add(userId, request, source)), race };
}
