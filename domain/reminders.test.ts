import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { dayOf, shiftDay } from './days';
import { planReminders } from './reminders';

const now = new Date('2027-01-06T11:00:00+01:00');

beforeEach(() => vi.stubEnv('TZ', 'Europe/Brussels'));
afterEach(() => vi.unstubAllEnvs());

test('reminders come 14 and 3 days before, at ten on either side of a clock change', () => {
  expect(planReminders(['2027-04-02'], now)).toEqual([
    { at: new Date('2027-03-19T10:00:00+01:00'), daysAhead: 14 },
    { at: new Date('2027-03-30T10:00:00+02:00'), daysAhead: 3 },
  ]);
});

test('a reminder whose hour has passed is left out', () => {
  expect(planReminders(['2027-01-20', '2027-01-08'], now).map(({ at }) => dayOf(at))).toEqual([
    '2027-01-17',
  ]);
});

test('a day has one reminder, for the more pressing date', () => {
  const reminders = planReminders(['2027-02-04', '2027-02-15', '2027-02-15'], now);
  expect(reminders.map(({ at, daysAhead }) => [dayOf(at), daysAhead])).toEqual([
    ['2027-01-21', 14],
    ['2027-02-01', 3],
    ['2027-02-12', 3],
  ]);
});

test('of more than 64 reminders, the soonest are kept', () => {
  const dates = Array.from({ length: 500 }, (_, days) => shiftDay('2028-06-01', -days));
  const days = planReminders(dates, now).map(({ at }) => dayOf(at));
  expect(days).toEqual(Array.from({ length: 64 }, (_, ahead) => shiftDay('2027-01-07', ahead)));
});
