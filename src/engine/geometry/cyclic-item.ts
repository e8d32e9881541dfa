/** Returns `items[index]`, wrapping `index` around both ends of the array. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const { length } = items;
  return items[(index + length) % length];
}
