import { beforeAll, describe, expect, test } from 'vitest';
import { accessTokens, users } from '@backend/db/tables/accounts';
import { races as raceTable } from '@backend/db/tables/catalogue';
import { seedDemo } from '@backend/demo/seedDemo';
import { digest } from '@backend/portal/accounts/tokens';
import { MINUTE_MS } from '@domain/time';
import * as vocabulary from '@domain/vocabulary';
import { siteUnderTest } from '../testSite';

const context = siteUnderTest({ isDemo: true });
const get = async (path: string, as?) => (await context.api(`GET ${path}`, { as })).body;
const distinct = (items, key: string) => new Set(items.flatMap((item) => item[key] ?? []));

async function everything(path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await get(
      `${path}${path.includes('?') ? '&' : '?'}limit=100${cursor && `&cursor=${cursor}`}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

let signIns;
let afterInterruption;

/** A bearer token for a demo account. */
async function signedIn(role: string) {
  const { email } = signIns.find((signIn) => signIn.role === role);
  const user = (await context.site.db.select().from(users)).find((row) => row.email === email);
  const token = crypto.randomUUID();
  await context.site.db.insert(accessTokens).values({
    id: token,
    token: digest(token),
    userId: user.id,
    clientId: 'test',
    scopes: [],
    expiresAt: new Date('9999-01-01'),
  });
  return { token };
}

beforeAll(async () => {
  // An address in use stops the first start at its last step.
  const { site } = context;
  await site.db.insert(users).values({ id: 'in-the-way', name: 'x', email: 'editor@example.com' });
  const failure = await seedDemo(site).catch((error) => error.code);
  afterInterruption = { failure, races: await site.db.select().from(raceTable) };
  await site.db.delete(users);
  signIns = await seedDemo(site);
});

test('an interrupted start leaves no half of a demo', () => {
  expect(afterInterruption).toEqual({ failure: 'address_taken', races: [] });
});

test('a later start adds nothing and gives the same sign-ins', async () => {
  const { total } = await get('/races');
  expect(await seedDemo(context.site)).toEqual(signIns);
  expect((await get('/races')).total).toBe(total);
});

test('a real site is refused', async () => {
  const { site } = context;
  await expect(seedDemo({ ...site, settings: { ...site.settings, isDemo: false } })).rejects.toThrow(
    'demo site',
  );
});

describe('the catalogue', () => {
  test('has 300 coming races, in every prefecture, category and state', async () => {
    const races = await everything('/races');
    expect(races.length).toBeGreaterThanOrEqual(300);
    expect(races.filter(({ isSample }) => !isSample)).toEqual([]);
    expect(distinct(races, 'prefectureCode').size).toBe(47);
    expect(distinct(races, 'category')).toEqual(new Set(vocabulary.RACE_CATEGORIES));
    expect(distinct(races, 'status')).toEqual(new Set(vocabulary.WINDOW_STATUSES));
    expect(distinct(races, 'disruption')).toEqual(new Set(vocabulary.DISRUPTIONS));
    expect(
      distinct(
        races.filter((race) => race.isCastleMarathon),
        'series',
      ).size,
    ).toBeGreaterThanOrEqual(20);
    expect(
      races
        .filter((race) => race.isFull)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['sample-full', 'sample-handed-on', 'sample-offered', 'sample-released']);
    expect((await get('/races/sample-few-left')).distances[0].placesLeft).toBe(3);
    const { entryOpensAt } = await get('/races/sample-opening-minutes');
    expect(Date.parse(entryOpensAt) - context.clock.now()).toBe(10 * MINUTE_MS);
  });

  test('has 200 events of every kind, with weeknight sessions for a beginner in Tokyo', async () => {
    const events = await everything('/events');
    expect(events.length).toBeGreaterThanOrEqual(200);
    expect(distinct(events, 'type')).toEqual(new Set(vocabulary.EVENT_TYPES));
    expect(distinct(events, 'level')).toEqual(new Set(vocabulary.EVENT_LEVELS));
    expect(distinct(events, 'payment')).toEqual(new Set(vocabulary.EVENT_PAYMENTS));
    expect(distinct(events, 'rainPolicy')).toEqual(new Set(vocabulary.RAIN_POLICIES));
    const fitting = await get(
      '/events?prefecture=13&days=weekday&timeOfDay=evening&pace=450&feeMax=1499&hasPlaces=true',
    );
    expect(fitting.total).toBeGreaterThanOrEqual(8);
    const session = await get('/events/sample-evening-run');
    expect(session).toMatchObject({ race: { id: 'sample-canal' }, course: { id: 'sample-canal-loop' } });
    expect(session.otherDates).toHaveLength(3);
  });

  test('features real, sourced courses in all 47 prefectures', async () => {
    const featured = await everything('/courses?featured=true');
    expect(distinct(featured, 'prefectureCode').size).toBe(47);
    expect(distinct(featured, 'themes')).toEqual(new Set(vocabulary.COURSE_THEMES));
    expect(featured[0]).toMatchObject({ id: 'imperial-palace', elevationGainM: null, parking: null });
    expect(featured.filter(({ nearestStation }) => nearestStation).length).toBeGreaterThanOrEqual(50);
    const atNight = await everything('/courses?featured=true&lit=true&facility=showers');
    expect(distinct(atNight, 'prefectureCode').size).toBeGreaterThanOrEqual(6);
    for (const { isSample, sources, nameEn, featuredReason, featuredReasonEn } of featured) {
      expect(isSample).toBe(false);
      expect(sources[0]).toMatch(/^https?:/);
      expect([nameEn, featuredReason, featuredReasonEn]).not.toContain(null);
    }
  });

  test('has a lit loop with showers by a station', async () => {
    const { items } = await get(
      '/courses?q=豊洲駅&lit=true&shape=loop&facility=showers&distanceMin=4&distanceMax=6',
    );
    expect(items[0]).toMatchObject({ id: 'sample-canal-loop', hasGpx: true, isSample: true });
    expect(await get('/courses/sample-canal-loop/track.gpx')).toContain('<trkpt');
  });

  test('fills every section of the feed, with a pick of each kind', async () => {
    const { openingSoon, closingSoon, picks } = await get('/feed');
    expect(Math.min(openingSoon.length, closingSoon.length)).toBeGreaterThanOrEqual(5);
    for (const kind of vocabulary.PICK_TARGETS) expect(picks.some((pick) => pick[kind])).toBe(true);
    const articles = await everything('/articles');
    expect(articles).toHaveLength(12);
    const page = await context.server.inject(new URL(articles[0].url).pathname);
    expect(page.body).toContain('要項で確かめること');
  });

  test('has a team in every prefecture', async () => {
    expect(distinct(await everything('/teams'), 'prefectureCode').size).toBe(47);
  });
});

describe('the accounts', () => {
  test('the member has entries, a pass, clips, records and some badges', async () => {
    const member = await signedIn('member');
    const { items: entries } = await get('/me/entries', member);
    expect(
      entries.map(({ status, hasPass, listing }) => `${listing.kind} ${status} ${hasPass}`).sort(),
    ).toEqual(['event paid false', 'race paid true', 'race pending_payment false']);
    expect((await get('/me/clips', member)).items).toHaveLength(3);
    expect((await get('/me/records', member)).items).toHaveLength(4);
    const { items: badges } = await get('/me/badges', member);
    expect(badges.filter(({ kind, earnedAt }) => kind === 'castle_stamp' && earnedAt)).toHaveLength(2);
    expect(await get('/me/summary', member)).toMatchObject({
      membershipStage: 'silver',
      monthDistanceKm: 4.3,
    });
  });

  test('the applicant has an entry in each state of a lottery and of a waiting list, and one with a child', async () => {
    const { items } = await get('/me/entries', await signedIn('applicant'));
    const isLapsed = ({ endReason }) => endReason === 'offer_lapsed';
    const keyOf = (entry) => (isLapsed(entry) ? 'lapsed' : (entry.raceId ?? entry.eventId));
    expect(Object.fromEntries(items.map((entry) => [keyOf(entry), entry]))).toMatchObject({
      'sample-draw-open': { status: 'applied', odds: { applied: 35, places: 15 } },
      'sample-draw-won': { status: 'pending_payment', dueYen: 440 },
      'sample-draw-lost': { status: 'not_selected' },
      'sample-full': { status: 'waitlisted', waitingPosition: 3 },
      'sample-shoe-trial': { status: 'waitlisted', waitingPosition: 1 },
      'sample-offered': { status: 'offered' },
      lapsed: { status: 'expired' },
      'sample-handed-on': { endReason: 'handed_on', refundDueYen: 4000 },
      'sample-released': { status: 'paid', releasedAt: expect.any(String) },
      'sample-family': {
        status: 'paid',
        feeYen: 4000,
        participants: [{ isMember: true }, { isMember: false }],
      },
    });
  });

  test('the new member has nothing', async () => {
    const member = await signedIn('newMember');
    for (const list of ['entries', 'clips', 'records'])
      expect((await get(`/me/${list}`, member)).items).toEqual([]);
  });

  test('only the editor is an editor', async () => {
    const editors = (await context.site.db.select().from(users)).filter(({ isEditor }) => isEditor);
    expect(editors.map(({ email }) => email)).toEqual([signIns.find(({ role }) => role === 'editor').email]);
  });
});
