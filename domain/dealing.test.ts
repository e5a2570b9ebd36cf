import { expect, test } from 'vitest';

import { keptOnRefresh, needsNextPage, needsRefresh, withNextPage, withRefresh } from './dealing';

test('the next page is due when five cards are left', () => {
  expect(needsNextPage([...'abcdef'])).toBe(false);
  expect(needsNextPage([...'abcde'])).toBe(true);
});

test('a refresh is due after a like, a Super Like or five swipes', () => {
  expect(needsRefresh(['pass', 'pass', 'pass', 'pass'])).toBe(false);
  expect(needsRefresh(['pass', 'pass', 'pass', 'pass', 'pass'])).toBe(true);
  expect(needsRefresh(['like'])).toBe(true);
  expect(needsRefresh(['pass', 'superlike'])).toBe(true);
});

test('a page goes under the cards in hand and repeats none of them', () => {
  expect(withNextPage([...'abc'], [...'cde'])).toEqual([...'abcde']);
});

test('a refresh replaces everything below the top two cards', () => {
  expect(keptOnRefresh([...'abcd'])).toEqual([...'ab']);
  expect(withRefresh([...'abcd'], [...'xbyc'])).toEqual([...'abxyc']);
});

test('a card that an undo pushed down survives the refresh that left it out', () => {
  expect(withRefresh([...'uabc'], [...'xy'], [...'ab'])).toEqual([...'uabxy']);
});
