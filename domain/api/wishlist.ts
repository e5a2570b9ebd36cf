import * as z from 'zod';

import { wishSources } from '../vocabulary';
import { noteSchema } from './fields';
import { productSchema } from './products';

export const wishInputSchema = z.object({ note: noteSchema.optional() });
export type WishInput = z.infer<typeof wishInputSchema>;

export const wishSchema = z.object({
  product: productSchema,
  source: z.enum(wishSources),
  note: z.string().nullable(),
  createdAt: z.string(),
});
export type Wish = z.infer<typeof wishSchema>;
