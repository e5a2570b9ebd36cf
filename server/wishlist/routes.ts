import { pageOf } from '@gift-discovery/domain/api/fields';
import { wishInputSchema, wishSchema } from '@gift-discovery/domain/api/wishlist';

import { viewerOf } from '../catalog/viewer';
import { allowConditionalReads } from '../http/conditional';
import { answerItems } from '../http/outlines';
import { noContent, productParams, type Routes } from '../http/route-types';
import { addWish, listWishes, removeWish } from './wishes';

export const wishlistRoutes: Routes = (app, context) => {
  const { db, settings } = context;
  allowConditionalReads(app);

  app.get(
    '/wishlist',
    { schema: { summary: 'List wishes, newest first', response: { 200: pageOf(wishSchema) } } },
    async ({ caller }, reply) => answerItems(context, reply, await listWishes(db, caller)),
  );

  app.put(
    '/wishlist/:productId',
    {
      schema: {
        summary: 'Wish for a product, or change the note that friends see',
        params: productParams,
        body: wishInputSchema,
        response: { 200: wishSchema },
      },
    },
    (request) =>
      addWish(context, request.caller, viewerOf(request, settings), {
        ...request.body,
        ...request.params,
      }),
  );

  app.delete(
    '/wishlist/:productId',
    {
      schema: {
        summary: 'Remove a wish and its Super Like',
        params: productParams,
        response: noContent,
      },
    },
    ({ caller, params }) => removeWish(db, caller, params.productId),
  );
};
