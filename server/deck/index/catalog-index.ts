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

  /** Gives an index that filters exactly, and knows no product's words. */
  async finishShelves(): Promise<CatalogIndex> {
    const { size, pace } = this;
    const content = await new ContentBuilder(size).finish(pace);
    return { size, shelves: this.shelves.finish(), content };
  }

  describe(products: Slotted<Described>[]): Promise<void> {
    return this.forEach(products, (product) => this.content.add(product.slot, product));
  }

  async finish(): Promise<CatalogIndex> {
    const { size, shelves, pace } = this;
    return { size, shelves, content: await this.content.finish(pace) };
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
  await builder.finishShelves();
  await builder.describe(products);
  return builder.finish();
}
