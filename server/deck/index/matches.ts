import type { TypedFastBitSet } from 'typedfastbitset';

import type { Slot } from '../slots';

/** The products that one request may still deal. Taking one removes it, so none comes twice. */
export class Matches {
  constructor(
    private readonly slots: TypedFastBitSet,
    private readonly size: number,
    /** The bitset knows price bands only, so prices at the budget's two ends need a look. */
    private readonly isInBudget: (slot: Slot) => boolean,
  ) {}

  take(slot: Slot): boolean {
    if (!this.slots.has(slot)) return false;
    this.slots.remove(slot);
    return this.isInBudget(slot);
  }

  drop(slots: Int32Array): void {
    for (const slot of slots) if (slot < this.size) this.slots.remove(slot);
  }

  /** Takes up to `count` of the slots given, in their order. */
  takeAmong(slots: ArrayLike<Slot>, count: number): Slot[] {
    const taken: Slot[] = [];
    for (let at = 0; at < slots.length && taken.length < count; at++) {
      const slot = slots[at] ?? -1;
      if (this.take(slot)) taken.push(slot);
    }
    return taken;
  }

  /** Takes the first `count` from `start` up to `end`. The library has no way to seek in a bitset. */
  takeInOrder(count: number, start: Slot, end: Slot = this.size): Slot[] {
    const { words } = this.slots;
    const taken: Slot[] = [];
    let slot = start;
    while (slot < end && taken.length < count) {
      const isRestOfWordEmpty = (words[slot >>> 5] ?? 0) >>> (slot & 31) === 0;
      if (isRestOfWordEmpty) slot |= 31;
      else if (this.take(slot)) taken.push(slot);
      slot++;
    }
    return taken;
  }

  /**
   * Takes `count` from all over the catalog, or fewer only if no more are left.
   * `shift`, from 0 to 1, chooses among such samples.
   */
  takeSpread(count: number, shift: number): Slot[] {
    const stretch = this.size / count;
    const taken: Slot[] = [];
    for (let part = shift; part < count; part++) {
      const start = Math.floor(part * stretch);
      taken.push(...this.takeInOrder(1, start, Math.min(this.size, start + stretch)));
    }
    return [...taken, ...this.takeInOrder(count - taken.length, 0)];
  }
}
