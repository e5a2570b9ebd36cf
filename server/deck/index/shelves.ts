import { LRUCache } from 'lru-cache';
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
const RECENT_FILTERS = 64;

function bandOf(priceCents: number): number {
  return Math.min(DEAREST_BAND, Math.floor(BANDS_PER_DOUBLING * Math.log2(1 + priceCents / 100)));
}

/** One bitset per label and per price band, so that a filter is a few passes over 32-bit words. */
export class Shelves {
  private readonly labelled = new Map<Label, TypedFastBitSet>();
  /** For each band, the products in it or in a cheaper one. */
  private readonly upToBand: TypedFastBitSet[];
  private readonly prices: Int32Array;
  private readonly recent = new LRUCache<string, TypedFastBitSet>({ max: RECENT_FILTERS });
  private readonly scratch: TypedFastBitSet;

  constructor(readonly size: number) {
    this.prices = new Int32Array(size);
    this.scratch = this.emptyShelf();
    this.upToBand = Array.from({ length: DEAREST_BAND + 1 }, () => this.emptyShelf());
  }

  add(slot: Slot, product: Filterable): void {
    this.prices[slot] = product.priceCents;
    for (const label of labelsOf(product)) this.shelfOf(label).add(slot);
    this.upToBand[bandOf(product.priceCents)]?.add(slot);
  }

  /** Call once, after the last product: until then a band holds only its own. */
  finish(): void {
    this.upToBand.reduce((cheaper, band) => band.union(cheaper));
  }

  priceOf(slot: Slot): number {
    return this.prices[slot] ?? 0;
  }

  /** The result is as large as the catalog, so one is reused: do not hold it across an `await`. */
  matching(filters: Filters): Matches {
    const [cheapest, dearest] = [bandOf(filters.minCents), bandOf(filters.maxCents)];
    const labels = labelsAsked(filters);
    const key = [cheapest, dearest, ...labels].join();
    const slots = this.recent.get(key) ?? this.intersect(cheapest, dearest, labels);
    this.recent.set(key, slots);

    this.scratch.words.set(slots.words);
    return new Matches(this.scratch, this.size, (slot) => isInBudget(this.priceOf(slot), filters));
  }

  private intersect(cheapest: number, dearest: number, labels: Label[]): TypedFastBitSet {
    const slots = this.upToBand[dearest]?.clone() ?? this.emptyShelf();
    const tooCheap = this.upToBand[cheapest - 1];
    if (tooCheap) slots.difference(tooCheap);
    for (const label of labels) slots.intersection(this.shelfOf(label));
    return slots;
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
