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

/** The figures of the longest distance, which is what a race is known by. */
export function RaceFigures({ race: { distances } }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const [longest] = [...distances].sort((a, b) => b.distanceKm - a.distanceKm);
  if (!longest) return null;
  return (
    <FigureStrip
      figures={[
        {
          label: t(distances.length > 1 ? 'race.longestDistance' : 'race.km'),
          value: kmFigure(longest.distanceKm),
          unit: 'km',
          accent: true,
        },
        { label: t('race.fee'), value: format.yen(longest.feeYen) },
        { label: t('race.timeLimit'), value: format.duration(longest.timeLimitMin) },
      ]}
    />
  );
}
