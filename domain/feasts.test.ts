import fc from 'fast-check';
import { expect, test } from 'vitest';

import { daysBetween, shiftDay } from './days';
import { feastDay, isFeast, nextFeastDay, variesByCustom } from './feasts';
import { occasions } from './occasions';
import { customs } from './vocabulary';

const years = Array.from({ length: 74 }, (_, index) => 2027 + index);
const isSunday = (day) => new Date(day).getUTCDay() === 0;

/** Easter by its epact, a route to the date that shares no step with the one under test. */
function easterByEpact(year) {
  const golden = (year % 19) + 1;
  const century = Math.floor(year / 100) + 1;
  const solar = Math.floor((3 * century) / 4) - 12;
  const lunar = Math.floor((8 * century + 5) / 25) - 5;
  let epact = (11 * golden + 20 + lunar - solar) % 30;
  if (epact === 24 || (epact === 25 && golden > 11)) epact += 1;
  const fullMoon = 44 - epact + (epact > 23 ? 30 : 0);
  const sunday = fullMoon + 7 - ((Math.floor((5 * year) / 4) - solar - 10 + fullMoon) % 7);
  return new Date(Date.UTC(year, 2, sunday)).toISOString().slice(0, 10);
}

test.each([
  ['new_year', 'FR', '2027-01-01'],
  ['valentines', 'BE', '2027-02-14'],
  ['saint_nicholas', 'Antwerp', '2027-12-06'],
  ['christmas', 'FR', '2027-12-25'],
  ['mothers_day', 'Antwerp', '2027-08-15'],
  ['fathers_day', 'Antwerp', '2027-03-19'],
  ['easter', 'FR', '2038-04-25'],
  ['mothers_day', 'FR', '2027-05-30'],
  ['mothers_day', 'FR', '2023-06-04'],
] as const)('%s by the custom of %s falls on %s', (occasion, custom, day) => {
  expect(feastDay(occasion, custom, Number(day.slice(0, 4)))).toBe(day);
});

test('Easter is the Gregorian one from 2027 to 2100', () => {
  expect(years.map((year) => feastDay('easter', 'BE', year))).toEqual(years.map(easterByEpact));
});

test.each([
  ['mothers_day', 'BE', '05-08'],
  ['fathers_day', 'BE', '06-08'],
  ['fathers_day', 'FR', '06-15'],
  ['grandmothers_day', 'FR', '03-01'],
  ['grandfathers_day', 'FR', '10-01'],
] as const)('%s in %s is the first Sunday from %s, 2027 to 2100', (occasion, custom, earliest) => {
  for (const year of years) {
    const week = Array.from({ length: 7 }, (_, days) => shiftDay(`${year}-${earliest}`, days));
    expect(feastDay(occasion, custom, year)).toBe(week.find(isSunday));
  }
});

test('French Mother’s Day leaves the last Sunday of May only for Pentecost, 2027 to 2100', () => {
  for (const year of years) {
    const lastOfMay = [25, 26, 27, 28, 29, 30, 31].map((day) => `${year}-05-${day}`).find(isSunday);
    const isPentecost = daysBetween(easterByEpact(year), lastOfMay) === 49;
    expect(feastDay('mothers_day', 'FR', year)).toBe(shiftDay(lastOfMay, isPentecost ? 7 : 0));
  }
});

test('the next feast is the first one from today on', () => {
  const days = fc.nat(74 * 365).map((ahead) => shiftDay('2027-01-01', ahead));
  const feasts = fc.constantFrom(...occasions.filter(isFeast));
  fc.assert(
    fc.property(days, feasts, fc.constantFrom(...customs), (today, feast, custom) => {
      const next = nextFeastDay(feast, custom, today);
      expect(next >= today).toBe(true);
      expect(feastDay(feast, custom, Number(next.slice(0, 4)) - 1) < today).toBe(true);
      expect(nextFeastDay(feast, custom, next)).toBe(next);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('only Mother’s and Father’s Day depend on the custom', () => {
  expect(occasions.filter(variesByCustom)).toEqual(['mothers_day', 'fathers_day']);
});

test('a Belgian may plan the French grandmothers’ day, and gives the date of a wedding', () => {
  expect(nextFeastDay('grandmothers_day', 'BE', '2027-01-06')).toBe('2027-03-07');
  expect(nextFeastDay('wedding', 'BE', '2027-01-06')).toBeNull();
});
