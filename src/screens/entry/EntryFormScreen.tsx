import { AwaitedData, ScreenFrame } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { detailQuery } from '@/hooks/useListingDetail';
import type { ScreenProps } from '@/types/navigation';
import { raceOffer } from '@/utils/entryOffer';
import { OfferForm } from './OfferForm';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>) {
  const query = useApiQuery(detailQuery('races', route.params.raceId));
  if (query.data) return <OfferForm offer={raceOffer(query.data)} />;
  return (
    <ScreenFrame>
      <AwaitedData query={query} />
    </ScreenFrame>
  );
}
