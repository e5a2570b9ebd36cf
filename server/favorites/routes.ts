import { favoriteInputSchema, favoriteSchema } from '@gift-discovery/domain/api/favorites';
import { pageOf } from '@gift-discovery/domain/api/fields';

import { viewerOf } from '../catalog/viewer';
import { allowConditionalReads } from '../http/conditional';
import { answerItems } from '../http/outlines';
import { noContent, productParams, type Routes } from '../http/route-types';
import { listFavorites, removeFavorite, saveFavorite } from './favorites';

export const favoriteRoutes: Routes = (app, context) => {
  const { db, settings } = context;
  allowConditionalReads(app);

  app.get(
    '/favorites',
    {
      schema: {
        summary: 'List favorites, newest first',
        response: { 200: pageOf(favoriteSchema) },
      },
    },
    async ({ caller }, reply) => answerItems(context, reply, await listFavorites(db, caller)),
  );

  app.put(
    '/favorites/:productId',
    {
      schema: {
        summary: 'Save a product, or change its private note and people',
        params: productParams,
        body: favoriteInputSchema,
        response: { 200: favoriteSchema },
      },
    },
    (request) =>
      saveFavorite(context, request.caller, viewerOf(request, settings), {
        ...request.body,
        ...request.params,
      }),
  );

  app.delete(
    '/favorites/:productId',
    { schema: { summary: 'Remove a favorite', params: productParams, response: noContent } },
    ({ caller, params }) => removeFavorite(db, caller, params.productId),
  );
};
