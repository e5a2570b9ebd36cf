import { eq, type SQL } from 'drizzle-orm';

import { ADULT_AGE, ageOn } from '@gift-discovery/domain/age';
import { dayOf } from '@gift-discovery/domain/days';

import { products } from '../db/schema/catalog';

export function isAdult(birthDate: string, now: Date): boolean {
  return ageOn(birthDate, dayOf(now)) >= ADULT_AGE;
}

/** A condition on `products`: alcohol, tobacco, weapons and adult goods never reach a minor. */
export function suitsAge(birthDate: string, now: Date): SQL | undefined {
  return isAdult(birthDate, now) ? undefined : eq(products.adultsOnly, false);
}
