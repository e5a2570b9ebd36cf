import fc from 'fast-check';
import { expect, test } from 'vitest';

import { budgetText, formatBudget, formatPrice, parseBudget } from './money';
import { languages } from './vocabulary';

test.each([
  ['12,34', 1234],
  ['12.34', 1234],
  ['12,5', 1250],
  ['19.99', 1999],
  ['0', 0],
  ['30 €', 3000],
  ['€30', 3000],
  [' € 30,- ', 3000],
  ['30 euros', 3000],
  ['1 000', 100_000],
  ['1\u00a0000', 100_000],
  ['1\u202f000,00\u00a0€', 100_000],
  ['1\u2009000', 100_000],
  ['1.000,00', 100_000],
  ['1,000.00', 100_000],
])('a budget typed as "%s" is %i cents', (typed, cents) => {
  expect(parseBudget(typed)).toEqual({ cents });
});

test.each(['1.000', '1,000', '12,345', '1 00', '30-60', '-5', '1e2', '$30', '€30€', 'trente'])(
  'a budget typed as "%s" is refused as unclear rather than guessed',
  (typed) => {
    expect(parseBudget(typed)).toEqual({ problem: 'budget_unclear' });
  },
);

test('a missing budget and one past €1000 each get their own answer', () => {
  expect(parseBudget(' € ')).toEqual({ problem: 'budget_missing' });
  expect(parseBudget('1000,01')).toEqual({ problem: 'budget_out_of_range' });
});

test('what a budget field shows is read back to the cent', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.constantFrom(...languages), (cents, language) => {
      expect(parseBudget(budgetText(cents, language))).toEqual({ cents });
    }),
    { seed: 25 },
  );
});

test.each([
  ['fr-FR', '39,90 €', '30–60,50 €'],
  ['fr-BE', '39,90 €', '30–60,50 €'],
  ['nl-BE', '€ 39,90', '€ 30–60,50'],
  ['en-FR', '€39.90', '€30–60.50'],
] as const)('in %s a price reads %s and a budget %s', (locale, price, budget) => {
  expect(formatPrice(3990, locale).replace(/\s/, ' ')).toBe(price);
  expect(formatBudget(3000, 6050, locale).replace(/\s/, ' ')).toBe(budget);
});
