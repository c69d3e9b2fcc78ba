/**
 * Of a saved search's first results, those that were not there when the runner last looked. Where the list goes on,
 * whatever follows the last known result may only have moved up, as earlier ones were run, and so does not count.
 */
export function newMatches<Item extends { id: string }>(
  { items, nextCursor }: { items: Item[]; nextCursor: string | null },
  seen: readonly string[],
): Item[] {
  const known = new Set(seen);
  const end = nextCursor === null ? items.length : items.map(({ id }) => known.has(id)).lastIndexOf(true);
  return items.slice(0, Math.max(end, 0)).filter(({ id }) => !known.has(id));
}
