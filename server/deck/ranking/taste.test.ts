import fc from 'fast-check';
import { expect, test } from 'vitest';

import { learnCrowd } from '../crowd/crowd';
import { buildIndex, type Indexable } from '../index/catalog-index';
import { createPace } from '../pace';
import { Taste, traitsOf } from './taste';

const SIZE = 30;
const slot = fc.nat(SIZE - 1);
const words = fc.subarray(['red', 'wool', 'mug', 'scarf', 'kite']);

test('a settled taste does not depend on the order of its answers, and a like lifts its product', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(words, fc.nat(9000)), { minLength: SIZE, maxLength: SIZE }),
    fc.array(fc.uniqueArray(slot), { maxLength: 20 }),
    fc.array(fc.tuple(slot, fc.constantFrom(0, 1, 1.5)), { maxLength: 20 }),
    async (catalog, baskets, answers) => {
      const products = catalog.map(([title, priceCents]) => {
        const blank = { brand: '', category: '', active: false };
        return { ...blank, title: title.join(' '), priceCents } as Indexable;
      });
      const knowledge = {
        index: await buildIndex(products, createPace()),
        crowd: await learnCrowd(baskets, new Map(), createPace()),
      };
      const liftsAfter = (given: [number, number][]) => {
        const taste = new Taste(knowledge);
        for (const [n, liking] of given) taste.learn(traitsOf(knowledge, n), liking);
        taste.settle(100);
        return catalog.map((_, n) => taste.liftOf(traitsOf(knowledge, n)));
      };

      const lifts = liftsAfter(answers);
      expect(liftsAfter(answers.toReversed())).toEqual(
        lifts.map((lift) => expect.closeTo(lift, 3)),
      );
      expect(liftsAfter([...answers, [0, 1]])[0]).toBeGreaterThan(
        liftsAfter([...answers, [0, 0]])[0],
      );
    },
  );
  await fc.assert(property, { numRuns: 30, seed: 8 });
});
