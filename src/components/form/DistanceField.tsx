import { roundBarrier } from '@domain/entryBarrier';
import { adultFee, unitFee } from '@domain/fees';
import { takesParty } from '@domain/form/rules';
import { placesLeftIn } from '@domain/rounds';
import type { RaceDistance } from '@domain/schemas/race';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { isJustKm } from '@/utils/entryOffer';
import { comingRounds, distanceRound, offeredDistances } from '@/utils/form/choices';
import { setDistance } from '@/utils/form/edits';
import { entryPrefix } from '@/utils/form/problems';
import type { ShownEntry } from '@/utils/form/shownForm';
import { AppText, Column, FieldFrame, RadioOption } from '../common';
import { FieldAnchor } from './FormFrame';

export interface EntrySectionProps extends FormSectionProps {
  entry: ShownEntry;
}

function DistanceOption({
  form,
  entry,
  distance,
}: Omit<EntrySectionProps, 'errors'> & { distance: RaceDistance }) {
  const { t } = useTexts();
  const format = useFormats();
  const { race, changed, now } = form.setting;
  if (!race) return null;

  const round = distanceRound(race, distance, {
    ...form.setting,
    roundId: form.setting.roundId ?? entry.drafted.roundId,
  });
  const isOwnRound = !!changed && round?.id === changed.roundId;
  const barrier =
    !isOwnRound &&
    comingRounds(race, distance, now).length === 0 &&
    round &&
    roundBarrier(race, round, distance, now);
  const { distanceKm, partyMin, partyMax, date, divisions } = distance;
  const placesLeft = placesLeftIn(round, distance);
  const fee = adultFee(distance, round);
  const hasDearer = divisions.some(
    (division) => (unitFee(distance, round, division) ?? 0) > (fee ?? Infinity),
  );
  const price = hasDearer ? t('form.feeFrom', { fee: format.fee(fee) }) : format.fee(fee);
  const countsPlaces =
    round?.method !== 'lottery' && placesLeft !== null && !barrier && distance.id !== changed?.distanceId;
  const placesText = (count: number) =>
    takesParty(distance)
      ? t('form.partiesLeft', { left: format.number(count) })
      : t('common.placesLeft', { count });

  return (
    <RadioOption
      label={distance.label}
      detail={format.joined(
        distanceKm === null
          ? format.duration(distance.timeLimitMin)
          : !isJustKm(distance) && format.km(distanceKm),
        date && date !== race.raceDate && format.day(date),
        takesParty(distance) &&
          t(`form.party.${distance.feeUnit}`, { heads: format.range(String(partyMin), String(partyMax)) }),
        round?.method === 'lottery' && t('form.method.lottery'),
        countsPlaces && (placesLeft ? placesText(placesLeft) : t('entry.fullNow')),
        (barrier === 'closed' || barrier === 'entered_elsewhere' || barrier === 'unannounced') &&
          t(`entry.barrier.${barrier}`),
      )}
      trailing={<AppText variant="bodyBold">{price}</AppText>}
      checked={distance.id === entry.distance?.id}
      disabled={(!!barrier || fee === null) && distance.id !== entry.distance?.id}
      onPress={() => form.edit(setDistance(entry, distance.id, form.setting.known))}
    />
  );
}

export function DistanceField({ form, entry, errors }: EntrySectionProps) {
  const { t } = useTexts();
  const path = `${entryPrefix(entry)}distanceId`;
  const { race } = form.setting;
  const distances = race ? offeredDistances(race, form.setting) : [];
  return (
    <FieldAnchor path={path}>
      <FieldFrame label={t('race.distance')} error={errors[path]}>
        <Column gap="sm" role="radiogroup" aria-label={t('race.distance')}>
          {distances.map((distance) => (
            <DistanceOption key={distance.id} form={form} entry={entry} distance={distance} />
          ))}
        </Column>
      </FieldFrame>
    </FieldAnchor>
  );
}
