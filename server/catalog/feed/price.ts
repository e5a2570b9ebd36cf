import { endOfDay } from 'date-fns/endOfDay';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { parseEuros } from '@gift-discovery/domain/money';

import type { FeedRow } from './columns';
import { Skip } from './skip';

const HIGHEST_CENTS = 100_000_000;
const EURO = /^(€|eur(os?)?)$/i;
const OTHER_CURRENCY = /(?!€)\p{Sc}|(?<![a-z])(?!eur|ttc|btw)([a-z]{3}|kr)(?![a-z])/iu;
/** Shop databases export "19.990000". Three decimals may be thousands, and stay unclear. */
const PADDING = /(?<=[.,]\d\d)0{2,}(?!\d)/;
const SIGN_AS_COMMA = /(?<=\d)\s?€\s?(?=\d\d$)/;
const TAX_INCLUDED = /\s*(ttc|incl\.? btw)$/i;
const DAY_LENGTH = 'YYYY-MM-DD'.length;

function centsOf(text: string): number {
  const cents = parseEuros(
    text.replace(TAX_INCLUDED, '').replace(SIGN_AS_COMMA, ',').replace(PADDING, ''),
  );
  if (cents !== undefined) return cents;
  throw OTHER_CURRENCY.test(text)
    ? new Skip('the price is not in euros', text)
    : new Skip('the price is unclear: write it as 1299.00 or 1299,00', text);
}

function regularCents({ price, price_cents: cents }: FeedRow['cells']): number {
  if (cents) {
    if (/^\d+([.,]0)?$/.test(cents)) return parseInt(cents);
    throw new Skip('priceCents is not a whole number', cents);
  }
  if (price) return centsOf(price);
  throw new Skip('no price');
}

function isOnSale(dates: string | undefined, now: Date): boolean {
  if (!dates) return true;
  const [from = '', to = ''] = dates.split('/').map((date) => date.trim());
  const start = parseISO(from);
  const end = to.length > DAY_LENGTH ? parseISO(to) : endOfDay(parseISO(to));
  if (from.length < DAY_LENGTH || !isValid(start) || !isValid(end)) {
    throw new Skip('the sale dates are unclear: write them as 2027-01-31/2027-02-14', dates);
  }
  return start <= now && now <= end;
}

/** What a buyer pays at that moment, before shipping. */
export function readPrice(cells: FeedRow['cells'], now: Date): number {
  if (cells.currency && !EURO.test(cells.currency)) {
    throw new Skip('the price is not in euros', cells.currency);
  }
  const regular = regularCents(cells);
  const sale = cells.sale_price && isOnSale(cells.sale_dates, now) ? centsOf(cells.sale_price) : 0;
  const cents = sale > 0 ? Math.min(sale, regular) : regular;
  if (cents > 0 && cents <= HIGHEST_CENTS) return cents;
  throw new Skip('the price is zero or over a million euros', cells.price_cents ?? cells.price);
}
