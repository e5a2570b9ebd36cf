import { isExists } from 'date-fns/isExists';

import { type Day, nextYearly } from './days';

/** A day of the year, written MM-DD. */
export type Birthday = string;

/** A year that has every birthday. */
export const LEAP_YEAR = 2000;
const FEBRUARY = 1;

/** 29 February is kept on the 28th in other years. */
export function nextBirthday(birthday: Birthday, from: Day): Day {
  return nextYearly((year) => {
    const isMissing = birthday === '02-29' && !isExists(year, FEBRUARY, 29);
    return `${year}-${isMissing ? '02-28' : birthday}`;
  }, from);
}

export function dayOfYear(day: Day): Birthday {
  return day.slice('YYYY-'.length);
}
