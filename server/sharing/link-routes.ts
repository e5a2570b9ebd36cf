import * as z from 'zod';

import { idSchema, pageOf } from '@gift-discovery/domain/api/fields';
import {
  entrySchema,
  inviteInputSchema,
  linkSchema,
  membershipSchema,
  sharedListSchema,
} from '@gift-discovery/domain/api/invites';

import { viewerOf } from '../catalog/viewer';
import { answerItems, answerOutline } from '../http/outlines';
import { idParams, noContent, type Routes } from '../http/route-types';
import { listLinks, removeMember, revokeOwnLink, shareList } from './links';
import { joinLink, leaveLink, listMemberships } from './membership';
import { readOwnIdeas, readSharedList } from './shared-list';

const params = z.object({ token: z.string() });

export const linkRoutes: Routes = (app, context) => {
  const { db, settings } = context;

  app.post(
    '/invites',
    {
      schema: {
        summary: "Get a list's active link, making one if there is none",
        body: inviteInputSchema,
        response: { 200: linkSchema },
      },
    },
    (request) =>
      shareList(context, request.caller, viewerOf(request, settings).origin, request.body),
  );

  app.get(
    '/invites',
    { schema: { summary: 'List own active links', response: { 200: pageOf(linkSchema) } } },
    async (request) => ({
      items: await listLinks(db, request.caller, viewerOf(request, settings).origin),
    }),
  );

  app.get(
    '/invites/:token',
    { schema: { summary: 'Read a shared list', params, response: { 200: sharedListSchema } } },
    async ({ caller, params }, reply) => {
      const list = await readSharedList(db, caller, params.token);
      return answerOutline(context, reply, list, async (fill) => ({
        ...list,
        items: await fill(list.items),
        suggestions: await fill(list.suggestions),
      }));
    },
  );

  app.delete(
    '/invites/:token',
    { schema: { summary: 'Revoke a link', params, response: noContent } },
    ({ caller, params }) => revokeOwnLink(context, caller, params.token),
  );

  app.delete(
    '/invites/:token/members/:id',
    {
      schema: {
        summary: 'Remove a member, who cannot rejoin through this link',
        params: params.extend({ id: idSchema }),
        response: noContent,
      },
    },
    ({ caller, params }) => removeMember(context, caller, params),
  );

  app.post(
    '/invites/:token/join',
    { schema: { summary: 'Join a shared list', params, response: noContent } },
    ({ caller, params }) => joinLink(context, caller, params.token),
  );

  app.post(
    '/invites/:token/leave',
    { schema: { summary: 'Leave a shared list', params, response: noContent } },
    ({ caller, params }) => leaveLink(context, caller, params.token),
  );

  app.get(
    '/memberships',
    { schema: { summary: 'List joined lists', response: { 200: pageOf(membershipSchema) } } },
    async ({ caller }) => ({ items: await listMemberships(db, caller) }),
  );

  app.get(
    '/events/:id/ideas',
    {
      schema: {
        summary: 'List what everyone likes for an own event, top ideas first',
        params: idParams,
        response: { 200: pageOf(entrySchema) },
      },
    },
    async ({ caller, params }, reply) =>
      answerItems(context, reply, await readOwnIdeas(db, caller, params.id)),
  );
};
