import * as z from 'zod';

import { reactionKinds } from '../vocabulary';
import { idSchema, instantSchema, productIdSchema } from './fields';
import { productSchema } from './products';

export const reactionInputSchema = z.object({
  id: idSchema.optional(),
  productId: productIdSchema,
  eventId: idSchema.nullable().default(null),
  kind: z.enum(reactionKinds),
  at: instantSchema.optional(),
});
export type ReactionInput = z.infer<typeof reactionInputSchema>;

export const reactionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  productId: z.string(),
  eventId: z.string().nullable(),
  kind: z.enum(reactionKinds),
  at: z.string(),
  createdAt: z.string(),
});
export type Reaction = z.infer<typeof reactionSchema>;

/** A "For me" Like. `id` is the reaction's. */
export const likeSchema = z.object({ id: z.string(), product: productSchema, at: z.string() });
export type Like = z.infer<typeof likeSchema>;
