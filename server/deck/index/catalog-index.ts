import type { Pace } from '../pace';
import { slotOf } from '../slots';
import type { Content } from './content';
import { ContentBuilder, type Described } from './content-builder';
import type { Filterable } from './filters';
import { Shelves } from './shelves';

export type Indexable = { id: string } & Filterable & Described;

/** The catalog as one server process holds it: enough to filter and rank, and nothing to show. */
export interface CatalogIndex {
  /** One more than the highest slot. */
  size: number;
  shelves: Shelves;
  content: Content;
}

/** Takes products in the order of their ids. Withdrawn ones too: a like on one still tells a taste. */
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

  add(products: Indexable[]): Promise<void> {
    return this.pace(products.length, (position) => {
      const product = products[position] as Indexable;
      const slot = slotOf(product.id);
      this.shelves.add(slot, product);
      this.content.add(slot, product);
    });
  }

  async finish(): Promise<CatalogIndex> {
    const content = await this.content.finish(this.pace);
    return { size: this.size, shelves: this.shelves.finish(), content };
  }
}

/** For a catalog that is at hand whole, with no gap in its ids. */
export async function buildIndex(products: Indexable[], pace: Pace): Promise<CatalogIndex> {
  const builder = new IndexBuilder(products.length, pace);
  await builder.add(products);
  return builder.finish();
}
