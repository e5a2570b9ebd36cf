import type { Pace } from '../pace';
import type { Slotted } from './batch';
import type { Content } from './content';
import { ContentBuilder, type Described } from './content-builder';
import type { Filterable } from './filters';
import { Shelves } from './shelves';

export type Indexable = Filterable & Described;

/** The catalog as one server process holds it: enough to filter and rank, and nothing to show. */
export interface CatalogIndex {
  /** One more than the highest slot. */
  size: number;
  shelves: Shelves;
  content: Content;
}

/**
 * Takes the products twice, in the order of their slots: first to shelve them, then to describe them.
 * Withdrawn ones too, since a like on one still tells a taste.
 */
export class IndexBuilder {
  private readonly shelves: Shelves;
  private readonly content: ContentBuilder;

  constructor(
    private readonly size: number,
    private readonly pace: Pace,
  ) {
    this.shelves = new Shelves(size);
    this.content = new ContentBuilder(size);
  }

  shelve(products: Slotted<Filterable>[]): Promise<void> {
    return this.forEach(products, (product) => this.shelves.add(product.slot, product));
  }

  finishShelves(): void {
    this.shelves.finish();
  }

  /** Once the shelves are finished: an index that filters exactly, and knows no product's words. */
  withoutWords(): Promise<CatalogIndex> {
    return this.indexWith(new ContentBuilder(this.size));
  }

  describe(products: Slotted<Described>[]): Promise<void> {
    return this.forEach(products, (product) => this.content.add(product.slot, product));
  }

  finish(): Promise<CatalogIndex> {
    return this.indexWith(this.content);
  }

  private async indexWith(content: ContentBuilder): Promise<CatalogIndex> {
    return { size: this.size, shelves: this.shelves, content: await content.finish(this.pace) };
  }

  private forEach<Product>(products: Product[], add: (product: Product) => void): Promise<void> {
    return this.pace(products.length, (position) => add(products[position] as Product));
  }
}

/** For a catalog that is at hand whole. A product's slot is its position. */
export async function buildIndex(catalog: Indexable[], pace: Pace): Promise<CatalogIndex> {
  const products = catalog.map((product, slot) => ({ ...product, slot }));
  const builder = new IndexBuilder(products.length, pace);
  await builder.shelve(products);
  builder.finishShelves();
  await builder.describe(products);
  return builder.finish();
}
