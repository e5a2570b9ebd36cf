import { and, eq } from 'drizzle-orm';
import * as z from 'zod';

import { productIdSchema } from '@gift-discovery/domain/api/fields';
import { productSchema } from '@gift-discovery/domain/api/products';

import { products } from '../db/schema/catalog';
import { notFound } from '../http/refusal';
import type { Routes } from '../http/route-types';
import { suitsAge } from './adults-only';
import { demoRoutes } from './demo/routes';
import { productColumns, toProduct } from './products';
import { viewerOf } from './viewer';

export const catalogRoutes: Routes = (app, context) => {
  const { db, settings } = context;

  app.get(
    '/products/:id',
    {
      schema: {
        summary: 'One product, also when it is no longer sold',
        params: z.object({ id: productIdSchema }),
        response: { 200: productSchema },
      },
    },
    async (request) => {
      const [row] = await db
        .select(productColumns)
        .from(products)
        .where(and(eq(products.id, request.params.id), suitsAge(request.caller)));
      if (!row) throw notFound('product');
      return toProduct(row, viewerOf(request, settings));
    },
  );

  return demoRoutes(app, context);
};
