import fc from 'fast-check';
import { expect, test } from 'vitest';

import { learnCrowd } from '../crowd/crowd';
import { buildIndex, type Indexable } from '../index/catalog-index';
import { createPace } from '../pace';
import { productIdOf } from '../slots';
import { traitsOf } from './likeness';
import { Taste } from './taste';

const SIZE = 30;
const slot = fc.nat(SIZE - 1);
const words = fc.subarray(['red', 'wool', 'mug', 'scarf', 'kite']);

test('the blend gives every product the mean that conditioning on each answer gives', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(words, fc.nat(9000)), { minLength: SIZE, maxLength: SIZE }),
    fc.array(fc.uniqueArray(slot), { maxLength: 20 }),
    fc.array(fc.tuple(slot, fc.constantFrom(0, 1, 1.5)), { maxLength: 20 }),
    async (catalog, baskets, answers) => {
      const products = catalog.map(([title, priceCents], n) => {
        const blank = { brand: '', category: '', active: false };
        return { ...blank, id: productIdOf(n), title: title.join(' '), priceCents } as Indexable;
      });
      const knowledge = {
        index: await buildIndex(SIZE, [products], createPace()),
        crowd: await learnCrowd(baskets, new Map(), createPace()),
      };
      const taste = new Taste(knowledge);
      for (const [n, liking] of answers) taste.learn(taste.guess(traitsOf(knowledge, n)), liking);

      const blend = taste.blend();
      for (let n = 0; n < SIZE; n++) {
        const product = traitsOf(knowledge, n);
        const { mean, variance } = taste.update(taste.guess(product));
        expect(product.likeRate + blend.covarianceWith(product)).toBeCloseTo(mean, 5);
        expect(variance).toBeGreaterThan(0);
      }
    },
  );
  await fc.assert(property, { numRuns: 30, seed: 8 });
});
