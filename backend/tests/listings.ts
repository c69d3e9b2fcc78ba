import { randomUUID } from 'node:crypto';
import { insertListings } from '@backend/db/listings';

const uniqueId = (prefix: string) => `${prefix}-${randomUUID().slice(0, 8)}`;

export const aDistance = (overrides = {}) => ({
  id: uniqueId('distance'),
  label: 'フルマラソン',
  distanceKm: 42.195,
  feeYen: 12_000,
  timeLimitMin: 360,
  startTime: '09:00',
  capacity: 100,
  ...overrides,
});

/** Open for entry at TEST_NOW. */
export const aRace = (overrides = {}) => ({
  id: uniqueId('race'),
  name: 'みなと潮風マラソン',
  prefectureCode: 13,
  raceDate: '2026-11-01',
  entryOpensAt: '2026-04-01T01:00:00.000Z',
  entryClosesAt: '2026-06-30T14:59:59.999Z',
  distances: [aDistance()],
  ...overrides,
});

/** Open at TEST_NOW, first come and for anybody. */
export const aRound = (overrides = {}) => ({
  id: uniqueId('round'),
  label: '一般エントリー',
  method: 'first_come',
  opensAt: '2026-04-01T01:00:00.000Z',
  closesAt: '2026-06-30T14:59:59.999Z',
  ...overrides,
});

export const aDivision = (overrides = {}) => ({
  id: uniqueId('division'),
  label: '一般',
  sex: null,
  minAge: null,
  maxAge: null,
  feeYen: null,
  ...overrides,
});

export const aQuestion = (overrides = {}) => ({
  id: 'parking',
  label: '駐車場',
  options: [{ label: '利用する', feeYen: 1000, stock: 10 }],
  ...overrides,
});

export const anEvent = (overrides = {}) => ({
  id: uniqueId('event'),
  title: '木曜ナイトラン',
  type: 'practice',
  prefectureCode: 13,
  startDate: '2026-05-21',
  startTime: '19:00',
  feeYen: 1000,
  payment: 'in_advance',
  capacity: 20,
  ...overrides,
});

export const aCourse = (overrides = {}) => ({
  id: uniqueId('course'),
  name: 'けやき公園周回',
  prefectureCode: 13,
  distanceKm: 5,
  ...overrides,
});

export const aTeam = (overrides = {}) => ({
  id: uniqueId('team'),
  name: 'あさひ走友会',
  prefectureCode: 13,
  ...overrides,
});

export const anArticle = (overrides = {}) => ({
  id: uniqueId('article'),
  title: '初マラソンの持ち物',
  url: 'https://magazine.example/first-marathon',
  publishedAt: '2026-04-20T00:00:00.000Z',
  ...overrides,
});

export async function publish({ site }, listings) {
  await insertListings(site.db, listings);
  await site.catalogue.refresh();
}
