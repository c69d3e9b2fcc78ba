import { createHmac, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { markChanged } from '@backend/db/catalogueChanges';
import { users } from '@backend/db/tables/accounts';
import { races } from '@backend/db/tables/catalogue';
import { entering } from '../entries/support';
import { aRace, publish } from '../listings';

export const PORTAL_SECRET = 'a-secret-for-tests-only';

export async function publishRace(context, overrides = {}) {
  const race = aRace(overrides);
  await publish(context, { races: [race] });
  return race;
}

export async function changeRace({ site }, { id }, changes) {
  await site.db.transaction(async (tx) => {
    await tx.update(races).set(changes).where(eq(races.id, id));
    await markChanged(tx, 'races', [id]);
  });
  await site.catalogue.refresh();
}

export const setVerified = ({ site }, { id }, emailVerified: boolean) =>
  site.db.update(users).set({ emailVerified }).where(eq(users.id, id));

export const enter = async (context, member, race) => (await entering(context).enter(member, race)).body;

export function signedCall({ clock }, kind: string, content, overrides = {}) {
  const { secret = PORTAL_SECRET, id = randomUUID(), time = Math.floor(clock.now() / 1000) } = overrides;
  const body = typeof content === 'string' ? content : JSON.stringify(content);
  const signature = createHmac('sha256', secret)
    .update(`${time}\n${id}\n/api/v1/portal/${kind}\n${body}`)
    .digest('hex');
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'x-portal-time': time,
      'x-portal-id': id,
      'x-portal-signature': signature,
    },
  };
}

export const callAsPortal = (context, kind: string, content, overrides = {}) =>
  context.api(`POST /portal/${kind}`, signedCall(context, kind, content, overrides));

export const aResult = ({ email }, race, overrides = {}) => ({
  email,
  raceId: race.id,
  distanceKm: 42.195,
  finished: true,
  ...overrides,
});

export async function reportResults(context, ...items) {
  const { status, body } = await callAsPortal(context, 'results', { items });
  if (status !== 200) throw new Error(body.message);
  return body;
}
