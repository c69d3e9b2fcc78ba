import { HALF_MARATHON_KM, MARATHON_KM } from '@domain/distance';
import { groupedDigits, kmFigure, sixtieths, stopwatchTime, yenText } from '@domain/figures';
import { prefectureOf } from '@domain/prefectures';
import type { Language } from '@domain/vocabulary';
import { dateFormats } from './dateFormats';
import { TEXTS_IN, useTexts } from './index';

interface Located {
  prefectureCode: number;
  town?: string | null;
  townEn?: string | null;
}

function buildFormats(language: Language) {
  const { t } = TEXTS_IN[language];
  const isJapanese = language === 'ja';
  const unitGap = isJapanese ? '' : '\u00A0';
  const range = (from: string, to: string) => (from === to ? from : t('common.rangeOf', { from, to }));

  /** The English where there is one and the app is in English. */
  const localised = <Text extends string | null>(japanese: Text, english: string | null | undefined) =>
    !isJapanese && english ? english : japanese;

  function yen(amount: number | null): string {
    if (amount === null) return t('common.undecided');
    return amount === 0 ? t('common.free') : yenText(amount);
  }

  const km = (distanceKm: number) => `${kmFigure(distanceKm)}${unitGap}km`;

  function distance(distanceKm: number): string {
    if (distanceKm === MARATHON_KM) return t('common.distanceBand.full');
    return distanceKm === HALF_MARATHON_KM ? t('common.distanceBand.half') : km(distanceKm);
  }

  return {
    ...dateFormats(language, t),
    range,
    localised,
    name: (item: { name: string; nameEn?: string | null }) => localised(item.name, item.nameEn),
    title: (item: { title: string; titleEn?: string | null }) => localised(item.title, item.titleEn),
    prefecture: (code: number) => prefectureOf(code)[language],

    /** 富山県 富山市〜高岡市. Sheets often begin the town with its prefecture, which is then not repeated. */
    place({ prefectureCode, town, townEn }: Located): string {
      const prefecture = prefectureOf(prefectureCode);
      const rest = town?.startsWith(prefecture.ja) ? town.slice(prefecture.ja.length).trim() : town;
      if (!rest) return prefecture[language];
      if (isJapanese) return `${prefecture.ja} ${rest}`;
      return townEn === prefecture.en ? `${townEn} City` : `${townEn ?? rest}, ${prefecture.en}`;
    },

    /** 約12km; null outside a search near a place */
    away(kmAway: number | null | undefined): string | null {
      if (kmAway === null || kmAway === undefined) return null;
      return kmAway < 1
        ? t('search.near.within', { km: km(1) })
        : t('search.near.away', { km: km(Math.round(kmAway)) });
    },

    /** Parts of one line, without those that are missing. */
    joined: (...parts: (string | null | undefined | false)[]) =>
      parts.filter(Boolean).join(isJapanese ? '・' : ' · '),

    number: groupedDigits,
    /** ¥12,000; 無料 for 0; 未定 for unknown */
    yen,
    /** As `yen`, where no label says that it is the fee: 参加料未定 for unknown */
    fee: (amount: number | null) => (amount === null ? t('common.feeUndecided') : yen(amount)),
    km,
    /** フル and ハーフ for exactly those two, and otherwise as `km` */
    distance,
    metres: (metres: number) => `${groupedDigits(Math.round(metres))}${unitGap}m`,
    /** 4:30 */
    hoursMinutes: sixtieths,
    /** 3:28:05 */
    stopwatch: stopwatchTime,
    /** 6時間30分, which cannot be taken for a time of day; 未定 for unknown */
    duration(minutes: number | null): string {
      if (minutes === null) return t('common.undecided');
      const whole = Math.round(minutes);
      const hours = whole >= 60 && `${Math.floor(whole / 60)}${unitGap}${t('common.hours')}`;
      const rest = (whole % 60 > 0 || !hours) && `${whole % 60}${unitGap}${t('common.minutes')}`;
      return [hours, rest].filter(Boolean).join(unitGap);
    },
    /** 7:30/km */
    pace: (secondsPerKm: number) => `${sixtieths(secondsPerKm)}/km`,
    /** 7:00〜8:00/km, open at an unknown end; null where both are unknown */
    paceRange(fastest: number | null, slowest: number | null): string | null {
      if (fastest === null && slowest === null) return null;
      const end = (seconds: number | null) => (seconds === null ? '' : sixtieths(seconds));
      return `${range(end(fastest), end(slowest))}/km`;
    },
  };
}

export type Formats = ReturnType<typeof buildFormats>;

export const FORMATS: Record<Language, Formats> = { ja: buildFormats('ja'), en: buildFormats('en') };

export const useFormats = (): Formats => FORMATS[useTexts().language];
