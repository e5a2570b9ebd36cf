import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { idSchema, productIdSchema } from '@gift-discovery/domain/api/fields';

import type { Context } from '../context';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one subject's routes. */
export type Routes = (app: App, context: Context) => void | Promise<void>;

/** The response of a route that has nothing to say. */
export const noContent = { 204: z.void().describe('Done.') };

export const idParams = z.object({ id: idSchema });
export const listQuery = z.object({
  eventId: idSchema.optional().describe('Left out for the wishlist, or "For me".'),
});
export const productParams = z.object({ productId: productIdSchema });
