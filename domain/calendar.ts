import { addMonths } from 'date-fns/addMonths';

import type { GiftEvent } from './api/events';
import type { Relation } from './api/relations';
import { nextBirthday } from './birthdays';
import { type Day, dayOf, daysBetween, instantOn } from './days';
import { isCustomary, isFeast, nextFeastDay } from './feasts';
import { type Occasion, occasions } from './occasions';
import type { Custom } from './vocabulary';

/** People celebrate on the eve or on a free weekend: an event this near a date is for that date. */
export const SEASON_DAYS = 30;
const HINT_DAYS = 21;

/** A month, written YYYY-MM. */
export type Month = string;

export interface CalendarEntry {
  /** Differs from one year to the next. */
  key: string;
  occasion: Occasion;
  date: Day;
  /** Whose birthday it is. */
  person: Relation | null;
  /** The event that already plans it. */
  event: GiftEvent | null;
}

export interface CalendarSources {
  today: Day;
  custom: Custom;
  relations: readonly Relation[];
  events: readonly GiftEvent[];
}

export function byDate(first: { date: Day }, second: { date: Day }): number {
  return first.date === second.date ? 0 : first.date < second.date ? -1 : 1;
}

/** The feasts and birthdays of the next twelve months, soonest first. */
export function giftCalendar(sources: CalendarSources): CalendarEntry[] {
  return [...birthdayEntries(sources), ...feastEntries(sources)].sort(byDate);
}

function feastEntries({ today, custom, events }: CalendarSources): CalendarEntry[] {
  const sameCustom = events.filter((event) => (event.custom ?? custom) === custom);
  return occasions.flatMap((occasion) => {
    const date = nextFeastDay(occasion, custom, today);
    return date && isCustomary(occasion, custom) ? [entry(occasion, date, null, sameCustom)] : [];
  });
}

function birthdayEntries({ today, relations, events }: CalendarSources): CalendarEntry[] {
  return relations.flatMap((person) => {
    if (!person.birthday) return [];
    const theirs = events.filter((event) => event.relationIds.includes(person.id));
    return [entry('birthday', nextBirthday(person.birthday, today), person, theirs)];
  });
}

function entry(
  occasion: Occasion,
  date: Day,
  person: Relation | null,
  candidates: readonly GiftEvent[],
): CalendarEntry {
  const event = candidates.find(
    (candidate) =>
      candidate.occasion === occasion && Math.abs(daysBetween(date, candidate.date)) <= SEASON_DAYS,
  );
  return { key: `${date} ${person?.id ?? occasion}`, occasion, date, person, event: event ?? null };
}

export const undatedOccasions: readonly Occasion[] = occasions.filter(
  (occasion) => !isFeast(occasion),
);

/** Every occasion: the coming feasts by date, those with no fixed date, then feasts kept elsewhere. */
export function occasionsBySoonest(custom: Custom, today: Day): Occasion[] {
  const coming = giftCalendar({ today, custom, relations: [], events: [] });
  return [
    ...new Set([...coming.map(({ occasion }) => occasion), ...undatedOccasions, ...occasions]),
  ];
}

export function monthOf(day: Day): Month {
  return day.slice(0, 'YYYY-MM'.length);
}

/** Twelve months from this one, and a thirteenth when a date just gone by comes round in it. */
export function calendarMonths(entries: readonly CalendarEntry[], today: Day): Month[] {
  const twelve = Array.from({ length: 12 }, (_, ahead) =>
    monthOf(dayOf(addMonths(instantOn(today), ahead))),
  );
  return [...new Set([...twelve, ...entries.map(({ date }) => monthOf(date))])];
}

/** The soonest date within three weeks that is neither planned nor dismissed. */
export function entryToHintAt(
  entries: readonly CalendarEntry[],
  dismissedKeys: readonly string[],
  today: Day,
): CalendarEntry | null {
  const open = entries.find(({ event, key }) => !event && !dismissedKeys.includes(key));
  return open && daysBetween(today, open.date) <= HINT_DAYS ? open : null;
}
