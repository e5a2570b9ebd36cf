import * as z from 'zod';

import { idSchema, instantSchema, noteSchema, relationIdsSchema } from './fields';
import { productSchema } from './products';

export const favoriteInputSchema = z.object({
  note: noteSchema.optional(),
  relationIds: relationIdsSchema.optional(),
  /** The event whose deck showed it, which then learns from it for this user alone. */
  fromEventId: idSchema.nullish(),
  restore: z
    .object({ createdAt: instantSchema, savedPriceCents: z.int32().min(0) })
    .optional()
    .describe('Puts a removed favorite back as it was. Ignored when the favorite exists.'),
});
export type FavoriteInput = z.infer<typeof favoriteInputSchema>;

export const favoriteSchema = z.object({
  product: productSchema,
  note: z.string().nullable(),
  relationIds: z.array(z.string()),
  fromEventId: z.string().nullish(),
  savedPriceCents: z.int(),
  createdAt: z.string(),
});
export type Favorite = z.infer<typeof favoriteSchema>;
