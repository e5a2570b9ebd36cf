import { eventInputSchema } from '@gift-discovery/domain/api/events';
import { daySchema, rule } from '@gift-discovery/domain/api/fields';
import type { Day } from '@gift-discovery/domain/days';
import { variesByCustom } from '@gift-discovery/domain/feasts';
import { customs } from '@gift-discovery/domain/vocabulary';
import * as z from 'zod';

import { i18n } from '@/locales/i18n';

import { typedBudgetSchema } from './typedBudget';

const { title, occasion } = eventInputSchema.shape;

/** "Today or later" holds for a new date only, so that a past event can still be edited. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the form's types are inferred from it
export function eventFormSchema(today: Day, savedDate?: Day) {
  return z
    .object({
      title,
      occasion,
      custom: z.enum(customs),
      relationIds: z.array(z.string()),
      date: daySchema.refine((date) => date >= today || date === savedDate, {
        error: () => i18n.t('events.editor.pastDate'),
      }),
      min: typedBudgetSchema,
      max: typedBudgetSchema,
    })
    .refine(({ min, max }) => min <= max, rule('budget_order', ['max']))
    .transform(({ min, max, custom, ...event }) => ({
      ...event,
      budgetMinCents: min,
      budgetMaxCents: max,
      custom: variesByCustom(event.occasion) ? custom : null,
    }));
}

export type EventFormValues = z.input<ReturnType<typeof eventFormSchema>>;
export type EventFormOutput = z.output<ReturnType<typeof eventFormSchema>>;
