import type { ImportPlan, ParsedRow, PlanContext, PlannedChange } from '../sheet';
import { inSlices } from '../../slices';
import { refuse, sameAsRow, type Draft, type Listing } from './draft';
import { groupRows, type RowGroup } from './groupRows';
import type { ListingRules } from './listingRules';
import { matchStored, type Match } from './matchStored';
import { differingKeys, freshId, overlay, requireValues } from './overlay';

const AMBIGUOUS = {
  ja: '同じ名前の登録が複数あります。IDで指定してください',
  en: 'Several stored listings match this row. Give its id',
};

const isSound = ({ faults }: Draft<unknown>) => faults.length === 0;
const isChanged = ({ stored, changedKeys }: Draft<unknown>) => !stored || changedKeys.size > 0;

function draftOf<Row extends Listing>(
  rules: ListingRules<Row>,
  match: Match,
  stored: Row | undefined,
  now: number,
) {
  const { rows, id = freshId() } = match;
  const columns = rules.columns.filter(({ isPart }) => !isPart);
  const faults = rows.flatMap((row) => row.faults);
  const record = Object.assign(overlay(columns, rows, stored, faults), { id }) as Listing as Row;
  const draft: Draft<Row> = { rows, stored, record, faults, changedKeys: new Set() };

  rules.complete?.(draft, now);
  requireValues(columns, record, rows[0], faults);
  if (match.isAmbiguous) refuse(draft, rules.nameKey, AMBIGUOUS);
  if (isSound(draft)) rules.check?.(draft);
  if (stored) for (const key of differingKeys(columns, stored, record)) draft.changedKeys.add(key);
  return draft;
}

function changeOf<Row extends Listing>(draft: Draft<Row>, nameKey: keyof Row): PlannedChange {
  const { rows, stored, record, changedKeys } = draft;
  return {
    row: rows[0].number,
    id: record.id,
    name: String(record[nameKey]),
    action: stored ? (isChanged(draft) ? 'update' : 'none') : 'create',
    changedKeys: [...changedKeys],
  };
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

  const drafts: Draft<Row>[] = [];
  const firstRows = new Map<string, number>();
  await inSlices(await matchStored(rules, groups, tx), async (matches) => {
    const loaded = await store.load(
      tx,
      matches.flatMap(({ id }) => id ?? []),
    );
    const stored = new Map<unknown, Row>(loaded.map((listing) => [listing.id, listing]));
    for (const match of matches) {
      const draft = draftOf(rules, match, stored.get(match.id), now);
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
    changes: sound.map((draft) => changeOf(draft, rules.nameKey)),
    faults: drafts.flatMap(({ faults }) => faults),
    write: (onDone) => inSlices(changed, (slice) => store.save(tx, slice, now), onDone),
    async announce() {
      if (changed.length > 0)
        await store.announce?.(
          tx,
          changed.map(({ record }) => record.id),
        );
    },
  };
}
