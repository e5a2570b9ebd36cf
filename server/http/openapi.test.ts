import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';

import { failureSchema } from '@gift-discovery/domain/api/errors';

import { issueResetCode } from '../accounts/reset-codes';
import { packaged } from '../paths';
import type { Json, Method } from '../testing/client';
import { requestsFor } from '../testing/generated-requests';
import { describeApi } from '../testing/openapi';
import { type Scene, setScene } from '../testing/scene';
import { useTestServer } from '../testing/server';
import { PASSWORD } from '../testing/test-server';

const server = useTestServer({ prepare: describeApi });
const filepath = packaged('docs/openapi.json');
const REQUESTS_PER_OPERATION = 60;

test('the OpenAPI file describes the routes (vitest --update rewrites it)', async () => {
  const style = { ...(await resolveConfig(filepath)), filepath };
  const text = await format(JSON.stringify(server.app.swagger()), style);
  await expect(text).toMatchFileSnapshot(filepath);
});

async function knownValues({ ids, roles }: Scene, path: string) {
  const { holdings } = roles.member;
  const idBySubject: Record<string, string> = {
    products: ids.likedId,
    reactions: holdings.reactionId,
    relations: ids.relationId,
    events: ids.eventId,
    invites: ids.memberId,
    suggestions: holdings.suggestionId,
    reservations: holdings.reservationId,
  };
  const forgetful = roles.stranger.user;
  return {
    id: [idBySubject[String(path.split('/')[1])]],
    productId: [ids.likedId, ids.freshId],
    eventId: [ids.eventId],
    relationIds: [[ids.relationId]],
    token: [holdings.token],
    birthDate: ['1990-04-12'],
    birthday: ['02-29'],
    email: [forgetful.email, 'newcomer@example.org'],
    password: [PASSWORD],
    newPassword: [PASSWORD],
    code: [(await issueResetCode(server.context, forgetful.id)).code],
  };
}

const { paths } = JSON.parse(readFileSync(filepath, 'utf8'));
const operations = Object.entries<Json>(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(
    ([verb, operation]) => [verb.toUpperCase() as Method, path, operation] as const,
  ),
);

test.each(operations)(
  '%s %s never fails on generated requests',
  async (method, path, operation) => {
    const scene = await setScene(server);
    const requests = fc.sample(requestsFor(path, operation, await knownValues(scene, path)), {
      seed: 9,
      numRuns: REQUESTS_PER_OPERATION,
    });
    const distinct = new Map(requests.map((request) => [JSON.stringify(request), request]));

    let successes = 0;
    for (const [turn, { url, body }] of [...distinct.values()].entries()) {
      const { user } = turn % 2 ? scene.roles.member : scene.roles.owner;
      const answer = await user.send(method, url, body, { 'content-type': 'application/json' });
      expect(answer.status, `${url} ${body}`).toBeLessThan(500);
      if (answer.status < 400) successes++;
      else failureSchema.parse(answer.body);
    }
    expect(successes, 'valid requests get through').toBeGreaterThan(0);
  },
);
