import { limits } from './limits';
import type { Country, Language } from './vocabulary';

export type MoneyLocale = `${Language}-${Country}`;
type BudgetProblem = 'budget_missing' | 'budget_unclear' | 'budget_out_of_range';
export type BudgetReading = { cents: number } | { problem: BudgetProblem };

const CURRENCY = /^(?:€|eur(?:os?)?)|(?:€|eur(?:os?)?)$/i;

/**
 * Each captures the euros, then the cents. A point or comma groups thousands only when the other
 * one marks the cents: alone, "1.000" is a thousand euros in Ghent and one euro in London.
 */
const NOTATIONS = [
  /^(\d+)(?:[.,](\d{0,2}|-))?$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2}|-)$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
];

/** An amount as people write it, in cents. Undefined when blank or unclear. */
export function parseEuros(text: string): number | undefined {
  const amount = withoutCurrency(text);
  const match = NOTATIONS.map((notation) => notation.exec(amount)).find(Boolean);
  if (!match) return undefined;
  const [, euros = '', decimals = ''] = match;
  return Number(digitsOf(euros) + digitsOf(decimals).padEnd(2, '0'));
}

export function parseBudget(typed: string): BudgetReading {
  if (withoutCurrency(typed) === '') return { problem: 'budget_missing' };
  const cents = parseEuros(typed);
  if (cents === undefined) return { problem: 'budget_unclear' };
  return cents > limits.budgetCents ? { problem: 'budget_out_of_range' } : { cents };
}

function withoutCurrency(text: string): string {
  return text.trim().replace(CURRENCY, '').trim();
}

function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/** What a budget field shows for a stored amount. `parseBudget` reads it back exactly. */
export function budgetText(cents: number, language: Language): string {
  const euros = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return language === 'en' ? euros : euros.replace('.', ',');
}

// Making a formatter crosses to native code on Hermes, too slow for every row of a list.
const formatters = new Map<string, Intl.NumberFormat>();

function formatEuros(cents: number, locale: MoneyLocale, decimals: number): string {
  const key = `${locale} ${decimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(key, formatter);
  return formatter.format(cents / 100);
}

/** A price tag, always with its cents. */
export function formatPrice(cents: number, locale: MoneyLocale): string {
  return formatEuros(cents, locale, 2);
}

/** A budget or a difference: cents show only when there are some. */
export function formatAmount(cents: number, locale: MoneyLocale): string {
  return formatEuros(cents, locale, cents % 100 === 0 ? 0 : 2);
}

/** "€30–60" or "30–60 €": the sign stands once, on the side where the locale puts it. */
export function formatBudget(minCents: number, maxCents: number, locale: MoneyLocale): string {
  const min = formatAmount(minCents, locale);
  const max = formatAmount(maxCents, locale);
  return minCents === maxCents ? min : `${min.replace(/\s*€$/, '')}–${max.replace(/^€\s*/, '')}`;
}
