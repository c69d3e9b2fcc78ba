import { groupedBy } from '@domain/lists';
import type { Database } from '../../../db/database';
import { inSlices } from '../../slices';
import type { Values } from '../column';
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

/** One town's name may be written with its prefecture or its ward. */
function isElsewhere({ town: given }: Values, { town: stored }: Values): boolean {
  if (typeof given !== 'string' || typeof stored !== 'string') return false;
  return !given.includes(stored) && !stored.includes(given);
}

/**
 * Finds the listing that each group of rows is about: by its id, or else by its identity and by as few of the tie
 * breaks as tell it from its namesakes, so that a correction to a later one still finds it.
 */
export async function matchStored<Row extends Listing>(
  { store, identity, tieBreaks = [] }: ListingRules<Row>,
  groups: RowGroup[],
  db: Database,
): Promise<Match[]> {
  const unnamed = groups.map(([first]) => first).filter(({ values }) => !values.id);
  const isGiven = (key: string) => unnamed.some(({ cells, values }) => key in cells || key in values);
  const [keys, ties] = [identity.filter(isGiven), tieBreaks.filter(isGiven)];
  const near = unnamed.map(({ values }) => values);
  const outline = keys.length > 0 ? await store.outline(db, [...keys, ...ties], near) : [];
  const levels = [keys, ...ties.map((_, index) => [...keys, ...ties.slice(0, index + 1)])].map(
    (levelKeys) => {
      const nameOf = (values: Values) => identityOf(values, levelKeys);
      return {
        nameOf,
        stored: groupedBy(outline, nameOf),
        inSheet: groupedBy(ties.length > 0 ? near : [], nameOf),
      };
    },
  );

  function match(rows: RowGroup): Match {
    const { values } = rows[0];
    if (typeof values.id === 'string') return { rows, id: values.id, key: values.id };
    let [name, found] = ['', outline];
    for (const { nameOf, stored, inSheet } of levels) {
      name = nameOf(values);
      found = stored.get(name) ?? [];
      if (found.length < 2 && (inSheet.get(name)?.length ?? 0) < 2) break;
    }
    const [only, another] = found.filter((listing) => !isElsewhere(values, listing));
    return { rows, id: only?.id, key: only?.id ?? `\n${name}`, isAmbiguous: another !== undefined };
  }

  const matches: Match[] = [];
  await inSlices(groups, (slice) => matches.push(...slice.map(match)));
  return matches;
}
