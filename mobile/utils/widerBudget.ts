import { limits } from '@gift-discovery/domain/limits';

export interface Budget {
  minCents: number;
  maxCents: number;
}

const stepCents = 500;
const lowestWidenedMax = 2000;

/** Half the minimum and twice the maximum, out to the next five euros. */
export function widerBudget({ minCents, maxCents }: Budget): Budget {
  const doubled = Math.ceil((maxCents * 2) / stepCents) * stepCents;
  return {
    minCents: Math.floor(minCents / 2 / stepCents) * stepCents,
    maxCents: Math.min(limits.budgetCents, Math.max(lowestWidenedMax, doubled)),
  };
}
