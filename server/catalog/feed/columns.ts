import { foldText } from '@gift-discovery/domain/text';

/** The names each field goes by at Google, at Awin and in shops' own files. Earlier names win. */
const aliases = {
  id: [
    'id',
    'aw_product_id',
    'product_id',
    'merchant_product_id',
    'sku',
    'identifiant',
    'reference',
    'artikelnummer',
  ],
  group: ['item_group_id', 'parent_product_id'],
  title: ['title', 'product_name', 'name', 'titre', 'nom', 'titel', 'naam'],
  title_fr: ['title_fr'],
  title_nl: ['title_nl'],
  title_en: ['title_en'],
  description: [
    'description',
    'product_short_description',
    'summary',
    'content',
    'omschrijving',
    'beschrijving',
  ],
  description_fr: ['description_fr'],
  description_nl: ['description_nl'],
  description_en: ['description_en'],
  brand: ['brand', 'brand_name', 'marque', 'merk'],
  category: ['category', 'product_type', 'merchant_category', 'categorie'],
  taxonomy: ['google_product_category', 'category_name'],
  price: ['price', 'search_price', 'store_price', 'display_price', 'prix', 'prix_ttc', 'prijs'],
  price_cents: ['price_cents'],
  sale_price: ['sale_price', 'prix_solde', 'prix_promo', 'actieprijs'],
  sale_dates: ['sale_price_effective_date'],
  currency: ['currency', 'devise', 'valuta'],
  link: ['aw_deep_link', 'buy_url', 'link', 'merchant_deep_link', 'product_url', 'url', 'lien'],
  picture: [
    'image_link',
    'image_url',
    'merchant_image_url',
    'large_image',
    'picture',
    'image',
    'lien_image',
    'photo',
    'afbeelding',
    'foto',
    'aw_image_url',
  ],
  stock: [
    'availability',
    'in_stock',
    'stock_status',
    'stock',
    'stock_quantity',
    'disponibilite',
    'voorraad',
  ],
  active: ['active', 'is_for_sale'],
  age_group: ['age_group'],
  adult: ['adult', 'adults_only'],
  retailer: ['retailer'],
  countries: ['countries'],
  occasions: ['occasions'],
  relationships: ['relationships'],
} as const;

export type Field = keyof typeof aliases;
export const fields = Object.keys(aliases) as Field[];

/** An operator's own name for a field. It wins over the usual ones. */
export type ColumnChoice = [field: Field, name: string];

/** One row of a feed, with blank cells left out. */
export interface FeedRow {
  line: number;
  cells: Partial<Record<Field, string>>;
  /** Set when the row has more cells than the header, so that they cannot be trusted. */
  overflows?: boolean;
}

/** Where each field sits among a row's cells. */
export type Layout = [field: Field, index: number][];

/** How databases and spreadsheets write an empty cell. As a group, it would join every row. */
const BLANK = /^(null|none|nan|#?n\/a|\\n|-)$/i;

const required: Field[] = ['id', 'title', 'price', 'link', 'picture'];

/** "Image Link", "g:image_link" and "imageLink" are one name. "Price (£)" is not "price". */
export function simplifyName(name: string): string {
  return foldText(name).replace(/^\s*g:|[^a-z0-9$£¥]/g, '');
}

const usualNames = fields.flatMap((field) =>
  aliases[field].map((name): ColumnChoice => [field, simplifyName(name)]),
);

export function layoutOf(header: string[], choices: ColumnChoice[]): Layout {
  const names = header.map(simplifyName);
  const chosen = choices.map(([field, name]): ColumnChoice => [field, simplifyName(name)]);
  return [...chosen, ...usualNames].flatMap(([field, name]): Layout => {
    const index = names.indexOf(name);
    return index < 0 ? [] : [[field, index]];
  });
}

export function missingFields(layout: Layout): Field[] {
  const found = new Set<Field>(
    layout.map(([field]) => (field === 'price_cents' ? 'price' : field)),
  );
  return required.filter((field) => !found.has(field));
}

export function cellsOf(values: string[], layout: Layout): FeedRow['cells'] {
  const cells: FeedRow['cells'] = {};
  for (const [field, index] of layout) {
    const value = cells[field] ?? values[index]?.trim();
    if (value && !BLANK.test(value)) cells[field] = value;
  }
  return cells;
}
