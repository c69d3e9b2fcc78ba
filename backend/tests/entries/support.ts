import { aDistance, anEvent, aRace, publish } from '../listings';

export const ANSWERS = { tshirtSize: 'M', estimatedFinishMin: 270 };

export const RUNNER = {
  name: '髙﨑 𠮷田',
  nameKana: 'タカサキ ヨシダ',
  birthDate: '1990-04-01',
  sex: 'female',
  phone: '09012345678',
  emergencyName: "Pat O'Brien-Smith",
  emergencyPhone: '0312345678',
};

/** A valid request for an event, or for a race's first distance. */
export const formFor = (listing, overrides = {}) => ({
  ...(listing.distances
    ? { raceId: listing.id, distanceId: listing.distances[0].id, answers: ANSWERS }
    : { eventId: listing.id }),
  agreedToTerms: true,
  ...overrides,
});

export const withKey = (key: string) => ({ 'idempotency-key': key });

/** How many replies had each status and code. */
export function tally(replies: { status: number; body }[]) {
  const counts = {};
  for (const { status, body } of replies)
    counts[body.code ?? status] = (counts[body.code ?? status] ?? 0) + 1;
  return counts;
}

/** Short ways to set a test site up and to enter through its routes. */
export function entering(context) {
  const enter = (as, listing, overrides = {}, headers = {}) =>
    context.api('POST /entries', { as, body: formFor(listing, overrides), headers });

  return {
    enter,
    async openRace(race = {}, distance = {}) {
      const listing = aRace({ distances: [aDistance(distance)], ...race });
      await publish(context, { races: [listing] });
      return listing;
    },
    async openEvent(overrides = {}) {
      const listing = anEvent(overrides);
      await publish(context, { events: [listing] });
      return listing;
    },
    /** A new member's entry. */
    async entered(listing, overrides = {}) {
      const as = await context.member();
      const { status, body: entry } = await enter(as, listing, overrides);
      if (status !== 201) throw new Error(entry.message);
      const reread = async () => (await context.api(`GET /entries/${entry.id}`, { as })).body;
      return { as, entry, reread, cancel: () => context.api(`POST /entries/${entry.id}/cancel`, { as }) };
    },
    attempt: async (listing, overrides = {}) => enter(await context.member(), listing, overrides),
  };
}
