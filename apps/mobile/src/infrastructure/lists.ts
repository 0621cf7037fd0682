/** The list with the item added or replaced. Ids rise with time, and the newest comes first. */
export function withItem<Item extends { id: string }>(list: Item[] | null, item: Item): Item[] {
  const others = list?.filter(({ id }) => id !== item.id) ?? [];
  return [item, ...others].sort((a, b) => (a.id < b.id ? 1 : -1));
}
