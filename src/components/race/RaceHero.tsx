import { currentFee } from '@domain/fees';
import { kmFigure } from '@domain/figures';
import type { Race } from '@domain/schemas/race';
import { calendarDay } from '@domain/time';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, FigureStrip, Inline, type StripFigure } from '../common';
import { DetailHead } from '../detail/DetailHead';
import { RaceCover } from './RaceCover';
import { RaceRating } from './RaceRating';
import { RaceTags } from './RaceTags';
import { useFeeSummary } from './useFeeSummary';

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

/** The longest distance with its time limit, and the fees of all. */
export function RaceFigures({ race }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const { distances } = race;
  const fee = useFeeSummary(distances, (distance, now) => currentFee(race, distance, now));
  const [longest] = [...distances].sort((a, b) => (b.distanceKm ?? 0) - (a.distanceKm ?? 0));
  if (!longest) return null;

  const isLone = distances.length === 1;
  const limit = format.duration(longest.timeLimitMin);
  const figures: (StripFigure | false)[] = [
    longest.distanceKm === null
      ? { label: t('race.duration'), value: limit, accent: true }
      : {
          label: t(isLone ? 'common.fact.distance' : 'race.longestDistance'),
          value: kmFigure(longest.distanceKm),
          unit: 'km',
          accent: true,
        },
    longest.distanceKm !== null && { label: t('race.timeLimit'), value: limit },
    { label: t('common.fact.fee'), value: fee },
  ];
  return <FigureStrip figures={figures.filter((figure) => figure !== false)} />;
}
