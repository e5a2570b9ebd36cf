import { instantOn, type Day } from '@gift-discovery/domain/days';
import {
  formatAmount,
  formatBudget,
  formatPrice,
  type MoneyLocale,
} from '@gift-discovery/domain/money';
import type { Language } from '@gift-discovery/domain/vocabulary';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';

const dayStyles = {
  /** 18 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 18 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 18 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 18 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Monday 18 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof dayStyles;

// Making a formatter crosses to native code on Hermes, too slow for every row of a list.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

function formatDay(day: Day, style: DayStyle, locale: string): string {
  const key = `${locale} ${style}`;
  const formatter = dayFormatters.get(key) ?? new Intl.DateTimeFormat(locale, dayStyles[style]);
  dayFormatters.set(key, formatter);
  return formatter.format(instantOn(day));
}

export interface Format {
  language: Language;
  locale: string;
  price: (cents: number) => string;
  /** Like a price, but with cents only when there are some. */
  amount: (cents: number) => string;
  budget: (minCents: number, maxCents: number) => string;
  day: (day: Day, style: DayStyle) => string;
}

/** Money and dates as they are written in the user's language and country. */
export function useFormat(): Format {
  const language = useTranslation().i18n.language as Language;
  const country = useAppSelector((state) => selectUser(state)?.country ?? 'FR');
  const money: MoneyLocale = `${language}-${country}`;
  // Not every device knows English as written in France or Belgium, and would put the month first.
  const locale = language === 'en' ? 'en-GB' : money;
  return {
    language,
    locale,
    price: (cents) => formatPrice(cents, money),
    amount: (cents) => formatAmount(cents, money),
    budget: (minCents, maxCents) => formatBudget(minCents, maxCents, money),
    day: (day, style) => formatDay(day, style, locale),
  };
}
