import type { ComponentProps } from 'react';
import { openScreen } from '@/services/navigation';
import { EventClipButton } from './EventClipButton';
import { EventRow } from './EventRow';

export function ClippableEventRow(props: Pick<ComponentProps<typeof EventRow>, 'event' | 'tag'>) {
  const { event } = props;
  return (
    <EventRow
      {...props}
      dated
      onPress={() => openScreen('Event', { id: event.id })}
      trailing={<EventClipButton key={event.id} event={event} />}
    />
  );
}
