import { pageOf } from '@gift-discovery/domain/api/fields';
import {
  suggestionCountSchema,
  suggestionInputSchema,
  suggestionSchema,
} from '@gift-discovery/domain/api/suggestions';

import { viewerOf } from '../catalog/viewer';
import { answerItems } from '../http/outlines';
import { idParams, listQuery, noContent, type Routes } from '../http/route-types';
import { readOwnSuggestions } from './shared-list';
import { countSuggestions } from './suggestion-lists';
import { acceptSuggestion, endSuggestion, suggest } from './suggestions';

export const suggestionRoutes: Routes = (app, context) => {
  const { db, settings } = context;

  app.post(
    '/suggestions',
    {
      schema: {
        summary: "Suggest a product for a friend's list",
        body: suggestionInputSchema,
        response: { 200: suggestionSchema },
      },
    },
    (request) => suggest(context, request.caller, viewerOf(request, settings), request.body),
  );

  app.get(
    '/suggestions',
    {
      schema: {
        summary: 'List the suggestions on an own list',
        querystring: listQuery,
        response: { 200: pageOf(suggestionSchema) },
      },
    },
    async ({ caller, query }, reply) =>
      answerItems(context, reply, await readOwnSuggestions(db, caller, query.eventId ?? null)),
  );

  app.get(
    '/suggestions/counts',
    {
      schema: {
        summary: 'Count the suggested products on each own list that has any',
        response: { 200: pageOf(suggestionCountSchema) },
      },
    },
    async ({ caller }) => ({ items: await countSuggestions(db, caller) }),
  );

  app.delete(
    '/suggestions/:id',
    {
      schema: {
        summary: 'Withdraw or dismiss a suggestion',
        params: idParams,
        response: noContent,
      },
    },
    ({ caller, params }) => endSuggestion(db, caller, params.id),
  );

  app.post(
    '/suggestions/:id/accept',
    {
      schema: {
        summary: 'Put a suggested product on the list',
        params: idParams,
        response: noContent,
      },
    },
    ({ caller, params }) => acceptSuggestion(context, caller, params.id),
  );
};
