import { eventInputSchema, eventPatchSchema, eventSchema } from '@gift-discovery/domain/api/events';
import { pageOf } from '@gift-discovery/domain/api/fields';

import { allowConditionalReads } from '../http/conditional';
import { idParams, noContent, type Routes } from '../http/route-types';
import { addEvent, changeEvent, listEvents, readEvent, removeEvent } from './events';

const response = { 200: eventSchema };

export const eventRoutes: Routes = (app, context) => {
  const { db } = context;
  allowConditionalReads(app);

  app.get(
    '/events',
    { schema: { summary: 'List own events by date', response: { 200: pageOf(eventSchema) } } },
    async ({ caller }) => ({ items: await listEvents(db, caller) }),
  );

  app.post(
    '/events',
    { schema: { summary: 'Add an event', body: eventInputSchema, response } },
    ({ caller, body }) => addEvent(context, caller, body),
  );

  app.get(
    '/events/:id',
    { schema: { summary: 'Read an own event', params: idParams, response } },
    ({ caller, params }) => readEvent(db, caller, params.id),
  );

  app.patch(
    '/events/:id',
    { schema: { summary: 'Change an event', params: idParams, body: eventPatchSchema, response } },
    ({ caller, params, body }) => changeEvent(context, caller, params.id, body),
  );

  app.delete(
    '/events/:id',
    {
      schema: {
        summary: 'Delete an event with all that is attached to it',
        params: idParams,
        response: noContent,
      },
    },
    ({ caller, params }) => removeEvent(context, caller, params.id),
  );
};
