import { differenceInYears } from 'date-fns/differenceInYears';

export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

// Noon, because a clock change can skip midnight.
const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

/** Whole years between two `YYYY-MM-DD` days. A 29 February birthday passes on 1 March. */
export function ageOn(birthDate: string, day: string): number {
  return differenceInYears(noonOf(day), noonOf(birthDate));
}
