import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, written YYYY-MM-DD. Days sort and compare as plain strings. */
export type Day = string;

/** The day that the device's own calendar shows at that instant. */
export function dayOf(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** That day at a local hour. Noon, the default, is out of reach of any clock change. */
export function instantOn(day: Day, hour = 12): Date {
  const instant = parseISO(day);
  instant.setHours(hour);
  return instant;
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(instantOn(to), instantOn(from));
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(instantOn(day), days));
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function dayFrom(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The first time that a yearly date falls on `from` or after it. */
export function nextYearly(dayIn: (year: number) => Day, from: Day): Day {
  const thisYear = dayIn(yearOf(from));
  return thisYear >= from ? thisYear : dayIn(yearOf(from) + 1);
}
