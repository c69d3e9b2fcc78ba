import type { RunEvent } from '@domain/schemas/event';
import { TitledSection } from '../common';
import { ClippableEventRow } from '../event/ClippableEventRow';

export function RelatedEvents({ title, events }: { title: string; events: readonly RunEvent[] }) {
  if (events.length === 0) return null;
  return (
    <TitledSection title={title} icon="people" tone="info">
      {events.map((event) => (
        <ClippableEventRow key={event.id} event={event} />
      ))}
    </TitledSection>
  );
}
