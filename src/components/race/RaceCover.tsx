import type { Race } from '@domain/schemas/race';
import type { RaceCategory } from '@domain/vocabulary';
import type { PropsWithChildren } from 'react';
import { Cover, type CoverShape } from '../common';
import type { Motif } from '../common/cover/scenery';

const CATEGORY_MOTIFS: Record<RaceCategory, Motif> = {
  road: 'road',
  trail: 'trail',
  ekiden: 'sash',
  castle: 'castle',
  other: 'track',
};

export function RaceCover({ race, ...cover }: PropsWithChildren<{ race: Race; shape: CoverShape }>) {
  const motif = race.isCastleMarathon ? 'castle' : CATEGORY_MOTIFS[race.category];
  return <Cover motif={motif} seed={race.id} imageUrl={race.imageUrl} {...cover} />;
}
