import type { ImportPlan, ParsedRow, PlanContext } from '../sheet';
import { inSlices } from '../../slices';
import { changeOf, isChanged, noteChanges } from './changes';
import { refuse, sameAsRow, type Draft, type Listing } from './draft';
import { groupRows, type RowGroup } from './groupRows';
import type { ListingRules } from './listingRules';
import { matchStored, type Match } from './matchStored';
import { freshId, overlay, requireValues } from './overlay';
import { warnIfUnplaced } from './placeWarning';

const AMBIGUOUS = {
  ja: '同じ名前の登録が複数あります。IDで指定してください',
  en: 'Several stored listings match this row. Give its id',
};

const isSound = ({ faults }: Draft<unknown>) => faults.length === 0;

function draftOf<Row extends Listing>(
  rules: ListingRules<Row>,
  match: Match,
  stored: Row | undefined,
  context: PlanContext,
) {
  const { rows, id = freshId() } = match;
  const columns = rules.columns.filter(({ isPart }) => !isPart);
  const faults = rows.flatMap((row) => row.faults);
  const record = Object.assign(overlay(columns, rows, stored, faults), { id }) as Listing as Row;
  const draft: Draft<Row> = {
    rows,
    stored,
    record,
    faults,
    warnings: rows.flatMap((row) => row.warnings),
    changedValues: [],
    losses: [],
  };

  rules.complete?.(draft, context);
  requireValues(columns, record, rows[0], faults);
  if (match.isAmbiguous) refuse(draft, rules.nameKey, AMBIGUOUS);
  if (isSound(draft)) rules.check?.(draft);
  if (isSound(draft)) warnIfUnplaced(draft);
  if (stored) noteChanges(draft, columns, [stored, record]);
  return draft;
}

/** A fault in any row of a listing keeps the whole listing out, so that no race is saved with a distance missing. */
export async function planListings<Row extends Listing>(
  rules: ListingRules<Row>,
  rows: ParsedRow[],
  context: PlanContext,
): Promise<ImportPlan> {
  const { tx, now } = context;
  const { store } = rules;
  const groups = rules.rowsOf ? await groupRows(rows, rules.identity) : rows.map((row): RowGroup => [row]);

  await rules.prepare?.(groups, context);

  const drafts: Draft<Row>[] = [];
  const firstRows = new Map<string, number>();
  await inSlices(await matchStored(rules, groups, tx), async (matches) => {
    const loaded = await store.load(
      tx,
      matches.flatMap(({ id }) => id ?? []),
    );
    const stored = new Map<unknown, Row>(loaded.map((listing) => [listing.id, listing]));
    for (const match of matches) {
      const draft = draftOf(rules, match, stored.get(match.id), context);
      const [{ number, values }] = match.rows;
      const firstRow = firstRows.get(match.key);
      if (firstRow === undefined) firstRows.set(match.key, number);
      else if (isSound(draft)) refuse(draft, values.id ? 'id' : rules.nameKey, sameAsRow(firstRow));
      drafts.push(draft);
    }
  });
  await rules.checkAll?.(drafts.filter(isSound).filter(isChanged), context);

  const sound = drafts.filter(isSound);
  const changed = sound.filter(isChanged);
  return {
    changes: sound.map((draft) => changeOf(draft, rules.columns, rules.nameKey)),
    faults: drafts.flatMap(({ faults }) => faults),
    warnings: drafts.flatMap(({ warnings }) => warnings),
    write: (onDone) => inSlices(changed, (slice) => store.save(tx, slice, now), onDone),
    async announce() {
      const records = changed.map(({ record }) => record);
      if (records.length > 0) await store.announce?.(tx, records);
    },
  };
}
