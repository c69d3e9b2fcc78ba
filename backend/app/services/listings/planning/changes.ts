import { cellsOf, type Column } from '../column';
import type { Part, PlannedChange, PlannedLoss } from '../sheet';
import type { Draft, Listing } from './draft';
import { differingKeys } from './overlay';

/** Notes each column in which a stored listing, or one of its parts, differs from what is to be saved. */
export function noteChanges(
  draft: Draft<unknown>,
  columns: Column[],
  [before, after]: [object, object],
  part: Part | null = null,
): void {
  const keys = differingKeys(columns, before, after);
  const differing = columns.filter(({ key }) => keys.includes(key));
  const [was, is] = [cellsOf(differing, before), cellsOf(differing, after)];
  for (const key of keys)
    draft.changedValues.push({ key, part, before: was[key] ?? '', after: is[key] ?? '' });
}

/** Notes how a stored listing's parts differ: its distances, a distance's divisions, or a question's options. */
export function noteChangedParts<Item extends object>(
  draft: Draft<unknown>,
  { columns, nameKey, partOf }: { columns: Column[]; nameKey: string; partOf: (item: Item) => Part },
  [before, after]: [Item[], Item[]],
): void {
  if (!draft.stored) return;
  const isSame = (item: Item) => (other: Item) => partOf(other).id === partOf(item).id;
  const names = (items: Item[]) => items.map((item) => partOf(item).label).join('; ');
  if (
    before.length !== after.length ||
    !before.every((item, index) => after.findIndex(isSame(item)) === index)
  ) {
    draft.changedValues.push({
      key: nameKey,
      part: null,
      before: names(before),
      after: names(after),
      isList: true,
    });
  }
  for (const item of before) {
    const [part, kept] = [partOf(item), after.find(isSame(item))];
    if (kept) noteChanges(draft, columns, [item, kept], part);
    else {
      const messages = { ja: `「${part.label}」を削除します`, en: `"${part.label}" will be removed` };
      draft.losses.push({ kind: 'removed', part, messages });
    }
  }
}

export const isChanged = ({ stored, changedValues }: Draft<unknown>): boolean =>
  !stored || changedValues.length > 0;

const QUOTED_LENGTH = 60;

function lossesOf({ losses, changedValues, entrantsOf }: Draft<unknown>, columns: Column[]): PlannedLoss[] {
  const cleared = changedValues.flatMap(({ key, part, before, after, isList }) => {
    const column = !after && before && !isList && columns.find((column) => column.key === key);
    if (!column) return [];
    const value =
      before.length > QUOTED_LENGTH ? `${before.slice(0, QUOTED_LENGTH).toWellFormed()}…` : before;
    const messages = {
      ja: `${part ? `「${part.label}」の` : ''}${column.ja}（${value}）を空欄にします`,
      en: `${column.en}${part ? ` of "${part.label}"` : ''} (${value}) will be cleared`,
    };
    return { kind: 'cleared' as const, part, messages };
  });
  return [...losses, ...cleared].map(({ part, ...loss }) => ({ ...loss, entrants: entrantsOf?.(part) ?? 0 }));
}

export function changeOf<Row extends Listing>(
  draft: Draft<Row>,
  columns: Column[],
  nameKey: keyof Row,
): PlannedChange {
  const { rows, stored, record, changedValues } = draft;
  return {
    row: rows[0].number,
    id: record.id,
    name: String(record[nameKey]),
    action: stored ? (isChanged(draft) ? 'update' : 'none') : 'create',
    changedKeys: [...new Set(changedValues.map(({ key }) => key))],
    values: changedValues,
    losses: lossesOf(draft, columns),
  };
}
