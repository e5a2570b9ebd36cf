import type { Slot } from '../slots';
import type { Lists, Term } from './lists';

/** A weighted sum of products' tf-idf vectors. Comparing with it costs no more than with one product. */
export class Blend {
  private readonly weights: Float64Array;
  private readonly used: Term[] = [];

  constructor(
    private readonly termsBySlot: Lists,
    private readonly rarities: Float32Array,
    private readonly scales: Float32Array,
  ) {
    this.weights = new Float64Array(rarities.length);
  }

  clear(): void {
    for (const term of this.used.splice(0)) this.weights[term] = 0;
  }

  add(slot: Slot, weight: number): void {
    const { starts, items } = this.termsBySlot;
    const scaled = weight * (this.scales[slot] ?? 0);
    for (let at = starts[slot] ?? 0, end = starts[slot + 1] ?? 0; at < end; at++) {
      const term = items[at] as Term;
      const before = this.weights[term] as number;
      if (before === 0) this.used.push(term);
      this.weights[term] = before + scaled * (this.rarities[term] as number);
    }
  }

  /** The weighted sum of a product's similarities to those that were added. */
  similarityTo(slot: Slot): number {
    const { starts, items } = this.termsBySlot;
    let sum = 0;
    for (let at = starts[slot] ?? 0, end = starts[slot + 1] ?? 0; at < end; at++) {
      sum += this.weights[items[at] as Term] as number;
    }
    return sum * (this.scales[slot] ?? 0);
  }

  /** The terms that speak most for a product, the strongest first. */
  leadingTerms(count: number): Term[] {
    const weightOf = (term: Term): number => this.weights[term] as number;
    return this.used
      .filter((term) => weightOf(term) > 0)
      .sort((one, other) => weightOf(other) - weightOf(one))
      .slice(0, count);
  }
}
