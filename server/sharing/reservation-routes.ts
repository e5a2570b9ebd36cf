import { pageOf } from '@gift-discovery/domain/api/fields';
import {
  giftToBuySchema,
  reservationInputSchema,
  reservationSchema,
} from '@gift-discovery/domain/api/reservations';

import { viewerOf } from '../catalog/viewer';
import { idParams, noContent, type Routes } from '../http/route-types';
import { listGiftsToBuy, release, reserve } from './reservations';

export const reservationRoutes: Routes = (app, context) => {
  const { db, settings } = context;

  app.put(
    '/reservations',
    {
      schema: {
        summary: 'Reserve a listed or suggested product, or mark it as bought',
        body: reservationInputSchema,
        response: { 200: reservationSchema },
      },
    },
    ({ caller, body }) => reserve(context, caller, body),
  );

  app.get(
    '/reservations',
    {
      schema: {
        summary: 'List own reservations, across lists',
        response: { 200: pageOf(giftToBuySchema) },
      },
    },
    async (request) => ({
      items: await listGiftsToBuy(db, request.caller, viewerOf(request, settings)),
    }),
  );

  app.delete(
    '/reservations/:id',
    { schema: { summary: 'Release a reservation', params: idParams, response: noContent } },
    ({ caller, params }) => release(db, caller, params.id),
  );
};
