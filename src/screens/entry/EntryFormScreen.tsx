import { AwaitedData, ScreenFrame } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { detailQuery } from '@/hooks/useListingDetail';
import type { ScreenProps } from '@/types/navigation';
import { raceOffer } from '@/utils/entryOffer';
import { OfferForm } from './OfferForm';

export function EntryFormScreen({ route: { params } }: ScreenProps<'EntryForm'>) {
  const query = useApiQuery(detailQuery('races', params.raceId));
  // The round follows from the distance, so the form works it out.
  if (query.data) return <OfferForm offer={raceOffer(query.data, undefined)} roundId={params.roundId} />;
  return (
    <ScreenFrame>
      <AwaitedData query={query} />
    </ScreenFrame>
  );
}
