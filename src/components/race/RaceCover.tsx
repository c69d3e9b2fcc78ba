import type { Race } from '@domain/schemas/race';
import type { PropsWithChildren } from 'react';
import type { CoverMotif } from '@/theme/coverColors';
import { motifsFor } from '@/utils/coverMotifs';
import { Cover, type CoverShape } from '../common';

function motifsOf({ name, tags, category, isCastleMarathon, prefectureCode, raceDate }: Race): CoverMotif[] {
  if (isCastleMarathon || category === 'castle') return ['castle'];
  if (category === 'ekiden') return ['sash'];
  const setting = { prefectureCode, date: raceDate };
  if (category === 'trail') return motifsFor({ ...setting, words: [name] }, ['mountain', 'forest']);
  return motifsFor({ ...setting, words: [name, ...tags] });
}

export function RaceCover({ race, ...cover }: PropsWithChildren<{ race: Race; shape: CoverShape }>) {
  return <Cover motifs={motifsOf(race)} seed={race.id} imageUrl={race.imageUrl} {...cover} />;
}
