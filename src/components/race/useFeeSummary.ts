import { pricedDistances } from '@domain/fees';
import type { RaceDistance } from '@domain/schemas/race';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';

/** One fee for several distances, worded so that no fee is taken for another distance's. */
export function useFeeSummary(
  distances: readonly RaceDistance[],
  feeOf: (distance: RaceDistance, now: number) => number | null,
): string {
  const { t } = useTexts();
  const format = useFormats();
  const fees = useClock((now) => pricedDistances(distances).map((distance) => feeOf(distance, now)));
  const [first = null] = fees;
  if (fees.every((fee) => fee === first)) return format.yen(first);
  if (fees.includes(null) || fees.includes(0)) return t('race.feeVaries');
  return t('race.feeFrom', { fee: format.yen(Math.min(...fees.map(Number))) });
}
