import type { EventInDetail } from '@domain/schemas/details';
import { useFormats } from '@/i18n/formats';
import { eventOffer } from '@/utils/entryOffer';
import { AppText } from '../common';
import { EventClipButton } from '../event/EventClipButton';
import { EnterBar } from './EnterBar';

export function ApplyBar({ event }: { event: EventInDetail }) {
  const format = useFormats();
  const fee = event.feeYen !== null && <AppText variant="figure">{format.yen(event.feeYen)}</AppText>;
  return (
    <EnterBar
      offer={eventOffer(event)}
      leading={
        <>
          <EventClipButton event={event} filled size="large" />
          {fee}
        </>
      }
    />
  );
}
