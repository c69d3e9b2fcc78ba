import { groupedBy } from '@domain/lists';
import { servesDistance } from '@domain/rounds';
import { withoutSpaces } from '../cells/cellType';
import type { Entered, EntryFilter } from '../entered';
import { MAX_PARTS_A_RACE } from '../limits';
import { cutsBelowHeld, entriesUnder } from '../planning/capacity';
import { refuse, type Draft } from '../planning/draft';
import type { PlanContext } from '../sheet';
import { afterRaceDay, CLOSES_BEFORE_IT_OPENS, closingFields, lastRaceDay } from './entryWindow';
import { placeInRace, racesById, type RaceWithParts } from './racePart';
import { roundRows, type RoundRow } from './roundStore';

const FOR_LOTTERIES = {
  ja: '方式が抽選の受付にだけ入れます',
  en: 'Only a round whose method is lottery has this',
};

export function checkRound(draft: Draft<RoundRow>): void {
  const { method, opensAt, resultAt, losersRound, raceId } = draft.record;
  const { closesAt, closesWhenFull } = closingFields(draft.record.closesAt);
  if (draft.stored && draft.stored.raceId !== raceId) {
    refuse(draft, 'id', {
      ja: '別の大会の受付IDです。新しい受付では空欄にしてください',
      en: "This is the id of another race's round. Leave it blank for a new one",
    });
  }
  if (opensAt && closesAt && opensAt > closesAt) refuse(draft, 'closesAt', CLOSES_BEFORE_IT_OPENS);
  if (method === 'first_come' && resultAt) refuse(draft, 'resultAt', FOR_LOTTERIES);
  if (method !== 'lottery' && losersRound) refuse(draft, 'losersRound', FOR_LOTTERIES);
  if (method === 'lottery' && closesWhenFull) {
    refuse(draft, 'closesAt', {
      ja: '抽選には締切の日時が必要です',
      en: 'A lottery never fills, so it needs a closing date',
    });
  }
  if (resultAt && resultAt < (closesAt ?? opensAt ?? resultAt)) {
    refuse(draft, 'resultAt', { ja: '受付終了より前になっています', en: 'The draw is before entry closes' });
  }
}

function guardEntries(
  draft: Draft<RoundRow>,
  race: RaceWithParts,
  entered: (filter?: EntryFilter) => Entered,
): void {
  const { stored, record } = draft;
  draft.entrantsOf = () => entered().live;
  if (!stored || entered().ever === 0) return;
  if (stored.method !== record.method && entered().live > 0) {
    refuse(draft, 'method', {
      ja: '申込のある受付の方式は変えられません',
      en: 'A round that has entries keeps its method',
    });
  }
  for (const { id: distanceId, label } of race.distances) {
    const { live, held } = entered({ distanceId });
    const cut = cutsBelowHeld(stored.quota, record.quota, held);
    if (cut) return refuse(draft, 'quota', cut);
    if (live > 0 && !servesDistance(record, distanceId)) {
      refuse(draft, 'distanceNames', {
        ja: `この受付で「${label}」に申込があるため、対象から外せません`,
        en: `"${label}" has entries in this round, and must stay in it`,
      });
    }
  }
}

const isCalled = (name: string) => (round: RoundRow) => withoutSpaces(round.label) === withoutSpaces(name);

/** Whether a lottery's losers can go on: to another lottery that is drawn later, and never in a circle. */
function passesOnSoundly(round: RoundRow, rounds: RoundRow[], passed: RoundRow[] = []): boolean {
  if (round.losersRoundId === null) return true;
  const next = rounds.find(({ id }) => id === round.losersRoundId);
  if (next?.method !== 'lottery' || passed.includes(next)) return false;
  const isDrawnLater = !round.resultAt || !next.resultAt || round.resultAt < next.resultAt;
  return isDrawnLater && passesOnSoundly(next, rounds, [...passed, round]);
}

function checkAmongRounds(drafts: Draft<RoundRow>[], rounds: RoundRow[]): void {
  for (const { record, stored } of drafts) {
    const name = record.losersRound;
    if (stored && name === stored.losersRound) continue;
    record.losersRoundId = name && (rounds.find(isCalled(name))?.id ?? name);
  }
  for (const draft of drafts) {
    const { record } = draft;
    if (rounds.find(isCalled(record.label)) !== record) {
      refuse(draft, 'label', {
        ja: 'この大会には同じ名前の受付があります',
        en: 'The race has another round of this name',
      });
    }
    const linked = rounds.filter((round) => round === record || round.losersRoundId === record.id);
    if (linked.every((round) => passesOnSoundly(round, rounds))) continue;
    refuse(draft, record.losersRound ? 'losersRound' : 'method', {
      ja: '落選時の受付は、同じ大会の、あとで抽選する受付の名前にしてください',
      en: 'Losers pass on only to another lottery of the same race that is drawn later. Give its name',
    });
  }
}

const BINDING_KEYS = ['method', 'quota', 'distanceNames'];

export async function checkRounds(drafts: Draft<RoundRow>[], context: PlanContext): Promise<void> {
  const byRace = groupedBy(drafts, ({ record }) => record.raceId);
  const entered = await entriesUnder(drafts, context, {
    kind: 'races',
    idOf: ({ raceId }) => raceId,
    bindingKeys: BINDING_KEYS,
  });
  for (const race of (await racesById(context.tx, [...byRace.keys()])).values()) {
    const ofRace = byRace.get(race.id) ?? [];
    const rounds = roundRows(race).filter(({ id }) => !ofRace.some(({ record }) => record.id === id));
    const lastDay = lastRaceDay(
      race.raceDate,
      race.distances.map(({ date }) => date),
    );
    const placed: { position: number }[] = [...race.rounds];
    for (const draft of ofRace) {
      const { record } = draft;
      if (rounds.length >= MAX_PARTS_A_RACE) {
        refuse(draft, 'label', {
          ja: `受付は1大会につき${MAX_PARTS_A_RACE}までです`,
          en: `A race has at most ${MAX_PARTS_A_RACE} rounds`,
        });
        continue;
      }
      placeInRace(draft, race, placed);
      const { opensAt, resultAt } = record;
      for (const problem of afterRaceDay(
        { opensAt, closesAt: closingFields(record.closesAt).closesAt, resultAt },
        lastDay,
      )) {
        refuse(draft, ...problem);
      }
      guardEntries(draft, race, (filter) => entered(race.id, { roundId: record.id, ...filter }));
      placed.push(record);
      const kept = draft.faults.length === 0 ? record : draft.stored;
      if (kept) rounds.push(kept);
    }
    checkAmongRounds(
      ofRace.filter(({ faults }) => faults.length === 0),
      rounds,
    );
  }
}
