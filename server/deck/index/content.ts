import type { Slot } from '../slots';
import { Blend } from './blend';
import { listAt, type Lists, type Term } from './lists';

export const NO_CATEGORY = -1;

/** What products say of themselves, as tf-idf vectors. */
export class Content {
  private readonly blend: Blend;

  constructor(
    private readonly termsBySlot: Lists,
    private readonly slotsByTerm: Lists,
    /** Each term's squared idf. */
    private readonly rarities: Float32Array,
    /** What brings each product's vector to length 1. */
    private readonly scales: Float32Array,
    private readonly categories: Int32Array,
  ) {
    this.blend = new Blend(termsBySlot, rarities, scales);
  }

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

  hasAnyOf(slot: Slot, terms: Term[]): boolean {
    const { starts, items } = this.termsBySlot;
    for (let at = starts[slot] ?? 0, end = starts[slot + 1] ?? 0; at < end; at++) {
      if (terms.includes(items[at] as Term)) return true;
    }
    return false;
  }

  /** A blend is as large as the vocabulary, so one is reused: do not hold it across an `await`. */
  emptyBlend(): Blend {
    this.blend.clear();
    return this.blend;
  }
}
