import { rule } from '@gift-discovery/domain/api/fields';
import { budgetText } from '@gift-discovery/domain/money';
import { occasions } from '@gift-discovery/domain/occasions';
import type { Language } from '@gift-discovery/domain/vocabulary';
import * as z from 'zod';

import { typedBudgetSchema } from './typedBudget';
import type { Budget } from './widerBudget';

/** An occasion and a budget, as the deck and Favorites both filter. */
export const filtersFormSchema = z
  .object({
    occasion: z.enum(occasions).nullable(),
    minCents: typedBudgetSchema,
    maxCents: typedBudgetSchema,
  })
  .refine(({ minCents, maxCents }) => minCents <= maxCents, rule('budget_order', ['maxCents']));

export function asTyped<Filters extends Budget>(
  filters: Filters,
  language: Language,
): Omit<Filters, keyof Budget> & Record<keyof Budget, string> {
  return {
    ...filters,
    minCents: budgetText(filters.minCents, language),
    maxCents: budgetText(filters.maxCents, language),
  };
}
