import type { GiftEvent } from './api/events';
import type { Relation } from './api/relations';
import { dayOfYear, nextBirthday } from './birthdays';
import { byDate, SEASON_DAYS } from './calendar';
import { type Day, shiftDay, yearOf } from './days';
import { nextFeastDay, variesByCustom } from './feasts';
import { type Occasion, occasionTraits, suits } from './occasions';
import type { Custom } from './vocabulary';

/** An event before it is saved. Its date is null until the user gives one. */
export interface EventPlan extends Pick<
  GiftEvent,
  'occasion' | 'budgetMinCents' | 'budgetMaxCents' | 'relationIds' | 'custom'
> {
  date: Day | null;
}

export function proposePlan(
  occasion: Occasion,
  people: readonly Relation[],
  custom: Custom,
  today: Day,
): EventPlan {
  const [minEuros, maxEuros] = occasionTraits[occasion].usualEuros;
  return {
    occasion,
    date: knownDate(occasion, people, custom, today),
    budgetMinCents: minEuros * 100,
    budgetMaxCents: maxEuros * 100,
    relationIds: people.map(({ id }) => id),
    custom: variesByCustom(occasion) ? custom : null,
  };
}

/** The same people and budget on the occasion's next date. A year in the title moves along. */
export function planNextYear(
  event: GiftEvent,
  people: readonly Relation[],
  usualCustom: Custom,
  today: Day,
): EventPlan & { title: string; date: Day } {
  const { occasion, budgetMinCents, budgetMaxCents, relationIds, custom } = event;
  const afterItsSeason = shiftDay(event.date, SEASON_DAYS + 1);
  const from = afterItsSeason > today ? afterItsSeason : today;
  const date =
    knownDate(occasion, people, custom ?? usualCustom, from) ??
    nextBirthday(dayOfYear(event.date), from);
  const title = event.title.replace(String(yearOf(event.date)), String(yearOf(date)));
  return { title, occasion, date, budgetMinCents, budgetMaxCents, relationIds, custom };
}

function knownDate(
  occasion: Occasion,
  people: readonly Relation[],
  custom: Custom,
  from: Day,
): Day | null {
  if (occasion !== 'birthday') return nextFeastDay(occasion, custom, from);
  const birthday = people[0]?.birthday;
  return birthday ? nextBirthday(birthday, from) : null;
}

/** In the order in which they were linked. People deleted since are left out. */
export function linkedPeople(ids: readonly string[], relations: readonly Relation[]): Relation[] {
  return ids.flatMap((id) => relations.find((relation) => relation.id === id) ?? []);
}

export function likeliestFirst(relations: readonly Relation[], occasion: Occasion): Relation[] {
  const suited = occasionTraits[occasion].suits.flatMap((relationship) =>
    relations.filter((relation) => relation.relationship === relationship),
  );
  return [...suited, ...relations.filter(({ relationship }) => !suits(occasion, relationship))];
}

/** An event is upcoming through its own day. */
export function isPast({ date }: { date: Day }, today: Day): boolean {
  return date < today;
}

/** Each half starts with what is nearest to today. */
export function splitAtToday<Dated extends { date: Day }>(
  events: readonly Dated[],
  today: Day,
): { upcoming: Dated[]; past: Dated[] } {
  const sorted = [...events].sort(byDate);
  return {
    upcoming: sorted.filter((event) => !isPast(event, today)),
    past: sorted.filter((event) => isPast(event, today)).reverse(),
  };
}
