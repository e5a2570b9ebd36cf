import * as z from 'zod';

import { deckPageSchema, deckQuerySchema } from '@gift-discovery/domain/api/deck';
import { pageOf, productIdSchema } from '@gift-discovery/domain/api/fields';
import { productSchema } from '@gift-discovery/domain/api/products';

import { toProduct } from '../catalog/products';
import { readRevision } from '../catalog/revision';
import { viewerOf } from '../catalog/viewer';
import { notFound } from '../http/refusal';
import type { Routes } from '../http/route-types';
import { dealer } from './deal';
import { passesFilters } from './index/filters';
import { Learner } from './learner';
import { rowReader } from './rows';
import { openTo } from './scope';
import { slotOf } from './slots';

export const deckRoutes: Routes = (app, context) => {
  const learner = new Learner(context);
  const rows = rowReader(context.db);
  const deal = dealer(context.db, learner, rows);
  app.addHook('onListen', () => void learner.catchUp());
  app.addHook('onClose', () => learner.stop());

  app.get(
    '/products',
    {
      schema: {
        summary: 'Deal the next cards for the caller, or for an event',
        querystring: deckQuerySchema,
        response: { 200: deckPageSchema },
      },
    },
    (request) => deal(request.caller, request.query, viewerOf(request, context.settings)),
  );

  app.get(
    '/products/:id/similar',
    {
      schema: {
        summary: 'List available products that resemble one, which may itself be withdrawn',
        params: z.object({ id: productIdSchema }),
        response: { 200: pageOf(productSchema) },
      },
    },
    async (request) => {
      const slot = slotOf(request.params.id);
      const filters = openTo(request.caller);
      const revision = await readRevision(context.db);
      const ranker = await learner.rankerAt(revision);
      const slots = await ranker.similarTo(slot, filters);
      const found = await rows.products([slot, ...slots], revision);
      const original = found.get(slot);
      if (!original || (original.adultsOnly && !filters.adult)) throw notFound('product');

      const viewer = viewerOf(request, context.settings);
      const available = slots
        .flatMap((similar) => found.get(similar) ?? [])
        .filter((row) => passesFilters(row, filters));
      return { items: available.map((row) => toProduct(row, viewer)) };
    },
  );
};
