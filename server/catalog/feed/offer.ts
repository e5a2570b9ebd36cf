import { occasions } from '@gift-discovery/domain/occasions';
import {
  countries,
  languages,
  relationships,
  retailers,
  type Country,
  type Retailer,
} from '@gift-discovery/domain/vocabulary';

import type { products, Translations } from '../../db/schema/catalog';
import type { Tagger } from '../tagging/tagger';
import { listReader, readFlag, readId, readLink } from './cells';
import type { FeedRow } from './columns';
import { plainLine, plainText } from './plain-text';
import { readPrice } from './price';
import { Skip } from './skip';

/** The part of the catalog that a feed speaks for. The demo's rows name their own retailer. */
export interface Scope {
  source: Retailer | 'demo';
  countries: readonly Country[];
}

/** A row that can be sold. Several, such as the sizes of a shoe, may make one product. */
export type Offer = { itemId: string; groupId: string | null } & Omit<
  typeof products.$inferSelect,
  'id' | 'feedKey' | 'feedIds' | 'feedCountries' | 'fingerprint' | 'demo' | 'active'
>;

const LONGEST_LINE = 200;
const LONGEST_DESCRIPTION = 2000;
/** What is left of an accent that was read in the wrong encoding. */
const GARBLED = /\uFFFD|Ã[©¨ª«®¯´§]|â€|[a-z]Ž|¤/;

const readCountries = listReader(countries, 'country');
const readOccasions = listReader(occasions, 'occasion');
const readRelationships = listReader(relationships, 'relationship');

const translatedFields = languages.map(
  (language) => [language, `title_${language}`, `description_${language}`] as const,
);

function readTranslations(cells: FeedRow['cells']): Translations {
  const translations: Translations = {};
  for (const [language, titleField, descriptionField] of translatedFields) {
    const title = plainLine(cells[titleField], LONGEST_LINE) || undefined;
    const description = plainText(cells[descriptionField], LONGEST_DESCRIPTION) || undefined;
    if (title || description) translations[language] = { title, description };
  }
  return translations;
}

function readSeller(cells: FeedRow['cells'], scope: Scope): Pick<Offer, 'retailer' | 'countries'> {
  const named = retailers.find((retailer) => retailer === cells.retailer);
  const retailer = scope.source === 'demo' ? named : scope.source;
  if (!retailer || (named && named !== retailer)) {
    throw new Skip('sold by another retailer', cells.retailer);
  }
  const soldIn = (readCountries(cells.countries) ?? countries).filter((country) =>
    scope.countries.includes(country),
  );
  if (soldIn.length === 0) throw new Skip('not sold in these countries', cells.countries);
  return { retailer, countries: soldIn };
}

/** Throws a `Skip` for a row that cannot be offered. */
export function readOffer(row: FeedRow, scope: Scope, tag: Tagger, now: Date): Offer {
  const { cells } = row;
  if (row.overflows) throw new Skip('more cells than the header has: quote text with separators');
  const priceCents = readPrice(cells, now);
  if (readFlag(cells.stock, 'the stock') === false) throw new Skip('out of stock');
  if (readFlag(cells.active, '"active"') === false) throw new Skip('not for sale');
  const title = plainLine(cells.title, LONGEST_LINE);
  if (!title) throw new Skip('no title');
  const description = plainText(cells.description, LONGEST_DESCRIPTION);
  const garbled = [title, description].find((text) => GARBLED.test(text));
  if (garbled) throw new Skip('the text is garbled: try --encoding', garbled);

  const category = plainLine(cells.category, LONGEST_LINE);
  const taxonomy = plainLine(cells.taxonomy, LONGEST_LINE);
  const translations = readTranslations(cells);
  const translated = Object.values(translations);
  const tags = tag({
    titles: [title, ...translated.map((text) => text.title ?? '')],
    descriptions: [description, ...translated.map((text) => text.description ?? '')],
    categories: [category, taxonomy],
    ageGroup: cells.age_group,
    priceCents,
  });
  const adultsOnly = readFlag(cells.adult, '"adult"') || tags.adultsOnly;
  const suited = tags.relationships.filter((name) => !adultsOnly || name !== 'child');
  const isDemo = scope.source === 'demo';
  return {
    itemId: readId(cells.id),
    // Some shops write 0 for "no parent".
    groupId: cells.group && cells.group !== '0' ? readId(cells.group) : null,
    title,
    brand: plainLine(cells.brand, LONGEST_LINE),
    description,
    category: category || taxonomy,
    translations,
    buyUrl: readLink(cells.link, 'link', isDemo),
    imageUrl: readLink(cells.picture, 'picture', isDemo),
    priceCents,
    ...readSeller(cells, scope),
    occasions: readOccasions(cells.occasions) ?? tags.occasions,
    relationships: readRelationships(cells.relationships) ?? suited,
    adultsOnly,
  };
}
