import { type Day, instantOn, shiftDay } from './days';

const DAYS_AHEAD = [14, 3] as const;
const REMINDER_HOUR = 10;
/** iOS keeps this many scheduled notifications per app, and silently drops the rest. */
const MOST_SCHEDULED = 64;

/** It carries nothing of the event, since its recipient may see the lock screen. */
export interface Reminder {
  at: Date;
  daysAhead: number;
}

/** The soonest reminders still to come, one a day at most: the more pressing date speaks. */
export function planReminders(dates: readonly Day[], now: Date): Reminder[] {
  const daysAheadOn = new Map(
    DAYS_AHEAD.flatMap((daysAhead) =>
      dates.map((date) => [shiftDay(date, -daysAhead), daysAhead] as const),
    ),
  );
  return [...daysAheadOn]
    .map(([day, daysAhead]) => ({ at: instantOn(day, REMINDER_HOUR), daysAhead }))
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MOST_SCHEDULED);
}
