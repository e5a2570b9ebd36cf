import { differenceInYears } from 'date-fns/differenceInYears';

import { type Day, instantOn } from './days';

export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

/** Whole years. A 29 February birthday passes on 1 March. */
export function ageOn(birthDate: Day, day: Day): number {
  return differenceInYears(instantOn(day), instantOn(birthDate));
}
