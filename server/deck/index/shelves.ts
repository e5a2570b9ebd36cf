import { TypedFastBitSet } from 'typedfastbitset';

import type { Slot } from '../slots';
import {
  isInBudget,
  labelsAsked,
  labelsOf,
  type Filterable,
  type Filters,
  type Label,
} from './filters';
import { Matches } from './matches';

const BANDS_PER_DOUBLING = 3;
const DEAREST_BAND = 30;

function bandOf(priceCents: number): number {
  return Math.min(DEAREST_BAND, Math.floor(BANDS_PER_DOUBLING * Math.log2(1 + priceCents / 100)));
}

/** One bitset per label and per price band, so that a filter is a few passes over 32-bit words. */
export class Shelves {
  private readonly labelled = new Map<Label, TypedFastBitSet>();
  /** For each band, the products in it or in a cheaper one. */
  private readonly upToBand: TypedFastBitSet[];
  private readonly prices: Int32Array;

  constructor(readonly size: number) {
    this.prices = new Int32Array(size);
    this.upToBand = Array.from({ length: DEAREST_BAND + 1 }, () => this.emptyShelf());
  }

  add(slot: Slot, product: Filterable): void {
    this.prices[slot] = product.priceCents;
    for (const label of labelsOf(product)) this.shelfOf(label).add(slot);
    for (let band = bandOf(product.priceCents); band <= DEAREST_BAND; band++) {
      this.upToBand[band]?.add(slot);
    }
  }

  priceOf(slot: Slot): number {
    return this.prices[slot] ?? 0;
  }

  matching(filters: Filters): Matches {
    const slots = this.upToBand[bandOf(filters.maxCents)]?.clone() ?? this.emptyShelf();
    const tooCheap = this.upToBand[bandOf(filters.minCents) - 1];
    if (tooCheap) slots.difference(tooCheap);
    for (const label of labelsAsked(filters)) slots.intersection(this.shelfOf(label));
    return new Matches(slots, this.size, (slot) => isInBudget(this.priceOf(slot), filters));
  }

  private shelfOf(label: Label): TypedFastBitSet {
    let shelf = this.labelled.get(label);
    if (!shelf) this.labelled.set(label, (shelf = this.emptyShelf()));
    return shelf;
  }

  private emptyShelf(): TypedFastBitSet {
    return TypedFastBitSet.fromWords(new Uint32Array(Math.ceil(this.size / 32)));
  }
}
