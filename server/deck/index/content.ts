import type { Slot } from '../slots';

/** A word of a title, a category or a brand, by number. */
export type Term = number;

/** Many short lists in one array: list `n` runs from `starts[n]` up to `starts[n + 1]`. */
export interface Lists {
  starts: Int32Array;
  items: Int32Array;
}

export const NO_CATEGORY = -1;

export function listAt({ starts, items }: Lists, position: number): Int32Array {
  return items.subarray(starts[position] ?? 0, starts[position + 1] ?? 0);
}

/** What products say of themselves, as tf-idf vectors. */
export class Content {
  constructor(
    private readonly termsBySlot: Lists,
    private readonly slotsByTerm: Lists,
    /** Each term's squared idf. */
    private readonly rarities: Float32Array,
    /** What brings each product's vector to length 1. */
    private readonly scales: Float32Array,
    private readonly categories: Int32Array,
  ) {}

  termsOf(slot: Slot): Int32Array {
    return listAt(this.termsBySlot, slot);
  }

  slotsWith(term: Term): Int32Array {
    return listAt(this.slotsByTerm, term);
  }

  categoryOf(slot: Slot): Term {
    return this.categories[slot] ?? NO_CATEGORY;
  }

  /** The cosine of two products' vectors, from 0 to 1. */
  similarity(one: Slot, other: Slot): number {
    const { starts, items } = this.termsBySlot;
    const oneEnd = starts[one + 1] ?? 0;
    const otherEnd = starts[other + 1] ?? 0;
    let shared = 0;
    // Each product's terms are sorted.
    for (let i = starts[one] ?? 0, j = starts[other] ?? 0; i < oneEnd && j < otherEnd;) {
      const term = items[i] ?? 0;
      const otherTerm = items[j] ?? 0;
      if (term === otherTerm) shared += this.rarities[term] ?? 0;
      if (term <= otherTerm) i++;
      if (term >= otherTerm) j++;
    }
    return shared * (this.scales[one] ?? 0) * (this.scales[other] ?? 0);
  }

  /** Adds a product to a blend, which `similarityToBlend` compares with in one step. */
  addToBlend(blend: Map<Term, number>, slot: Slot, weight: number): void {
    const scaled = weight * (this.scales[slot] ?? 0);
    for (const term of this.termsOf(slot)) {
      blend.set(term, (blend.get(term) ?? 0) + scaled * (this.rarities[term] ?? 0));
    }
  }

  /** The weighted sum of a product's similarities to those in the blend. */
  similarityToBlend(blend: Map<Term, number>, slot: Slot): number {
    const { starts, items } = this.termsBySlot;
    let sum = 0;
    for (let at = starts[slot] ?? 0; at < (starts[slot + 1] ?? 0); at++) {
      sum += blend.get(items[at] ?? 0) ?? 0;
    }
    return sum * (this.scales[slot] ?? 0);
  }
}
