import { millisecondsInHour } from 'date-fns/constants';
import { afterAll, beforeAll, expect, test } from 'vitest';

import type { TestUser } from '../testing/client';
import { useTestServer } from '../testing/server';
import { readRevision } from '../catalog/revision';
import { Learner } from './learner';
import { noEvidence } from './ranking/evidence';
import { productIdOf, slotOf } from './slots';

const server = useTestServer();
const people: TestUser[] = [];
let learner: Learner;
let hoursPassed = 0;
let tent: string, stove: string, novel: string, lamp: string;

async function dealAfterRelearning(liked: string[] = []) {
  server.clock.advance(++hoursPassed * millisecondsInHour);
  await learner.catchUp();
  const ranker = await learner.rankerAt(await readRevision(server.context.db));
  const { cards } = await ranker.choosePage({
    filters: { country: 'FR', adult: true, minCents: 0, maxCents: Infinity },
    cursor: { dealt: [] },
    answered: Int32Array.from(liked, slotOf),
    evidence: { ...noEvidence(), liked: liked.map(slotOf) },
    limit: 5,
    seed: 1,
  });
  return cards.map(({ slot, why }) => ({ id: productIdOf(slot), why }));
}

beforeAll(async () => {
  // Titles of digits have no words, so only what people liked can tell these products apart.
  const fields = Array.from({ length: 60 }, (_, n) => ({ title: String(n) }));
  [tent, stove, novel, lamp] = await server.addProducts(fields);
  while (people.length < 24) people.push(await server.newUser());
  learner = new Learner(server.context);
});
afterAll(() => learner.stop());

test('the deck learns from everyone once there are enough people, and forgets what is deleted', async () => {
  const [campers, readers] = [people.slice(0, 10), people.slice(10)];
  const unlearnt = await dealAfterRelearning();
  const likeBoth = async (group: TestUser[], ...ids: string[]) => {
    for (const person of group) for (const id of ids) await person.react(id, 'like');
  };

  await likeBoth(campers.slice(1), tent, stove);
  expect(await dealAfterRelearning()).toEqual(unlearnt);

  await likeBoth(campers, tent, stove);
  await likeBoth(readers, novel, lamp);
  const [first] = await dealAfterRelearning();
  expect(first).toEqual({ id: expect.toBeOneOf([novel, lamp]), why: { kind: 'popular' } });
  expect((await dealAfterRelearning([tent]))[0].id).toBe(stove);

  for (const camper of campers) await camper.react(novel, 'pass');
  expect((await dealAfterRelearning())[0].id).toBe(lamp);

  for (const person of people) await person.ok('DELETE', '/me/data');
  expect(await dealAfterRelearning()).toEqual(unlearnt);
});
