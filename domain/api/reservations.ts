import * as z from 'zod';

import { eventOutlineSchema } from './events';
import { idSchema, productIdSchema, tokenSchema } from './fields';
import { productSchema } from './products';

export const reservationInputSchema = z.object({
  token: tokenSchema.optional(),
  eventId: idSchema.optional().describe("Instead of a token, for the event's owner."),
  productId: productIdSchema,
  bought: z.boolean().optional(),
});
export type ReservationInput = z.infer<typeof reservationInputSchema>;

export const reservationSchema = z.object({
  id: z.string(),
  name: z.string(),
  mine: z.boolean(),
  bought: z.boolean(),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const giftToBuySchema = reservationSchema.extend({
  product: productSchema,
  ownerName: z.string(),
  event: eventOutlineSchema.nullable().describe('Null on a wishlist, and once the link has ended.'),
  token: z
    .string()
    .nullable()
    .describe("Null on the caller's own event, and once the link has ended."),
  standing: z.enum(['listed', 'unlisted', 'link_ended']),
});
export type GiftToBuy = z.infer<typeof giftToBuySchema>;
