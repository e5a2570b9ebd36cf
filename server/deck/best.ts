/** The `count` items that score highest and above `floor`, best first, without sorting the rest. */
export function best<Item>(
  items: readonly Item[],
  count: number,
  scoreOf: (item: Item) => number,
  floor: number,
): Item[] {
  const leaders: Item[] = [];
  let toBeat = floor;
  for (const item of items) {
    const score = scoreOf(item);
    if (score <= toBeat) continue;
    leaders.splice(leaders.findLastIndex((leader) => scoreOf(leader) >= score) + 1, 0, item);
    if (leaders.length > count) leaders.pop();
    if (leaders.length === count) toBeat = scoreOf(leaders[count - 1] as Item);
  }
  return leaders;
}
