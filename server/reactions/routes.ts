import * as z from 'zod';

import { pageOf } from '@gift-discovery/domain/api/fields';
import {
  likeSchema,
  reactionInputSchema,
  reactionSchema,
} from '@gift-discovery/domain/api/reactions';

import { viewerOf } from '../catalog/viewer';
import { allowConditionalReads } from '../http/conditional';
import { idParams, listQuery, noContent, type Routes } from '../http/route-types';
import { reactor } from './react';
import { forgetPasses, listLikes, listReactions, undoReaction } from './reactions';

const cursor = z.string().max(100).optional();

export const reactionRoutes: Routes = (app, context) => {
  const { db, settings } = context;
  allowConditionalReads(app);
  const react = reactor(context);

  app.put(
    '/reactions',
    {
      schema: {
        summary: 'React to a product, and get the reaction that now stands',
        body: reactionInputSchema,
        response: { 200: reactionSchema },
      },
    },
    ({ caller, body }) => react(caller, body),
  );

  app.get(
    '/reactions',
    {
      schema: {
        summary: 'List own reactions in one context, newest first',
        querystring: listQuery.extend({ cursor }),
        response: { 200: pageOf(reactionSchema) },
      },
    },
    ({ caller, query }) => listReactions(db, caller, query),
  );

  app.delete(
    '/reactions/:id',
    { schema: { summary: 'Undo a reaction', params: idParams, response: noContent } },
    ({ caller, params }) => undoReaction(db, caller, params.id),
  );

  app.get(
    '/likes',
    {
      schema: {
        summary: 'List "For me" Likes, newest first',
        querystring: z.object({ cursor }),
        response: { 200: pageOf(likeSchema) },
      },
    },
    (request) => listLikes(db, request.caller, viewerOf(request, settings), request.query.cursor),
  );

  app.delete(
    '/passes',
    { schema: { summary: 'Deal passed cards again', querystring: listQuery, response: noContent } },
    ({ caller, query }) => forgetPasses(db, caller, query.eventId ?? null),
  );
};
