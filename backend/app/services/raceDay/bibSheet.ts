// The timing company's own numbers, usually sent back in the entrants' export.
import { groupedBy } from '@domain/lists';
import { readReference } from '@domain/money/references';
import { bookIdOf } from '@domain/entries/entryRecord';
import { folded } from '@domain/form/typing';
import { bibKey } from '@domain/raceDay/bibNumbers';
import { startBlockOf } from '@domain/raceDay/startBlocks';
import type { Clock } from '../../core/clock';
import type { StoredRace } from '../../db/raceParts';
import { lockBooks } from '../entries/readBooks';
import { line } from '../listings/cells/text';
import { column, listColumns } from '../listings/column';
import { sameAsRow } from '../listings/planning/draft';
import type { ParsedRow, PlannedChange, RowFault, UploadedSheet } from '../listings/sheet';
import { bibColumn, blockColumn, NAME_ALIASES } from './bibColumn';
import { changeBibs, type BibChange } from './bibs';
import { paidRunners, type Runner } from './runners';

const columns = listColumns({
  bibNumber: bibColumn,
  startBlock: blockColumn,
  participantId: column('参加者ID', 'Participant ID', line()),
  reference: column('支払番号', 'Payment reference', line(), { aliases: ['reference'] }),
  email: column('会員メール', 'Email', line(), { aliases: ['メールアドレス', 'メール', 'member email'] }),
  name: column('氏名', 'Name', line(), { aliases: NAME_ALIASES }),
});

/** The columns that can name a runner, the surest first, with how a runner and a cell are compared. */
const NAMINGS: [key: string, ofRunner: (runner: Runner) => string, ofCell: (text: string) => string][] = [
  ['participantId', ({ participant }) => participant.id, (text) => text],
  ['reference', ({ entry }) => entry.paymentReference, readReference],
  ['email', ({ memberEmail }) => memberEmail ?? '', (text) => text.toLowerCase()],
  ['name', ({ name }) => folded(name ?? ''), folded],
];

const NAMES_NOBODY = {
  ja: '誰のゼッケンか分かりません。参加者ID、支払番号、会員メール、氏名のいずれかの列が必要です',
  en: 'This does not say whose bib it is. Give a Participant ID, a Payment reference, an Email or a Name',
};
const NAMES_SEVERAL = {
  ja: '該当する参加者が複数います。申込者の書き出しにある参加者IDの列を付けてください',
  en: "Several runners fit. Add the Participant ID column of the entrants' export",
};
const UNMATCHED = { ja: '入金済みの参加者に該当者がいません', en: 'No paid runner fits this row' };
const takenBy = ({ name, entry }: Runner) => ({
  ja: `このゼッケンは ${name ?? ''}（${entry.paymentReference}）が使っています`,
  en: `${name ?? ''} (${entry.paymentReference}) has this bib`,
});

/** The surest column finds the runners, and the others tell them apart where they are several. */
function runnerFinder(runners: Runner[]) {
  const indexes = new Map(NAMINGS.map(([key, ofRunner]) => [key, groupedBy(runners, ofRunner)]));
  return ({ values }: ParsedRow): Runner[] | undefined => {
    const [first, ...others] = NAMINGS.filter(([key]) => values[key]).map(
      ([key, , ofCell]) => indexes.get(key)?.get(ofCell(String(values[key]))) ?? [],
    );
    return first && others.reduce((found, also) => (found.length > 1 ? narrowed(found, also) : found), first);
  };
}

function narrowed(found: Runner[], also: Runner[]): Runner[] {
  const both = found.filter((runner) => also.includes(runner));
  return both.length > 0 ? both : found;
}

/** Takes out each row whose bib another runner would still have, and then those that counted on its old bib being free. */
function refuseClashes(rowOf: Map<Runner, ParsedRow>, runners: Runner[], faults: RowFault[]): void {
  for (let size = Infinity; rowOf.size < size;) {
    size = rowOf.size;
    const holders = new Map(
      runners
        .filter((runner) => !rowOf.has(runner))
        .map((runner) => [bibKey(runner.participant.bibNumber ?? ''), runner]),
    );
    for (const [runner, row] of rowOf) {
      const bib = bibKey(String(row.values.bibNumber));
      const holder = holders.get(bib);
      if (!holder) holders.set(bib, runner);
      else {
        const earlier = rowOf.get(holder);
        faults.push({
          row: row.number,
          key: 'bibNumber',
          messages: earlier ? sameAsRow(earlier.number) : takenBy(holder),
        });
        rowOf.delete(runner);
      }
    }
  }
}

function planChange(race: StoredRace, { participant, entry, name }: Runner, row: ParsedRow) {
  const blocks = race.distances.find(({ id }) => id === entry.distanceId)?.startBlocks ?? [];
  const before = { bibNumber: participant.bibNumber, startBlock: startBlockOf(participant, blocks) };
  const values = (['bibNumber', 'startBlock'] as const)
    .map((key) => ({ key, part: null, before: before[key] ?? '', after: String(row.values[key] ?? '') }))
    .filter(({ before, after }) => after && after !== before);
  const change: PlannedChange = {
    row: row.number,
    id: participant.id,
    name: name ?? entry.paymentReference,
    action: values.length > 0 ? 'update' : 'none',
    changedKeys: values.map(({ key }) => key),
    values,
  };
  return { change, bib: Object.fromEntries(values.map(({ key, after }) => [key, after])) as BibChange };
}

export const bibSheet = (race: StoredRace, clock: Clock): UploadedSheet => ({
  columns,
  async plan(rows, { tx }) {
    const [storage, bookId] = [{ db: tx, clock }, bookIdOf({ raceId: race.id })];
    await lockBooks(tx, [bookId]);
    const runners = await paidRunners(storage, bookId);
    const find = runnerFinder(runners);
    const rowOf = new Map<Runner, ParsedRow>();
    const [faults, warnings] = [rows.flatMap((row) => row.faults), [] as RowFault[]];

    for (const row of rows.filter(({ faults, values }) => faults.length === 0 && values.bibNumber)) {
      const at = { row: row.number, key: null };
      const found = find(row);
      const earlier = found?.[0] && rowOf.get(found[0]);
      if (!found || found.length > 1) faults.push({ ...at, messages: found ? NAMES_SEVERAL : NAMES_NOBODY });
      else if (!found[0]) warnings.push({ ...at, messages: UNMATCHED });
      else if (earlier) faults.push({ ...at, messages: sameAsRow(earlier.number) });
      else rowOf.set(found[0], row);
    }
    refuseClashes(rowOf, runners, faults);

    const planned = [...rowOf].map(([runner, row]) => planChange(race, runner, row));
    const changed = planned.filter(({ change }) => change.action !== 'none');
    return {
      changes: planned.map(({ change }) => change),
      faults,
      warnings,
      unmatched: warnings.length,
      write: () => changeBibs(storage, race.id, new Map(changed.map(({ change, bib }) => [change.id, bib]))),
    };
  },
});
