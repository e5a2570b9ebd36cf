/** A word of a title, a category or a brand, by number. */
export type Term = number;

/** Many short lists in one array: list `n` runs from `starts[n]` up to `starts[n + 1]`. */
export interface Lists {
  starts: Int32Array;
  items: Int32Array;
}

export function listAt({ starts, items }: Lists, position: number): Int32Array {
  return items.subarray(starts[position] ?? 0, starts[position + 1] ?? 0);
}
