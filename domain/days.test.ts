import { afterEach, describe, expect, test, vi } from 'vitest';

import { dayOf, daysBetween, instantOn, shiftDay } from './days';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/Paris', '2027-03-13T23:30:00Z', '2027-03-14'],
  ['Europe/Brussels', '2027-12-31T22:59:00Z', '2027-12-31'],
  ['America/Martinique', '2028-01-01T03:30:00Z', '2027-12-31'],
  ['Indian/Reunion', '2027-12-31T20:30:00Z', '2028-01-01'],
])('in %s, the day at %s is the one on the wall: %s', (zone, instant, day) => {
  vi.stubEnv('TZ', zone);
  expect(dayOf(new Date(instant))).toBe(day);
});

describe.each(['Europe/Brussels', 'America/Martinique', 'Indian/Reunion'])('in %s', (zone) => {
  test.each([
    ['across the spring clock change', '2027-03-27', '2027-03-29', 2],
    ['across the autumn clock change', '2027-10-30', '2027-11-01', 2],
    ['on the day itself', '2027-05-09', '2027-05-09', 0],
    ['on 31 December', '2027-12-31', '2028-01-01', 1],
    ['over a leap day', '2028-02-28', '2028-03-01', 2],
    ['backwards', '2027-03-29', '2027-03-28', -1],
  ])('days are counted on the calendar %s', (_, from, to, days) => {
    vi.stubEnv('TZ', zone);
    expect(daysBetween(from, to)).toBe(days);
    expect(shiftDay(from, days)).toBe(to);
  });

  test('every day of a year comes back unshifted from a Date', () => {
    vi.stubEnv('TZ', zone);
    const days = Array.from({ length: 365 }, (_, index) =>
      new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
    );
    expect(days.map((day) => dayOf(instantOn(day)))).toEqual(days);
  });
});
