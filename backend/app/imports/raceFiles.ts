// Files that belong to one race, and are read against its entries.
import { Refusal } from '../core/refusal';
import type { ImportOptions } from '../services/listings/options';
import type { UploadedSheet } from '../services/listings/sheet';
import { readRace } from '../services/office/races';
import { winnerSheet } from '../services/office/winnerSheet';
import { bibSheet } from '../services/raceDay/bibSheet';
import { resultsByBib } from '../services/raceDay/resultsByBib';
import type { Site } from '../services/site';
import { FileFault } from './faults';

export const RACE_FILE_KINDS = ['results', 'bibs', 'winners'] as const;
export type RaceFileKind = (typeof RACE_FILE_KINDS)[number];

const needsRace = (raceId?: string) =>
  new FileFault(
    raceId
      ? { ja: `ID「${raceId}」の大会はありません`, en: `No race has the id "${raceId}"` }
      : { ja: 'どの大会のものかを指定してください（--race）', en: 'Say which race it is for (--race)' },
  );

const needsLottery = () =>
  new FileFault({
    ja: 'この大会の抽選の受付IDを指定してください（--round）',
    en: "Give the id of one of the race's lotteries (--round)",
  });

export async function sheetOfRace(
  { db, clock }: Site,
  kind: RaceFileKind,
  { raceId, roundId }: ImportOptions,
): Promise<UploadedSheet> {
  const race = await readRace(db, raceId ?? '').catch((error: unknown) => {
    throw error instanceof Refusal ? needsRace(raceId) : error;
  });
  if (kind !== 'winners') return (kind === 'bibs' ? bibSheet : resultsByBib)(race, clock);
  const round = race.rounds.find(({ id, method }) => id === roundId && method === 'lottery');
  if (!round) throw needsLottery();
  return winnerSheet(race.id, round.id, clock);
}
