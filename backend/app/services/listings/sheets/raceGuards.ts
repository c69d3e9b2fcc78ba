// What a race's edit is checked against in the database: other races' ids, its rounds and questions, and its entries.
import { existingIds } from '../../../db/database';
import { withRaceParts } from '../../../db/raceParts';
import { raceDistances } from '../../../db/tables/catalogue';
import type { Entered, EntryFilter } from '../entered';
import { cutsBelowHeld, entriesUnder, hasEntries } from '../planning/capacity';
import { refuse, warn, type Draft } from '../planning/draft';
import type { PlanContext } from '../sheet';
import { isAsLong } from './mergeDistances';
import { distancePart, type DistanceRow } from './raceDistances';
import { counterpart, droppedDistances, type RaceRow } from './raceStore';

const ANOTHER_RACES_ID = {
  ja: '別の大会の種目IDです。新しい種目では空欄にしてください',
  en: "This is the id of another race's distance. Leave it blank for a new one",
};

/** A copied row brings its distance's id along, which would move that distance and its entries to the copy. */
export async function checkDistanceIds(drafts: Draft<RaceRow>[], { tx }: PlanContext): Promise<void> {
  const claims = drafts.flatMap((draft) =>
    draft.record.distances
      .filter((distance) => !counterpart(distance, draft.stored) && isNamedById(distance, draft))
      .map(({ distanceId, row }) => ({ draft, row, id: distanceId })),
  );
  const taken = await existingIds(
    tx,
    raceDistances,
    claims.map(({ id }) => id),
  );
  for (const { draft, row, id } of claims) {
    if (taken.has(id)) refuse(draft, 'distanceId', ANOTHER_RACES_ID, row);
    taken.add(id);
  }
}

const isNamedById = ({ distanceId }: DistanceRow, { rows }: Draft<RaceRow>) =>
  rows.some(({ values }) => values.distanceId === distanceId);

const WINDOW_KEYS = ['entryOpensAt', 'entryClosesAt', 'enteredElsewhere'];
const ROUNDS_DECIDE = {
  ja: 'この大会には受付が登録されているため、受付の期間と方式が優先されます',
  en: 'This race has rounds, and their windows and methods count instead',
};

export async function checkRoundsAndQuestions(drafts: Draft<RaceRow>[], { tx }: PlanContext): Promise<void> {
  const windowChange = ({ changedValues }: Draft<RaceRow>) =>
    changedValues.find(({ key }) => WINDOW_KEYS.includes(key));
  const touched = drafts.filter((draft) => windowChange(draft) ?? droppedDistances(draft)[0]);
  const withParts = await withRaceParts(
    tx,
    touched.map((draft) => ({ id: draft.record.id, draft })),
  );
  for (const { draft, rounds, questions } of withParts) {
    const changed = windowChange(draft);
    if (changed && rounds.length > 0) warn(draft, changed.key, ROUNDS_DECIDE);
    for (const { distanceId, label } of droppedDistances(draft)) {
      const user = [...rounds, ...questions].find(({ distanceIds }) => distanceIds.includes(distanceId));
      if (!user) continue;
      refuse(draft, 'distanceKm', {
        ja: `「${label}」は「${user.label}」の対象種目です。先にそちらから外してください`,
        en: `"${label}" cannot be dropped while "${user.label}" is for it. Change that first`,
      });
    }
  }
}

/** It kept its id by its length while its name went to another row, so that either could be the one meant. */
function isInDoubt(before: DistanceRow, after: DistanceRow, draft: Draft<RaceRow>): boolean {
  const takesItsName = (other: DistanceRow) =>
    other.label === before.label && counterpart(other, draft.stored)?.label !== before.label;
  return (
    after.label !== before.label && !isNamedById(before, draft) && draft.record.distances.some(takesItsName)
  );
}

const lengthOf = ({ distanceKm, timeLimitMin }: DistanceRow) =>
  distanceKm === null ? `${timeLimitMin} min` : `${distanceKm} km`;

function guardDistance(
  draft: Draft<RaceRow>,
  before: DistanceRow,
  entered: (filter?: EntryFilter) => Entered,
): void {
  const { distanceId, label } = before;
  const { ever, live, held } = entered();
  const after = counterpart(before, draft.record);
  if (ever === 0) return;
  if (!after) return refuse(draft, 'distanceKm', hasEntries(label));
  if (isInDoubt(before, after, draft)) {
    refuse(draft, 'label', {
      ja: `「${label}」には申込があり、どの行に引き継ぐか判断できません。その行の種目IDに ${distanceId} と書いてください`,
      en: `"${label}" has entries, and two rows could be it. Write ${distanceId} under 種目ID (Distance ID) in the one that is`,
    });
  }
  const cut = cutsBelowHeld(before.capacity, after.capacity, held);
  if (cut) refuse(draft, 'capacity', cut, after.row);
  if (live === 0) return;

  if ((before.party.max === 1) !== (after.party.max === 1)) {
    const messages = {
      ja: '申込のある種目は、個人と組を切り替えられません。定員の数え方が変わるためです',
      en: 'A distance with entries cannot change between individuals and parties, which its capacity counts differently',
    };
    refuse(draft, 'party', messages, after.row);
  }
  for (const division of before.divisions.filter(
    ({ id }) => !after.divisions.some((kept) => kept.id === id),
  )) {
    if (entered({ divisionId: division.id }).live > 0)
      refuse(draft, 'divisionLabel', hasEntries(division.label), after.row);
  }
  const [was, is] = [lengthOf(before), lengthOf(after)];
  if (was !== is && !isAsLong(after, before)) {
    const messages = {
      ja: `申込のある「${label}」を ${was} から ${is} に変更します`,
      en: `"${label}" has entries, and will change from ${was} to ${is}`,
    };
    draft.losses.push({ kind: 'resized', part: distancePart(before), messages });
  }
}

const BINDING_KEYS = ['raceDate', 'label', 'distanceKm', 'capacity', 'party', 'divisionLabel'];

export async function checkEntries(drafts: Draft<RaceRow>[], context: PlanContext): Promise<void> {
  const entered = await entriesUnder(drafts, context, {
    kind: 'races',
    idOf: ({ id }) => id,
    bindingKeys: BINDING_KEYS,
  });
  for (const draft of drafts) {
    const { id } = draft.record;
    draft.entrantsOf = (part) => {
      const [distanceId, divisionId] = part?.id.split('\n') ?? [];
      return entered(id, { distanceId, ...(divisionId && { divisionId }) }).live;
    };
    for (const before of draft.stored?.distances ?? []) {
      guardDistance(draft, before, (filter) => entered(id, { distanceId: before.distanceId, ...filter }));
    }
  }
}
