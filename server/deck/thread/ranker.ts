import { choosePage, type Choice, type ChosenPage } from '../choose';
import { emptyCrowd, learnCrowd, type Basket } from '../crowd/crowd';
import { productsIn, type Batch } from '../index/batch';
import { IndexBuilder, type CatalogIndex } from '../index/catalog-index';
import type { Described } from '../index/content-builder';
import type { Filterable, Filters } from '../index/filters';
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

  async addToShelves(batch: Batch<Filterable>): Promise<void> {
    await this.builder?.shelve(productsIn(batch));
  }

  /** Where there is no old index, the shelves alone answer until the new one is whole. */
  async finishShelves(): Promise<void> {
    this.builder?.finishShelves();
    this.index ??= await this.builder?.withoutWords();
  }

  async addToContent(batch: Batch<Described>): Promise<void> {
    await this.builder?.describe(productsIn(batch));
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
