/** Undoes a removal: the item that `before` had goes back to its place, unless the list has it again. */
export function putBack<Item>(list: Item[], before: Item[], isRemoved: (item: Item) => boolean): Item[] {
  const place = before.findIndex(isRemoved);
  if (place < 0 || list.some(isRemoved)) return list;
  return [...list.slice(0, place), before[place] as Item, ...list.slice(place)];
}
