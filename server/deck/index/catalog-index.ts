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
export async function buildIndex(
  size: number,
  batches: AsyncIterable<Indexable[]> | Indexable[][],
  pace: Pace,
): Promise<CatalogIndex> {
  const shelves = new Shelves(size);
  const content = new ContentBuilder(size);
  for await (const batch of batches) {
    await pace(batch.length, (position) => {
      const product = batch[position] as Indexable;
      const slot = slotOf(product.id);
      shelves.add(slot, product);
      content.add(slot, product);
    });
  }
  return { size, shelves, content: await content.finish(pace) };
}
