import type { Product } from '@gift-discovery/domain/api/products';

import { products } from '../db/schema/catalog';
import type { Viewer } from './viewer';

/** Select these, flat or as `{ product: productColumns }`, and pass the row to `toProduct`. */
export const productColumns = {
  id: products.id,
  title: products.title,
  brand: products.brand,
  description: products.description,
  translations: products.translations,
  imageUrl: products.imageUrl,
  buyUrl: products.buyUrl,
  priceCents: products.priceCents,
  retailer: products.retailer,
  countries: products.countries,
  occasions: products.occasions,
  relationships: products.relationships,
  active: products.active,
};
export type ProductRow = Pick<typeof products.$inferSelect, keyof typeof productColumns>;

const absolute = (link: string, origin: string): string =>
  link.startsWith('/') ? origin + link : link;

export function toProduct(row: ProductRow, viewer: Viewer): Product {
  const translation = row.translations[viewer.language];
  return {
    id: row.id,
    title: translation?.title ?? row.title,
    brand: row.brand,
    description: translation?.description ?? row.description,
    imageUrl: absolute(row.imageUrl, viewer.origin),
    buyUrl: absolute(row.buyUrl, viewer.origin),
    priceCents: row.priceCents,
    retailer: row.retailer,
    retailerName: viewer.retailerNames[row.retailer],
    countries: row.countries,
    occasions: row.occasions,
    relationships: row.relationships,
    active: row.active,
  };
}
