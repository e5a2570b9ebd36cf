import * as z from 'zod';

import { eventOutlineSchema } from './events';
import { idSchema } from './fields';
import { productSchema } from './products';
import { reservationSchema } from './reservations';
import { suggestionSchema } from './suggestions';

const targetSchema = z.enum(['wishlist', 'event']);

export const inviteInputSchema = z.object({ target: targetSchema, eventId: idSchema.nullish() });
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const linkSchema = z.object({
  token: z.string(),
  url: z.string(),
  target: targetSchema,
  eventId: z.string().nullable(),
  members: z.array(z.object({ id: z.string(), name: z.string(), joinedAt: z.string() })),
});
export type Link = z.infer<typeof linkSchema>;

export const entrySchema = z.object({
  product: productSchema,
  note: z.string().nullable(),
  likedBy: z.array(z.string()),
  likedByAll: z.boolean().describe('By the owner and every member, of whom there is at least one.'),
  myLike: z
    .object({ id: z.string(), top: z.boolean() })
    .nullable()
    .describe("The caller's Like or Super Like."),
  top: z.boolean(),
  reservation: reservationSchema.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

export const membershipSchema = z.object({
  token: z.string(),
  target: targetSchema,
  ownerName: z.string(),
  event: eventOutlineSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const sharedListSchema = membershipSchema.omit({ token: true }).extend({
  isOwner: z.boolean(),
  items: z.array(entrySchema),
  suggestions: z.array(suggestionSchema),
});
export type SharedList = z.infer<typeof sharedListSchema>;
