import type { Race } from '@domain/schemas/race';
import { calendarDay } from '@domain/time';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { kmFigure } from '@/utils/figures';
import { AppText, FigureStrip, Inline } from '../common';
import { DetailHead } from '../detail/DetailHead';
import { RaceCover } from './RaceCover';
import { RaceRating } from './RaceRating';
import { RaceTags } from './RaceTags';

export function RaceHero({ race }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const cover = (
    <RaceCover race={race} shape="hero">
      <AppText variant="smallBold" color="onInk">
        {format.joined(String(calendarDay(race.raceDate).year()), t(`common.raceCategory.${race.category}`))}
      </AppText>
      <AppText variant="title" color="onInk">
        {format.day(race.raceDate)}
      </AppText>
    </RaceCover>
  );
  return (
    <DetailHead
      cover={cover}
      tags={<RaceTags race={race} />}
      name={format.name(race)}
      japaneseName={race.name}
      place={format.place(race)}
    >
      {race.ratingAvg !== null && (
        <Inline>
          <RaceRating race={race} />
        </Inline>
      )}
    </DetailHead>
  );
}

/** A lone distance's own figures. Several are summed up, so that no fee is taken for another distance's. */
export function RaceFigures({ race: { distances } }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const [longest] = [...distances].sort((a, b) => (b.distanceKm ?? 0) - (a.distanceKm ?? 0));
  if (!longest) return null;

  const fees = distances.flatMap(({ feeYen }) => feeYen ?? []);
  function feeSummary(sameFee: number | null): string {
    if (distances.every(({ feeYen }) => feeYen === sameFee)) return format.yen(sameFee);
    if (fees.length < distances.length || fees.includes(0)) return t('race.feeVaries');
    return t('race.feeFrom', { fee: format.yen(Math.min(...fees)) });
  }

  const isLone = distances.length === 1;
  return (
    <FigureStrip
      figures={[
        {
          label: t(isLone ? 'common.fact.distance' : 'race.longestDistance'),
          value: kmFigure(longest.distanceKm ?? 0),
          unit: 'km',
          accent: true,
        },
        isLone
          ? { label: t('race.timeLimit'), value: format.duration(longest.timeLimitMin) }
          : { label: t('race.distanceCount'), value: String(distances.length) },
        { label: t('common.fact.fee'), value: feeSummary(longest.feeYen) },
      ]}
    />
  );
}
