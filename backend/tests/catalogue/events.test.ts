import { beforeEach, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aCourse, anEvent, aRace } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, found, idsAt, listOnly } = browsing(context);
const { entered } = entering(context);
const listEvents = (byId) =>
  listOnly({ events: Object.entries(byId).map(([id, event]) => anEvent({ id, ...event })) });

beforeEach(() => context.clock.freeze(TEST_NOW));

test('a holiday Monday counts with the weekend', async () => {
  expect((await get('/events')).holidays).toEqual(['2026-05-03', '2026-05-04', '2026-05-05', '2026-05-06']);
  await listEvents({
    'marine-day': { startDate: '2026-07-20' },
    'plain-monday': { startDate: '2026-07-27' },
    saturday: { startDate: '2026-07-25' },
    'friday-to-saturday': { startDate: '2026-07-24', endDate: '2026-07-25' },
  });
  expect(await found('/events?days=holiday')).toEqual(['friday-to-saturday', 'marine-day', 'saturday']);
  expect(await found('/events?days=weekday')).toEqual(['friday-to-saturday', 'plain-monday']);
});

test('the parts of the day meet at 11:00 and 17:00, and an unknown time is in none', async () => {
  const times = ['10:59', '11:00', '16:59', '17:00', '23:30', null];
  await listEvents(Object.fromEntries(times.map((startTime) => [`at-${startTime}`, { startTime }])));
  expect(await idsAt('/events?timeOfDay=morning')).toEqual(['at-10:59']);
  expect(await idsAt('/events?timeOfDay=daytime')).toEqual(['at-11:00', 'at-16:59']);
  expect(await idsAt('/events?timeOfDay=evening&dateFrom=2026-05-21&dateTo=2026-05-21')).toEqual([
    'at-17:00',
    'at-23:30',
  ]);
});

test('pace, level, type and fee go by the fields, whatever the title says', async () => {
  await listEvents({
    easy: { fastestPaceSec: 420, slowestPaceSec: 480, level: 'beginner', feeYen: 1500 },
    fast: {
      title: '7:30/km から',
      fastestPaceSec: 300,
      slowestPaceSec: 360,
      level: 'advanced',
      feeYen: 1501,
    },
    talk: { type: 'seminar', level: 'all', feeYen: 0 },
    vague: { feeYen: null },
  });
  for (const pace of [420, 450, 480]) expect(await found(`/events?pace=${pace}`)).toEqual(['easy']);
  for (const pace of [419, 481]) expect(await found(`/events?pace=${pace}`)).toEqual([]);
  expect(await found('/events?level=beginner')).toEqual(['easy', 'talk']);
  expect(await found('/events?type=seminar,other')).toEqual(['talk']);
  expect(await found('/events?feeMax=0')).toEqual(['talk']);
  expect(await idsAt('/events?feeMax=1500&sort=fee')).toEqual(['talk', 'easy']);
  expect(await idsAt('/events?sort=fee&limit=1')).toEqual(['talk', 'easy', 'fast', 'vague']);
});

test('an event of several days is listed until its last, and counted on each', async () => {
  await listEvents({
    camp: { startDate: '2026-04-30', endDate: '2026-05-02' },
    evening: { startDate: '2026-05-02' },
    osaka: { startDate: '2026-05-02', prefectureCode: 27 },
    'last-counted': { startDate: '2026-06-25' },
    later: { startDate: '2026-06-26' },
  });
  expect(await get('/events?prefecture=13&dateFrom=2026-05-01&dateTo=2026-05-01')).toEqual(
    expect.objectContaining({ total: 1, dayCounts: { '2026-05-01': 1, '2026-05-02': 2, '2026-06-25': 1 } }),
  );
  context.clock.freeze('2026-05-02T23:59:59+09:00');
  expect(await found('/events')).toContain('camp');
  context.clock.freeze('2026-05-03T00:00:00+09:00');
  expect(await found('/events')).not.toContain('camp');
});

test('only an event that can still be joined has places', async () => {
  await listEvents({
    roomy: {},
    filled: { capacity: 1 },
    'called-off': { disruption: 'cancelled' },
    'past-deadline': { applicationDeadline: '2026-04-30T00:00:00.000Z' },
  });
  await entered({ id: 'filled' });
  expect(await found('/events?hasPlaces=true')).toEqual(['roomy']);
  expect(await get('/events/filled')).toMatchObject({ placesLeft: 0, status: 'open' });
  expect(await get('/events/past-deadline')).toMatchObject({ placesLeft: 20, status: 'closed' });
});

test('a detail holds the other dates of its series, its race and its course', async () => {
  const session = (id: string, startDate: string) =>
    anEvent({ id, startDate, series: '木曜', raceId: 'goal', courseId: 'loop' });
  await listOnly({
    races: [aRace({ id: 'goal' })],
    courses: [aCourse({ id: 'loop' })],
    events: [session('third', '2026-05-14'), session('second', '2026-05-07'), session('first', '2026-04-30')],
  });
  expect(await get('/events/second')).toMatchObject({
    date: '2026-05-07T10:00:00.000Z',
    otherDates: [{ id: 'third' }],
    race: { id: 'goal' },
    course: { id: 'loop' },
  });
  expect((await get('/courses/loop')).events).toMatchObject([{ id: 'second' }, { id: 'third' }]);
});

test('the calendar follows an event past midnight, and takes whole days where its time is unknown', async () => {
  await listEvents({
    overnight: { startTime: '23:30', endTime: '01:00' },
    untimed: { startTime: null, endDate: '2026-05-22' },
  });
  const calendarOf = async (id: string) => (await context.api(`GET /events/${id}/calendar.ics`)).body;
  expect(await calendarOf('overnight')).toContain('DTSTART:20260521T143000Z\r\nDTEND:20260521T160000Z');
  expect(await calendarOf('untimed')).toContain('DTSTART;VALUE=DATE:20260521\r\nDTEND;VALUE=DATE:20260523');
});

test('a pace with one end is open at the other', async () => {
  await listEvents({ from: { fastestPaceSec: 420 }, upTo: { slowestPaceSec: 480 }, unknown: {} });
  expect(await found('/events?pace=450')).toEqual(['from', 'upTo']);
  expect(await found('/events?pace=400')).toEqual(['upTo']);
  expect(await found('/events?pace=500')).toEqual(['from']);
});

test('in the evening, the sessions that are over have left the list and its counts', async () => {
  const today = (startTime, endTime = null) => ({ startDate: '2026-05-01', startTime, endTime });
  await listEvents({
    ended: today('17:00', '18:30'),
    dawn: today('06:00'),
    running: today('18:00'),
    'all-day': today(null),
  });
  context.clock.freeze('2026-05-01T19:00:00+09:00');
  expect(await found('/events')).toEqual(['all-day', 'running']);
  expect((await get('/events')).dayCounts).toEqual({ '2026-05-01': 2 });
  expect(await found('/events?dateFrom=2026-04-30')).toHaveLength(4);
});

test('an event of several days meets the dates and the kind of day on one and the same day', async () => {
  await listEvents({ weekend: { startDate: '2026-05-08', endDate: '2026-05-10' } });
  expect(await found('/events?days=weekday&dateFrom=2026-05-09')).toEqual([]);
  expect(await get('/events?days=holiday')).toEqual(
    expect.objectContaining({
      items: [expect.objectContaining({ days: ['2026-05-09', '2026-05-10'] })],
      dayCounts: { '2026-05-09': 1, '2026-05-10': 1 },
    }),
  );
  context.clock.freeze('2026-05-09T08:00:00+09:00');
  expect(await found('/events?days=weekday')).toEqual([]);
  expect(await found('/events?dayOfWeek=fri')).toEqual([]);
});

test("other dates are this date's neighbours, by the same organiser", async () => {
  const morning = (day: number, organiser = 'あさひ') => ({
    series: '朝ラン',
    organiser,
    startDate: `2026-06-${day}`,
  });
  const days = Array.from({ length: 20 }, (_, index) => 10 + index);
  await listEvents({
    ...Object.fromEntries(days.map((day) => [`d${day}`, morning(day)])),
    rival: morning(21, 'ゆうひ'),
  });
  const others = async (id) => (await get(`/events/${id}`)).otherDates.map(({ id }) => Number(id.slice(1)));
  expect(await others('d22')).toEqual([17, 18, 19, 20, 21, 23, 24, 25, 26, 27]);
  expect(await others('d29')).toEqual([19, 20, 21, 22, 23, 24, 25, 26, 27, 28]);
  expect(await others('rival')).toEqual([]);
});
