import { expect, test } from 'vitest';

import { ageOn } from './age';

test('a year is gained on the birthday itself', () => {
  expect(ageOn('2014-06-15', '2027-06-14')).toBe(12);
  expect(ageOn('2014-06-15', '2027-06-15')).toBe(13);
});

test('someone born on 29 February turns 13 on 1 March', () => {
  expect(ageOn('2016-02-29', '2029-02-28')).toBe(12);
  expect(ageOn('2016-02-29', '2029-03-01')).toBe(13);
});
