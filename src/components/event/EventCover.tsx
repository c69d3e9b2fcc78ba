import type { RunEvent } from '@domain/schemas/event';
import type { PropsWithChildren } from 'react';
import { Cover, type CoverShape } from '../common';

const TYPE_MOTIFS = { practice: 'track', seminar: 'hall', other: 'hills' } as const;

export function EventCover({ event, ...cover }: PropsWithChildren<{ event: RunEvent; shape: CoverShape }>) {
  return <Cover motif={TYPE_MOTIFS[event.type]} seed={event.id} imageUrl={event.imageUrl} {...cover} />;
}
