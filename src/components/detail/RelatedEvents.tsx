import type { RunEvent } from '@domain/schemas/event';
import { openScreen } from '@/services/navigation';
import { TitledSection } from '../common';
import { EventRow } from '../event/EventRow';

export function RelatedEvents({ title, events }: { title: string; events: readonly RunEvent[] }) {
  if (events.length === 0) return null;
  return (
    <TitledSection title={title} icon="people" tone="info">
      {events.map((event) => (
        <EventRow key={event.id} dated event={event} onPress={() => openScreen('Event', { id: event.id })} />
      ))}
    </TitledSection>
  );
}
