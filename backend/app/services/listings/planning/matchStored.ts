import type { Database } from '../../../db/database';
import { groupedBy, inSlices } from '../../slices';
import type { Listing } from './draft';
import { identityOf, type RowGroup } from './groupRows';
import type { ListingRules } from './listingRules';

export interface Match {
  rows: RowGroup;
  /** The id that the rows give, or that of the stored listing that they name. */
  id?: string;
  /** Rows that share it are one listing given twice. */
  key: string;
  isAmbiguous?: boolean;
}

/** Finds the listing that each group of rows is about: by its id, or else by its identity. */
export async function matchStored<Row extends Listing>(
  { store, identity, tieBreak }: ListingRules<Row>,
  groups: RowGroup[],
  db: Database,
): Promise<Match[]> {
  const unnamed = groups.map(([first]) => first).filter(({ values }) => !values.id);
  const keys = identity.filter((key) => unnamed.some(({ cells }) => key in cells));
  const finerKeys = tieBreak ? [...keys, tieBreak] : keys;
  const near = unnamed.map(({ values }) => values);
  const outline = keys.length > 0 ? await store.outline(db, finerKeys, near) : [];
  const stored = groupedBy(outline, (listing) => identityOf(listing, keys));
  const inSheet = groupedBy(tieBreak ? near : [], (values) => identityOf(values, keys));

  function match(rows: RowGroup): Match {
    const { values } = rows[0];
    if (typeof values.id === 'string') return { rows, id: values.id, key: values.id };
    const name = identityOf(values, keys);
    const finerName = identityOf(values, finerKeys);
    const namesakes = stored.get(name) ?? [];
    const isCrowded = namesakes.length > 1 || (inSheet.get(name)?.length ?? 0) > 1;
    const found = isCrowded
      ? namesakes.filter((other) => identityOf(other, finerKeys) === finerName)
      : namesakes;
    return { rows, id: found[0]?.id, key: found[0]?.id ?? `\n${finerName}`, isAmbiguous: found.length > 1 };
  }

  const matches: Match[] = [];
  await inSlices(groups, (slice) => matches.push(...slice.map(match)));
  return matches;
}
