import type { RunEvent } from '@domain/schemas/event';
import type { PropsWithChildren } from 'react';
import type { CoverMotif } from '@/theme/coverColors';
import { motifsFor } from '@/utils/coverMotifs';
import { Cover, type CoverShape } from '../common';

function motifsOf({
  type,
  title,
  meetingPoint,
  prefectureCode,
  startDate,
  startTime,
}: RunEvent): CoverMotif[] {
  if (type === 'seminar') return ['hall'];
  if ((startTime ?? '') >= '19:00') return ['night'];
  return motifsFor({ words: [title, meetingPoint], prefectureCode, date: startDate });
}

export function EventCover({ event, ...cover }: PropsWithChildren<{ event: RunEvent; shape: CoverShape }>) {
  return <Cover motifs={motifsOf(event)} seed={event.id} imageUrl={event.imageUrl} {...cover} />;
}
