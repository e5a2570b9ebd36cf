import * as z from 'zod';

import { limits } from '../limits';
import { occasions } from '../occasions';
import { countries, relationships } from '../vocabulary';
import { idSchema, pageOf } from './fields';
import { productSchema } from './products';

const centsInQuery = z.coerce.number<number>().int().min(0).max(limits.budgetCents);

export const deckQuerySchema = z.object({
  country: z.enum(countries).optional().describe("The profile's country applies in any case."),
  occasion: z.enum(occasions).optional(),
  relationship: z.enum([...relationships, 'any']).optional(),
  min: centsInQuery.optional(),
  max: centsInQuery.optional(),
  eventId: idSchema.optional(),
  cursor: z.string().max(4000).optional(),
  exclude: z
    .string()
    .max(4000)
    .optional()
    .describe(
      'Comma-separated ids of cards that the caller holds, which this page and its cursors leave out.',
    ),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.largestDeckPage)
    .default(limits.deckPage),
});
export type DeckQuery = z.input<typeof deckQuerySchema>;

const reasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('similar'), title: z.string().describe('What the caller liked.') }),
  z.object({ kind: z.literal('popular') }),
]);
export type Reason = z.infer<typeof reasonSchema>;

const cardSchema = productSchema.extend({
  reason: reasonSchema.nullable(),
  likedBy: z.array(z.string()).describe('Others on the event who already like it.'),
});
export type Card = z.infer<typeof cardSchema>;

export const deckPageSchema = pageOf(cardSchema).extend({
  relationship: z.enum(relationships).nullable().describe('The one that was applied.'),
});
export type DeckPage = z.infer<typeof deckPageSchema>;
