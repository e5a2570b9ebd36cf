import { foldText } from '@gift-discovery/domain/text';

import type { Pace } from '../pace';
import type { Slot } from '../slots';
import { Content, NO_CATEGORY } from './content';
import { listAt, type Lists, type Term } from './lists';

export interface Described {
  title: string;
  brand: string;
  category: string;
}

const MOST_WORDS = 10;
const MOST_TERMS = MOST_WORDS + 2;
const WORD = /\p{L}{3,}/gu;

/** Takes products in the order of their slots. */
export class ContentBuilder {
  private readonly terms = new Map<string, Term>();
  private readonly productCounts: number[] = [];
  private readonly categories: Int32Array;
  private readonly termsBySlot: Lists;
  private nextSlot = 0;
  private length = 0;

  constructor(private readonly size: number) {
    this.categories = new Int32Array(size).fill(NO_CATEGORY);
    this.termsBySlot = {
      starts: new Int32Array(size + 1),
      items: new Int32Array(size * MOST_TERMS),
    };
  }

  add(slot: Slot, { title, brand, category }: Described): void {
    const words = foldText(title).match(WORD)?.slice(0, MOST_WORDS) ?? [];
    // A final s marks most plurals in French and English, and many in Dutch.
    const terms = words.map((word) => this.termOf(word.endsWith('s') ? word.slice(0, -1) : word));
    if (brand) terms.push(this.termOf(`brand:${brand.toLowerCase()}`));
    if (category) terms.push((this.categories[slot] = this.termOf(`category:${category}`)));

    this.startListsUpTo(slot);
    for (const term of [...new Set(terms)].sort((a, b) => a - b)) {
      this.termsBySlot.items[this.length++] = term;
      this.productCounts[term] = (this.productCounts[term] ?? 0) + 1;
    }
  }

  async finish(pace: Pace): Promise<Content> {
    const { size, productCounts, termsBySlot } = this;
    this.startListsUpTo(size);
    const rarities = new Float32Array(productCounts.length);
    const starts = new Int32Array(productCounts.length + 1);
    await pace(productCounts.length, (term) => {
      const count = productCounts[term] ?? 0;
      rarities[term] = Math.log(1 + size / count) ** 2;
      starts[term + 1] = (starts[term] ?? 0) + count;
    });

    const items = new Int32Array(this.length);
    const ends = starts.slice();
    const scales = new Float32Array(size);
    await pace(size, (slot) => {
      let squaredLength = 0;
      for (const term of listAt(termsBySlot, slot)) {
        squaredLength += rarities[term] ?? 0;
        const end = ends[term] ?? 0;
        items[end] = slot;
        ends[term] = end + 1;
      }
      scales[slot] = squaredLength && 1 / Math.sqrt(squaredLength);
    });
    return new Content(termsBySlot, { starts, items }, rarities, scales, this.categories);
  }

  private startListsUpTo(slot: Slot): void {
    while (this.nextSlot <= slot) this.termsBySlot.starts[this.nextSlot++] = this.length;
  }

  private termOf(name: string): Term {
    let term = this.terms.get(name);
    if (term === undefined) this.terms.set(name, (term = this.terms.size));
    return term;
  }
}
