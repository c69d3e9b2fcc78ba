import { withoutSpaces } from '../cells/cellType';
import type { Values } from '../column';
import type { ParsedRow } from '../sheet';
import { inSlices } from '../../slices';
import type { Draft } from './draft';

export type RowGroup = Draft<unknown>['rows'];

/** Names match whatever their width, case or spacing. */
export const identityOf = (values: Values, keys: readonly string[]): string =>
  keys.map((key) => withoutSpaces(String(values[key] ?? ''))).join('\n');

/**
 * A row that leaves the race's cells blank, or repeats some of them, belongs to the race above it. So does one that
 * differs only in an unreadable cell: skipping it alone would drop a distance.
 */
const continues = ({ cells, values }: ParsedRow, [first]: RowGroup, keys: readonly string[]): boolean =>
  keys.every(
    (key) =>
      !(key in values) ||
      cells[key] === first.cells[key] ||
      identityOf(values, [key]) === identityOf(first.values, [key]),
  );

/** Gathers the rows of each race, whether or not they stand together. */
export async function groupRows(rows: ParsedRow[], identity: readonly string[]): Promise<RowGroup[]> {
  const groups: RowGroup[] = [];
  const byId = new Map<unknown, RowGroup>();
  const byIdentity = new Map<string | null, RowGroup>();
  let above: RowGroup | undefined;

  function place(row: ParsedRow) {
    const { id } = row.values;
    const name = identity.every((key) => row.values[key]) ? identityOf(row.values, identity) : null;
    if (id) above = byId.get(id);
    else if (!above || !continues(row, above, ['id', ...identity])) above = byIdentity.get(name);
    if (above) return void above.push(row);
    above = [row];
    groups.push(above);
    if (id) byId.set(id, above);
    if (name) byIdentity.set(name, above);
  }

  await inSlices(rows, (slice) => slice.forEach(place));
  return groups;
}
