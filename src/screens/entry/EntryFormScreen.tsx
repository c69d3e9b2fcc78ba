import { AwaitedData, ScreenFrame } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClock } from '@/hooks/useClock';
import { detailQuery } from '@/hooks/useListingDetail';
import type { ScreenProps } from '@/types/navigation';
import { raceOffer } from '@/utils/entryOffer';
import { leadingRoundOf } from '@/utils/raceRounds';
import { OfferForm } from './OfferForm';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>) {
  const query = useApiQuery(detailQuery('races', route.params.raceId));
  const round = useClock((now) => query.data && leadingRoundOf(query.data, now));
  if (query.data) return <OfferForm offer={raceOffer(query.data, round)} />;
  return (
    <ScreenFrame>
      <AwaitedData query={query} />
    </ScreenFrame>
  );
}
