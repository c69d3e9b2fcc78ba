import { applicationsCloseAt, eventStatus } from '@domain/entryWindow';
import type { RunEvent } from '@domain/schemas/event';
import { useClock } from '@/hooks/useClock';
import { useLiveEntry } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { SampleTag, StatusTag } from '../common';
import { EntryStatusTag } from '../entry/EntryTags';

/** From the instants and the server's clock, never from `event.status`, which ages in the cache. */
export const useEventStatus = (event: RunEvent) =>
  useClock((now) => eventStatus(event, now), [applicationsCloseAt(event)]);

/** For a list, which has no action bar to say so. */
export function AppliedTag({ event }: { event: RunEvent }) {
  const entry = useLiveEntry({ eventId: event.id });
  return entry && <EntryStatusTag entry={entry} />;
}

/** What stands in the way of applying, then the type and the level. Put it in a wrapping `Inline`. */
export function EventTags({ event }: { event: RunEvent }) {
  const { t } = useTexts();
  const isClosed = useEventStatus(event) === 'closed';
  return (
    <>
      {event.disruption && <StatusTag tone="error" label={t(`common.disruption.${event.disruption}`)} />}
      {!event.disruption && isClosed && <StatusTag label={t('common.windowStatus.closed')} />}
      {!event.disruption && !isClosed && event.enteredElsewhere && <StatusTag label={t('event.elsewhere')} />}
      {event.placesLeft === 0 && <StatusTag tone="error" label={t('common.full')} />}
      <StatusTag tone="info" label={t(`common.eventType.${event.type}`)} />
      {event.level && <StatusTag label={t(`common.eventLevel.${event.level}`)} />}
      {event.isSample && <SampleTag />}
    </>
  );
}
