import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DATE_PRESETS, type DatePreset } from '../datePresets';
import { addDays, calendarDay, daysBetween } from '../time';

test.each<[DatePreset, string, string, string]>([
  ['tomorrow', '2026-12-31', '2027-01-01', '2027-01-01'],
  ['weekend', '2026-05-01', '2026-05-02', '2026-05-03'],
  ['weekend', '2026-05-02', '2026-05-02', '2026-05-03'],
  ['weekend', '2026-05-03', '2026-05-03', '2026-05-03'],
  ['weekend', '2026-05-04', '2026-05-09', '2026-05-10'],
  ['next_weekend', '2026-05-03', '2026-05-09', '2026-05-10'],
  ['month', '2028-02-10', '2028-02-10', '2028-02-29'],
  ['next_month', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['next_month', '2026-12-01', '2027-01-01', '2027-01-31'],
  ['three_months', '2026-11-30', '2026-11-30', '2027-02-28'],
])('%s on %s is %s to %s', (preset, today, dateFrom, dateTo) => {
  expect(DATE_PRESETS[preset](today)).toEqual({ dateFrom, dateTo });
});

test('no preset is reversed or in the past, and the weekend ends on the first Sunday', () => {
  const days = fc.nat(4000).map((offset) => addDays('2024-01-01', offset));
  fc.assert(
    fc.property(days, (today) => {
      for (const preset of Object.values(DATE_PRESETS)) {
        const { dateFrom, dateTo } = preset(today);
        expect(today <= dateFrom && dateFrom <= dateTo).toBe(true);
      }
      const { dateTo } = DATE_PRESETS.weekend(today);
      expect([calendarDay(dateTo).day(), daysBetween(today, dateTo) < 7]).toEqual([0, true]);
    }),
    { seed: 1 },
  );
});
