import { pageOf } from '@gift-discovery/domain/api/fields';
import {
  relationInputSchema,
  relationPatchSchema,
  relationSchema,
} from '@gift-discovery/domain/api/relations';

import { allowConditionalReads } from '../http/conditional';
import { idParams, noContent, type Routes } from '../http/route-types';
import { addRelation, changeRelation, listRelations, removeRelation } from './relations';

const response = { 200: relationSchema };

export const relationRoutes: Routes = (app, context) => {
  const { db } = context;
  allowConditionalReads(app);

  app.get(
    '/relations',
    { schema: { summary: 'List relations by name', response: { 200: pageOf(relationSchema) } } },
    async ({ caller }) => ({ items: await listRelations(db, caller) }),
  );

  app.post(
    '/relations',
    { schema: { summary: 'Add a relation', body: relationInputSchema, response } },
    ({ caller, body }) => addRelation(db, caller, body),
  );

  app.patch(
    '/relations/:id',
    {
      schema: {
        summary: 'Change a relation',
        params: idParams,
        body: relationPatchSchema,
        response,
      },
    },
    ({ caller, params, body }) => changeRelation(db, caller, params.id, body),
  );

  app.delete(
    '/relations/:id',
    { schema: { summary: 'Delete a relation', params: idParams, response: noContent } },
    ({ caller, params }) => removeRelation(context, caller, params.id),
  );
};
