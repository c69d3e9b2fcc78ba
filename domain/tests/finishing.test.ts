import { expect, test } from 'vitest';
import { cutoffsOf, finishOutlook } from '../finishing';

const MARATHON = {
  distanceKm: 42.195,
  startTime: '09:10',
  timeLimitMin: 420,
  gates: [{ km: 10.5, closesAt: '11:04' }],
};

test('a 9:10 start, a 30-minute delay and a gate at 10.5 km at 11:04 need 8:00/km', () => {
  expect(finishOutlook(MARATHON, { paceSec: 480, startDelayMin: 30 })).toMatchObject({
    canFinish: true,
    tightest: { km: 10.5, neededPaceSec: 480, marginSec: 0 },
    cutoffs: [{ closesAt: '11:04' }, { closesAt: null, marginSec: 3146, neededPaceSec: 554 }],
  });
  expect(finishOutlook(MARATHON, { paceSec: 481, startDelayMin: 30 })?.canFinish).toBe(false);
});

test('gates run on past midnight, also where they stand more than a day apart', () => {
  const ultra = { distanceKm: 163, startTime: '20:00', timeLimitMin: 44 * 60 };
  const limitsInHours = (...gates: [number, string][]) =>
    cutoffsOf({ ...ultra, gates: gates.map(([km, closesAt]) => ({ km, closesAt })) }).map(
      ({ limitMin }) => limitMin / 60,
    );
  expect(limitsInHours([54, '07:00'], [15, '23:00'], [100, '21:00'], [140, '09:00'])).toEqual([
    3, 11, 25, 37, 44,
  ]);
  expect(limitsInHours([120, '04:00'])).toEqual([32, 44]);
});

test('what is unknown is not promised', () => {
  const runner = { paceSec: 360, startDelayMin: 0 };
  expect(finishOutlook({ ...MARATHON, timeLimitMin: null }, runner)?.canFinish).toBeNull();
  expect(finishOutlook({ ...MARATHON, timeLimitMin: null, startTime: null }, runner)).toBeNull();
  expect(finishOutlook({ ...MARATHON, startTime: null }, runner)?.canFinish).toBeNull();
  expect(finishOutlook({ ...MARATHON, startTime: null }, { ...runner, paceSec: 600 })?.canFinish).toBe(false);
  expect(finishOutlook(MARATHON, { ...runner, startDelayMin: 114 })?.tightest.neededPaceSec).toBeNull();
});
