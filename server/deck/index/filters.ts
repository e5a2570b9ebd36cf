import type { Occasion } from '@gift-discovery/domain/occasions';
import type { Country, Relationship } from '@gift-discovery/domain/vocabulary';

export interface Filters {
  country: Country;
  adult: boolean;
  occasion?: Occasion;
  relationship?: Relationship;
  minCents: number;
  maxCents: number;
}

export interface Filterable {
  active: boolean;
  adultsOnly: boolean;
  countries: Country[];
  occasions: Occasion[];
  relationships: Relationship[];
  priceCents: number;
}

/** The filter rule: a product carries every label that is asked for, and its price is in budget. */
export type Label = Country | Occasion | Relationship | 'all_ages';

export function labelsOf(product: Filterable): Label[] {
  if (!product.active) return [];
  const labels: Label[] = [...product.countries, ...product.occasions, ...product.relationships];
  if (!product.adultsOnly) labels.push('all_ages');
  return labels;
}

export function labelsAsked({ country, adult, occasion, relationship }: Filters): Label[] {
  const age = adult ? undefined : 'all_ages';
  return ([country, occasion, relationship, age] as const).filter((label) => label !== undefined);
}

export function isInBudget(priceCents: number, filters: Filters): boolean {
  return priceCents >= filters.minCents && priceCents <= filters.maxCents;
}

export function passesFilters(product: Filterable, filters: Filters): boolean {
  const labels = labelsOf(product);
  return (
    isInBudget(product.priceCents, filters) &&
    labelsAsked(filters).every((label) => labels.includes(label))
  );
}
