import type { Race } from '@domain/schemas/race';
import { calendarDay } from '@domain/time';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { kmFigure } from '@/utils/figures';
import { AppText, Column, FigureStrip, IconLine, Inline } from '../common';
import { RaceCover } from './RaceCover';
import { RaceRating } from './RaceRating';
import { RaceTags } from './RaceTags';

export function RaceHero({ race }: { race: Race }) {
  const { t } = useTexts();
  const format = useFormats();
  const name = format.name(race);
  return (
    <Column gap="lg">
      <RaceCover race={race} shape="hero">
        <AppText variant="smallBold" color="onInk">
          {format.joined(
            String(calendarDay(race.raceDate).year()),
            t(`common.raceCategory.${race.category}`),
          )}
        </AppText>
        <AppText variant="title" color="onInk">
          {format.day(race.raceDate)}
        </AppText>
      </RaceCover>
      <Column gap="sm">
        <Inline gap="xs" wrap>
          <RaceTags race={race} />
        </Inline>
        <AppText role="heading" variant={name.length > 24 ? 'subtitle' : 'title'} selectable>
          {name}
        </AppText>
        {name !== race.name && <AppText color="textSecond">{race.name}</AppText>}
        <IconLine icon="location-outline">{format.place(race)}</IconLine>
        {race.ratingAvg !== null && (
          <Inline>
            <RaceRating race={race} />
          </Inline>
        )}
      </Column>
    </Column>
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
