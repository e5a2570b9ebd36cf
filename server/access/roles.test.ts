import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import type { Method } from '../testing/client';
import { type Holdings, PRIVATE_WORDS, type Scene, setScene } from '../testing/scene';
import { useTestServer } from '../testing/server';
import { PASSWORD } from '../testing/test-server';

const declared = new Set<string>();
const server = useTestServer({
  env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_FINGERPRINTS: Array(32).fill('AB').join(':') },
  seed: ({ context: { settings } }) => {
    settings.webDir = settings.dataDir;
    return writeFile(path.join(settings.webDir, 'index.html'), '<head></head>');
  },
  prepare: (app) =>
    app.addHook('onRoute', ({ method, url }) => {
      for (const verb of [method].flat()) if (verb !== 'HEAD') declared.add(`${verb} ${url}`);
    }),
});

type Names = Scene['ids'] & Holdings & { email: string };
type Call = (names: Names) => { id?: string; query?: string; body?: object };
type Outcomes = [owner: string, member: string, removed: string, revoked: string, stranger: string];
/** A route that says nothing more needs a login and a profile. */
type Row = [route: string, outcomes: Outcomes, call?: Call, admits?: 'anyone' | 'login'];

const [OK, NONE, ENDED, BAD] = ['ok', 'not_found', 'invite_invalid', 'invalid_input'];
const JOIN = 'join_required';
const all = (outcome: string): Outcomes => [outcome, outcome, outcome, outcome, outcome];
const everyone = all(OK);
const ownerOnly: Outcomes = [OK, NONE, NONE, NONE, NONE];
const linkOwner: Outcomes = [OK, NONE, ENDED, ENDED, NONE];
const eventGroup: Outcomes = [OK, OK, ENDED, ENDED, NONE];
const linkGroup: Outcomes = [OK, OK, ENDED, ENDED, JOIN];

const bare: Call = () => ({});
const ofEvent: Call = ({ eventId }) => ({ id: eventId, query: `eventId=${eventId}` });
const ofRelation: Call = ({ relationId }) => ({ id: relationId });
const ofProduct: Call = ({ likedId }) => ({ id: likedId });
const ofSuggestion: Call = ({ suggestionId }) => ({ id: suggestionId });
const sending =
  (body: (names: Names) => object): Call =>
  (names) => ({ body: body(names) });
const password = PASSWORD;
const profile = { name: 'Noor', country: 'BE', birthDate: '1990-04-12' };
const party = {
  title: 'Party',
  occasion: 'birthday',
  date: '2099-01-01',
  budgetMinCents: 0,
  budgetMaxCents: 0,
};

// prettier-ignore
const table: Row[] = [
  ['GET /health', everyone, bare, 'anyone'],
  ['GET /support', everyone, bare, 'anyone'],
  ['GET /', everyone, bare, 'anyone'],
  ['GET /app', everyone, bare, 'anyone'],
  ['GET /app/*', everyone, bare, 'anyone'],
  ['GET /app/invite/*', everyone, bare, 'anyone'],
  ['GET /.well-known/apple-app-site-association', everyone, bare, 'anyone'],
  ['GET /.well-known/assetlinks.json', everyone, bare, 'anyone'],
  ['GET /demo/pictures/:name.svg', everyone, bare, 'anyone'],
  ['GET /demo/shop/:name', all(NONE), bare, 'anyone'],

  ['POST /auth/signup', everyone, sending(() => ({ email: `${randomUUID()}@example.org`, password })), 'anyone'],
  ['POST /auth/signin', everyone, sending(({ email }) => ({ email, password })), 'anyone'],
  ['POST /auth/reset', all('invalid_credentials'), sending(({ email }) => ({ email, code: 'A', newPassword: password })), 'anyone'],
  ['POST /auth/reauth', everyone, sending(() => ({ password })), 'login'],
  ['POST /auth/signout', everyone, bare, 'login'],
  ['GET /me', everyone, bare, 'login'],
  ['PUT /me', everyone, sending(() => profile), 'login'],
  ['DELETE /me', everyone, bare, 'login'],
  ['DELETE /me/data', everyone, bare, 'login'],
  ['PUT /me/password', everyone, sending(() => ({ password, newPassword: password }))],

  ['GET /products', everyone],
  ['GET /products', eventGroup, ofEvent],
  ['GET /products/:id', everyone, ofProduct],
  ['GET /products/:id/similar', everyone, ofProduct],
  ['PUT /reactions', everyone, sending(({ freshId }) => ({ productId: freshId, kind: 'like' }))],
  ['PUT /reactions', eventGroup, sending(({ freshId, eventId }) => ({ productId: freshId, eventId, kind: 'like' }))],
  ['GET /reactions', eventGroup, ofEvent],
  ['DELETE /reactions/:id', [OK, OK, ENDED, ENDED, OK], ({ reactionId }) => ({ id: reactionId })],
  ['GET /likes', everyone],
  ['DELETE /passes', eventGroup, ofEvent],

  ['GET /wishlist', everyone],
  ['PUT /wishlist/:productId', everyone],
  ['DELETE /wishlist/:productId', everyone],
  ['GET /favorites', everyone],
  ['PUT /favorites/:productId', everyone],
  ['PUT /favorites/:productId', ownerOnly, sending(({ relationId }) => ({ relationIds: [relationId] }))],
  ['DELETE /favorites/:productId', everyone],

  ['GET /relations', everyone],
  ['POST /relations', ownerOnly, sending(({ relationId }) => ({ id: relationId, name: 'Lou', relationship: 'child' }))],
  ['PATCH /relations/:id', ownerOnly, ofRelation],
  ['DELETE /relations/:id', ownerOnly, ofRelation],
  ['GET /events', everyone],
  ['POST /events', ownerOnly, sending(({ eventId }) => ({ ...party, id: eventId }))],
  ['GET /events/:id', ownerOnly, ofEvent],
  ['PATCH /events/:id', ownerOnly, ofEvent],
  ['DELETE /events/:id', ownerOnly, ofEvent],
  ['GET /events/:id/ideas', ownerOnly, ofEvent],

  ['POST /invites', ownerOnly, sending(({ eventId }) => ({ target: 'event', eventId }))],
  ['GET /invites', everyone],
  ['GET /invites/:token', linkGroup],
  ['DELETE /invites/:token', linkOwner],
  ['DELETE /invites/:token/members/:id', linkOwner, ({ memberId }) => ({ id: memberId })],
  ['POST /invites/:token/join', [OK, OK, ENDED, ENDED, OK]],
  ['POST /invites/:token/leave', [OK, OK, ENDED, ENDED, OK]],
  ['GET /memberships', everyone],
  ['POST /suggestions', [BAD, OK, ENDED, ENDED, JOIN], sending(({ token, freshId }) => ({ token, productId: freshId }))],
  ['GET /suggestions', ownerOnly, ofEvent],
  ['GET /suggestions/counts', everyone],
  // The member has withdrawn it by the time the owner asks.
  ['DELETE /suggestions/:id', [NONE, OK, ENDED, ENDED, NONE], ofSuggestion],
  ['POST /suggestions/:id/accept', ownerOnly, ofSuggestion],
  // The member has reserved it by the time the owner asks.
  ['PUT /reservations', ['already_reserved', OK, ENDED, ENDED, JOIN], sending(({ token, likedId }) => ({ token, productId: likedId }))],
  ['PUT /reservations', ownerOnly, sending(({ eventId, likedId }) => ({ eventId, productId: likedId }))],
  ['GET /reservations', everyone],
  // A removal has released it already. A revocation leaves that to its giver.
  ['DELETE /reservations/:id', [NONE, OK, NONE, OK, NONE], ({ reservationId }) => ({ id: reservationId })],
];

test('the table has every route', () => {
  expect([...new Set(table.map(([route]) => route))].sort()).toEqual([...declared].sort());
});

test.each(table)('%s admits whom it should: %j', async (route, outcomes, call = bare, admits) => {
  const { ids, roles } = await setScene(server);
  const [method, pattern] = route.split(' ') as [Method, string];
  const ownersView = () =>
    Promise.all(
      [
        '/me',
        '/events',
        '/relations',
        '/favorites',
        '/invites',
        `/invites/${roles.owner.holdings.token}`,
      ].map((url) => roles.owner.user.ok('GET', url)),
    );
  const before = await ownersView();

  const got: Record<string, string> = {};
  for (const [role, { user, holdings }] of Object.entries(roles)) {
    // Whatever the stranger and those before them did, the owner's records are as they were.
    if (role === 'revoked' && !route.endsWith('/join')) expect(await ownersView()).toEqual(before);

    const {
      id,
      query = '',
      body,
    } = call({ ...ids, ...holdings, email: roles.stranger.user.email });
    const params = {
      ':id': id,
      ':token': holdings.token,
      ':productId': ids.likedId,
      ':name': 'teapot',
      '*': 'page',
    };
    const url = pattern.replace(/:\w+|\*/g, (name) => String(params[name as keyof typeof params]));
    const answer = await user.send(method, `${url}?${query}`, body);
    got[role] = answer.status < 400 ? OK : answer.body.code;

    if (role === 'owner') continue;
    for (const words of [...PRIVATE_WORDS, roles.owner.user.email]) {
      expect(JSON.stringify(answer.body), role).not.toContain(words);
    }
  }

  const [owner, member, removed, revoked, stranger] = outcomes;
  const signedOut = admits === 'anyone' ? stranger : 'token_invalid';
  const noProfile = admits ? stranger : 'profile_required';
  expect(got).toEqual({ owner, member, removed, revoked, stranger, noProfile, signedOut });
});
