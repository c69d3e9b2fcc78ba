// The entries of one batch differ in a few fields out of forty. Work on the others need be done only once.
import { isSameValue } from '@domain/sameValue';

export function variesAmong<Item>(items: readonly Item[], field: keyof Item): boolean {
  const first = items[0]?.[field];
  return items.some((item) => !isSameValue(item[field], first));
}

function picked<Item>(item: Item, fields: readonly (keyof Item)[]): Partial<Item> {
  const part: Partial<Item> = {};
  for (const field of fields) part[field] = item[field];
  return part;
}

/** The JSON of each by its id, with its fields in another order. All have the same fields. */
export function encodeAlike<Item extends { id: string }>(items: readonly Item[]): Map<string, Buffer> {
  const [first] = items;
  if (!first) return new Map();
  const fields = Object.keys(first) as (keyof Item)[];
  const own = fields.filter((field) => field === 'id' || variesAmong(items, field));
  const shared = fields.filter((field) => !own.includes(field) && first[field] !== undefined);
  const ending = Buffer.from(
    `${shared.map((field) => `,"${String(field)}":${JSON.stringify(first[field])}`).join('')}}`,
  );
  const beginningOf = (item: Item) => Buffer.from(JSON.stringify(picked(item, own)).slice(0, -1));
  return new Map(items.map((item) => [item.id, Buffer.concat([beginningOf(item), ending])]));
}
