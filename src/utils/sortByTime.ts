/** Returns a copy of `items`, oldest first. ISO 8601 strings of different precision do not sort as text. */
export function sortByTime<Item>(items: readonly Item[], getTime: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, timestamp: Date.parse(getTime(item)) }))
    .sort((a, b) => a.timestamp - b.timestamp)
    .map(({ item }) => item);
}
