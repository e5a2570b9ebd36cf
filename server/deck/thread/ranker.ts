import { choosePage, type Choice, type ChosenPage } from '../choose';
import { emptyCrowd, learnCrowd, type Basket } from '../crowd/crowd';
import { IndexBuilder, type CatalogIndex, type Indexable } from '../index/catalog-index';
import type { Filters } from '../index/filters';
import { createPace } from '../pace';
import { similarTo } from '../similar';
import type { Slot } from '../slots';

/** Holds the index and the crowd. While either is being rebuilt, the old one answers. */
export class Ranker {
  private readonly pace = createPace();
  private index?: CatalogIndex;
  private builder?: IndexBuilder;
  private crowd = emptyCrowd();

  startIndex(size: number): void {
    this.builder = new IndexBuilder(size, this.pace);
  }

  /** As JSON, since one string crosses between threads many times faster than its objects. */
  async addToIndex(products: string): Promise<void> {
    await this.builder?.add(JSON.parse(products) as Indexable[]);
  }

  async finishIndex(): Promise<void> {
    this.index = await this.builder?.finish();
    this.builder = undefined;
  }

  async learnCrowd(baskets: Basket[], passes: Map<Slot, number>): Promise<void> {
    this.crowd = baskets.length > 0 ? await learnCrowd(baskets, passes, this.pace) : emptyCrowd();
  }

  choosePage(choice: Choice): ChosenPage {
    return choosePage({ index: this.loadedIndex(), crowd: this.crowd }, choice);
  }

  similarTo(slot: Slot, filters: Filters): Slot[] {
    return similarTo(this.loadedIndex(), slot, filters);
  }

  private loadedIndex(): CatalogIndex {
    if (!this.index) throw new Error('The ranker was asked before it had an index.');
    return this.index;
  }
}
