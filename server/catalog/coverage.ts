import { count, eq } from 'drizzle-orm';

import { occasions, occasionTraits, type Occasion } from '@gift-discovery/domain/occasions';
import { countries, type Country, type Relationship } from '@gift-discovery/domain/vocabulary';

import type { Db } from '../db/database';
import { products } from '../db/schema/catalog';

export interface Shelf {
  country: Country;
  occasion: Occasion;
  relationship: Relationship;
  gifts: number;
}

/** How many gifts are on offer in each country, for each occasion and relationship that it suits. */
export async function measureCoverage(db: Db): Promise<Shelf[]> {
  const tags = {
    countries: products.countries,
    occasions: products.occasions,
    relationships: products.relationships,
  };
  const groups = await db
    .select({ ...tags, size: count() })
    .from(products)
    .where(eq(products.active, true))
    .groupBy(...Object.values(tags));

  return countries.flatMap((country) =>
    occasions.flatMap((occasion) => {
      const fitting = groups.filter(
        (group) => group.countries.includes(country) && group.occasions.includes(occasion),
      );
      return occasionTraits[occasion].suits.map((relationship) => {
        const gifts = fitting
          .filter((group) => group.relationships.includes(relationship))
          .reduce((sum, group) => sum + group.size, 0);
        return { country, occasion, relationship, gifts };
      });
    }),
  );
}
