export const yenText = (amount: number): string =>
  `${amount < 0 ? '-' : ''}¥${Math.abs(amount).toLocaleString('en')}`;

export const sumOf = <Item>(items: readonly Item[], yenOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + yenOf(item), 0);
