import { parseBudget } from '@gift-discovery/domain/money';
import * as z from 'zod';

/** Reads what was typed in a budget field as cents. */
export const typedBudgetSchema = z.string().transform((typed, context) => {
  const reading = parseBudget(typed);
  if ('cents' in reading) return reading.cents;
  context.addIssue({ code: 'custom', params: { rule: reading.problem } });
  return z.NEVER;
});
