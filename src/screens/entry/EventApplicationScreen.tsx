import { AwaitedData, ScreenFrame } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { detailQuery } from '@/hooks/useListingDetail';
import type { ScreenProps } from '@/types/navigation';
import { eventOffer } from '@/utils/entryOffer';
import { OfferForm } from './OfferForm';

export function EventApplicationScreen({ route }: ScreenProps<'EventApplication'>) {
  const query = useApiQuery(detailQuery('events', route.params.eventId));
  if (query.data) return <OfferForm offer={eventOffer(query.data)} />;
  return (
    <ScreenFrame>
      <AwaitedData query={query} />
    </ScreenFrame>
  );
}
