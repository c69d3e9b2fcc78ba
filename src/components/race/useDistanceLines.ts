import { currentFee, pricedDistances } from '@domain/fees';
import type { Race, RaceDistance } from '@domain/schemas/race';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';

/**
 * A race's distances as a row lists them, children's runs last. A length alone names a distance, unless another has
 * the same or its fee would mislead.
 */
export function useDistanceLines(race: Race) {
  const { t } = useTexts();
  const format = useFormats();
  const forAdults = pricedDistances(race.distances);
  const distances = [...new Set([...forAdults, ...race.distances])];
  const fees = useClock((now) => distances.map((distance) => currentFee(race, distance, now)));

  function nameOf(distance: RaceDistance): string {
    const { label, distanceKm } = distance;
    if (distanceKm === null) return label;
    const length = format.distance(distanceKm);
    const isRepeated = distances.some((other) => other !== distance && other.distanceKm === distanceKm);
    if (!isRepeated && forAdults.includes(distance) && distance.partyMax === 1) return length;
    return /\d\s*k|フル|ハーフ/i.test(label.normalize('NFKC')) ? label : `${length} ${label}`;
  }

  return distances.map((distance, index) => {
    const feeYen = fees[index] ?? null;
    const fee = format.fee(feeYen);
    return {
      distance,
      name: nameOf(distance),
      feeYen,
      fee: feeYen && distance.feeUnit === 'party' ? t('race.party.fee', { fee }) : fee,
    };
  });
}

export type DistanceLineParts = ReturnType<typeof useDistanceLines>[number];
