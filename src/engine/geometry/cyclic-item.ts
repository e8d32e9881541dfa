/** Returns `items[index]`, wrapping `index` around both ends of the array. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[(index + items.length) % items.length];
}
