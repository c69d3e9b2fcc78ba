import type { EventInDetail } from '@domain/schemas/details';
import { useFormats } from '@/i18n/formats';
import { useIsCramped } from '@/theme';
import { eventOffer } from '@/utils/entryOffer';
import { AppText } from '../common';
import { EventClipButton } from '../event/EventClipButton';
import { EnterBar } from './EnterBar';

export function ApplyBar({ event }: { event: EventInDetail }) {
  const format = useFormats();
  // With large text there is no room for it here, and the page has it too.
  const isCramped = useIsCramped();
  const fee = event.feeYen !== null && !isCramped && (
    <AppText variant="figure">{format.yen(event.feeYen)}</AppText>
  );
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
