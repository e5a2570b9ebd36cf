import { type Day, dayFrom, instantOn, nextYearly, shiftDay } from './days';
import { type DateRule, type Occasion, occasionTraits } from './occasions';
import type { Country, Custom } from './vocabulary';

const DAYS_FROM_EASTER_TO_PENTECOST = 49;

/** The date of a feast, or null for an occasion whose date the user gives. */
export function feastDay(occasion: Occasion, custom: Custom, year: number): Day | null {
  const rule = ruleOf(occasion, custom);
  return rule && applyRule(rule, year);
}

export function nextFeastDay(occasion: Occasion, custom: Custom, from: Day): Day | null {
  const rule = ruleOf(occasion, custom);
  return rule && nextYearly((year) => applyRule(rule, year), from);
}

export function isFeast(occasion: Occasion): boolean {
  return occasionTraits[occasion].dates !== null;
}

export function isCustomary(occasion: Occasion, custom: Custom): boolean {
  const country: Country = custom === 'Antwerp' ? 'BE' : custom;
  return occasionTraits[occasion].customaryIn.includes(country);
}

export function variesByCustom(occasion: Occasion): boolean {
  return new Set(Object.values(occasionTraits[occasion].dates ?? {})).size > 1;
}

/** A feast kept in one place only has that place's date everywhere: a grandmother may live there. */
function ruleOf(occasion: Occasion, custom: Custom): DateRule | null {
  const { dates } = occasionTraits[occasion];
  return dates?.[custom] ?? Object.values(dates ?? {})[0] ?? null;
}

function applyRule(rule: DateRule, year: number): Day {
  switch (rule.kind) {
    case 'fixed':
      return dayFrom(year, rule.month, rule.day);
    case 'nthSunday':
      return nthSunday(year, rule.month, rule.nth);
    case 'easter':
      return easterSunday(year);
    case 'frenchMothersDay':
      return frenchMothersDay(year);
  }
}

function nthSunday(year: number, month: number, nth: number): Day {
  const firstWeekday = instantOn(dayFrom(year, month, 1)).getDay();
  const firstSunday = 1 + ((7 - firstWeekday) % 7);
  return dayFrom(year, month, firstSunday + 7 * (nth - 1));
}

function frenchMothersDay(year: number): Day {
  const firstSundayOfJune = nthSunday(year, 6, 1);
  const lastSundayOfMay = shiftDay(firstSundayOfJune, -7);
  const pentecost = shiftDay(easterSunday(year), DAYS_FROM_EASTER_TO_PENTECOST);
  return lastSundayOfMay === pentecost ? firstSundayOfJune : lastSundayOfMay;
}

/** The Gregorian computus: the first Sunday after the first ecclesiastical full moon of spring. */
function easterSunday(year: number): Day {
  const lunarCycleYear = year % 19;
  const century = Math.floor(year / 100);
  const skippedLeapDays = century - Math.floor(century / 4);
  const lunarDrift = Math.floor((8 * century + 13) / 25);
  const moonOffset = (19 * lunarCycleYear + 15 + skippedLeapDays - lunarDrift) % 30;
  const comesADayEarly = moonOffset === 29 || (moonOffset === 28 && lunarCycleYear > 10);
  const fullMoon = shiftDay(dayFrom(year, 3, 21), moonOffset - (comesADayEarly ? 1 : 0));
  return shiftDay(fullMoon, 7 - instantOn(fullMoon).getDay());
}
