import * as z from 'zod';

import { noteSchema, productIdSchema, tokenSchema } from './fields';
import { productSchema } from './products';
import { reservationSchema } from './reservations';

export const suggestionInputSchema = z.object({
  token: tokenSchema,
  productId: productIdSchema,
  note: noteSchema.optional(),
  surprise: z.boolean().optional().describe('On wishlists only.'),
});
export type SuggestionInput = z.infer<typeof suggestionInputSchema>;

export const suggestionSchema = z.object({
  id: z.string(),
  product: productSchema,
  name: z.string(),
  note: z.string().nullable(),
  surprise: z.boolean(),
  mine: z.boolean(),
  reservation: reservationSchema.nullable(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** How many suggested products await the owner's answer on one list. */
export const suggestionCountSchema = z.object({ eventId: z.string().nullable(), count: z.int() });
export type SuggestionCount = z.infer<typeof suggestionCountSchema>;
