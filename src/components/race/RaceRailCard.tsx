import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, IconLine, RailCard, type ListingCardProps } from '../common';
import { RaceCover } from './RaceCover';
import { RaceTags } from './RaceTags';
import { useRaceDeadline, type ShownRace } from './useRaceStatus';

/** More would not fit on one line. */
const DISTANCES_NAMED = 2;

/** Leads with the time left until entry opens or closes, and otherwise with the race's day. */
export function RaceRailCard({ race, section, ...card }: ListingCardProps & ShownRace) {
  const { t } = useTexts();
  const format = useFormats();
  const deadline = useRaceDeadline(race, section);
  const raceDay = useClock((now) => format.nearDate(race.raceDate, now));
  const kms = [...new Set(race.distances.flatMap(({ distanceKm }) => distanceKm ?? []))].sort(
    (a, b) => b - a,
  );
  const named = kms.length > DISTANCES_NAMED ? kms.slice(0, 1) : kms;
  const distances = format.joined(
    ...named.map(format.distance),
    kms.length === 0 && race.distances[0]?.label,
    named.length < kms.length && t('common.moreDistances', { count: kms.length - named.length }),
  );
  const cover = (
    <RaceCover race={race} shape="card">
      <AppText variant="figure" color="onInk">
        {deadline?.countdown ?? format.day(race.raceDate)}
      </AppText>
    </RaceCover>
  );
  return (
    <RailCard
      {...card}
      cover={cover}
      lead={deadline?.text}
      title={format.name(race)}
      tags={<RaceTags race={race} section={section} />}
    >
      {!!deadline?.roundName && <IconLine icon="ticket-outline">{deadline.roundName}</IconLine>}
      <IconLine icon="calendar-clear-outline">{raceDay}</IconLine>
      {!!distances && <IconLine icon="flag-outline">{distances}</IconLine>}
      <IconLine icon="location-outline">{format.place(race)}</IconLine>
    </RailCard>
  );
}
