import { kmFigure, sixtieths, typedSixtieths } from '@domain/figures';
import * as vocabulary from '@domain/vocabulary';
import fc from 'fast-check';
import { FORMATS } from '@/i18n/formats';
import { translator } from '@/i18n';

const { ja, en } = FORMATS;
const tokyo = (wallClock: string) => Date.parse(`${wallClock}+09:00`);

describe('dates, on a device in Los Angeles', () => {
  const now = tokyo('2026-05-01T00:30');

  it('runs in a zone where it is still the day before', () => {
    expect(new Date(now).getDate()).toBe(30);
  });

  it('gives a date its weekday', () => {
    expect(ja.date('2026-11-01')).toBe('2026年11月1日(日)');
    expect(en.date('2026-11-01')).toBe('Sun, Nov 1, 2026');
    expect(ja.yearMonth('2026-11')).toBe('2026年11月');
  });

  it("words a deadline by Tokyo's day, always with its time", () => {
    expect(ja.closes(tokyo('2026-05-01T17:00'), now)).toBe('本日 17:00 締切');
    expect(ja.opens(tokyo('2026-05-02T20:00'), now)).toBe('明日 20:00 受付開始');
    expect(ja.closes(tokyo('2026-07-16T23:59:59.999'), now)).toBe('7月16日(木) 23:59 締切');
    expect(ja.closes(tokyo('2027-01-05T12:00'), now)).toBe('2027年1月5日(火) 12:00 締切');
    expect(en.closes(tokyo('2026-05-01T17:00'), now)).toBe('Closes today 17:00');
  });

  it("keeps a Tokyo time that the device's daylight saving skips", () => {
    expect(ja.dateTime(tokyo('2026-03-08T02:30'))).toBe('2026年3月8日(日) 02:30');
  });

  it('counts down in days, then hours, then minutes', () => {
    expect(ja.timeLeft(tokyo('2026-05-03T23:59'), now)).toBe('あと2日');
    expect(ja.timeLeft(tokyo('2026-05-01T03:29'), now)).toBe('あと2時間');
    expect(ja.timeUntil(tokyo('2026-05-01T00:45'), now)).toBe('あと15分');
    expect(en.timeLeft(tokyo('2026-05-02T12:00'), now)).toBe('1 day left');
    expect(en.timeUntil(tokyo('2026-05-04T12:00'), now)).toBe('In 3 days');
  });
});

describe('figures', () => {
  it('tells a free fee from an unknown one', () => {
    expect([12000, 0, null].map(ja.yen)).toEqual(['¥12,000', '無料', '未定']);
    expect([1500, 0, null].map(en.fee)).toEqual(['¥1,500', 'Free', 'Fee TBA']);
  });

  it('keeps every stored distance exactly', () => {
    expect([21.0975, 163].map(ja.km)).toEqual(['21.0975km', '163km']);
    const stored = fc.integer({ min: 1, max: 9_999_999 }).map((value) => value / 10_000);
    fc.assert(
      fc.property(stored, (km) => Number(kmFigure(km)) === km),
      { seed: 1 },
    );
  });

  it('writes times and paces', () => {
    expect([390, 420, 45, null].map(ja.duration)).toEqual(['6時間30分', '7時間', '45分', '未定']);
    expect([12_485, 2890].map(ja.stopwatch)).toEqual(['3:28:05', '48:10']);
    expect(ja.hoursMinutes(-5)).toBe('-0:05');
    expect(ja.pace(479.7)).toBe('8:00/km');
    expect(ja.paceRange(420, 480)).toBe('7:00〜8:00/km');
    expect(ja.paceRange(null, null)).toBeNull();
  });

  it('reads back the times that it writes', () => {
    fc.assert(
      fc.property(fc.nat(100_000), (minutes) => typedSixtieths(sixtieths(minutes).split(':')) === minutes),
      { seed: 1 },
    );
  });

  it.each([
    [['４', '３０'], 270],
    [['', '45'], 45],
    [['4', '75'], null],
    [['4.5', ''], null],
    [['', ' '], null],
  ])('reads the typed time %j as %j', (parts, minutes) => {
    expect(typedSixtieths(parts)).toBe(minutes);
  });
});

describe('names', () => {
  it('does not repeat the prefecture in a place', () => {
    expect(ja.place({ prefectureCode: 1, town: '北海道網走市' })).toBe('北海道 網走市');
    expect(ja.place({ prefectureCode: 16, town: '富山市〜高岡市' })).toBe('富山県 富山市〜高岡市');
    expect(en.place({ prefectureCode: 22, town: null })).toBe('Shizuoka');
  });

  it('uses the English name only in English, and only where there is one', () => {
    const race = { name: '富山マラソン', nameEn: 'Toyama Marathon' };
    expect([ja.name(race), en.name(race), en.name({ ...race, nameEn: null })]).toEqual([
      '富山マラソン',
      'Toyama Marathon',
      '富山マラソン',
    ]);
  });

  it('labels every closed list that runners see', () => {
    const groupsIn = (texts: object): string[][] => [
      Object.keys(texts),
      ...Object.values(texts).flatMap((part) => (typeof part === 'object' ? groupsIn(part) : [])),
    ];
    const groups = groupsIn(translator.getResourceBundle('ja', 'translation'));
    const { ARTICLE_KINDS, ...seen } = vocabulary;
    for (const list of Object.values(seen)) expect(groups).toContainEqual(expect.arrayContaining([...list]));
  });
});
