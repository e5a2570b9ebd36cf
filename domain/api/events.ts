import * as z from 'zod';

import { occasions } from '../occasions';
import { customs } from '../vocabulary';
import { budgetSchema, daySchema, idSchema, relationIdsSchema, rule, titleSchema } from './fields';

const eventFields = z.object({
  title: titleSchema,
  occasion: z.enum(occasions),
  date: daySchema,
  budgetMinCents: budgetSchema,
  budgetMaxCents: budgetSchema,
  relationIds: relationIdsSchema.optional(),
  custom: z.enum(customs).nullable().optional().describe("Null follows the owner's custom."),
});

export const eventInputSchema = eventFields
  .extend({ id: idSchema.optional() })
  .refine(
    (event) => event.budgetMinCents <= event.budgetMaxCents,
    rule('budget_order', ['budgetMaxCents']),
  );
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventPatchSchema = eventFields.partial();
export type EventPatch = z.infer<typeof eventPatchSchema>;

/** What an event's members may know of it. */
export const eventOutlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  occasion: z.enum(occasions),
  date: z.string(),
  budgetMinCents: z.int(),
  budgetMaxCents: z.int(),
});
export type EventOutline = z.infer<typeof eventOutlineSchema>;

export const eventSchema = eventOutlineSchema.extend({
  userId: z.string(),
  relationIds: z.array(z.string()),
  custom: z.enum(customs).nullable(),
  createdAt: z.string(),
});
export type GiftEvent = z.infer<typeof eventSchema>;
