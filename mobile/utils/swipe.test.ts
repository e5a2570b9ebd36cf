import { reactionOf } from './swipe';

test.each([
  ['a long drag to the right likes', 150, 10, 0, 0, 'like'],
  ['a long drag to the left passes', -150, 10, 0, 0, 'pass'],
  ['a long drag upwards is a Super Like', 10, -150, 0, 0, 'superlike'],
  ['a drag downwards does nothing', 120, 200, 0, 0, null],
  ['a mostly sideways diagonal likes', 160, -140, 0, 0, 'like'],
  ['a mostly upward diagonal is a Super Like', 140, -160, 0, 0, 'superlike'],
  ['a short drag springs back', 70, 0, 100, 0, null],
  ['a short flick counts', -70, 0, -900, 0, 'pass'],
  ['a twitch does not count, however fast', 20, 0, 3000, 0, null],
  ['a card thrown back towards the middle stays', 150, 0, -900, 0, null],
])('%s', (_rule, translationX, translationY, velocityX, velocityY, expected) => {
  expect(reactionOf({ translationX, translationY, velocityX, velocityY }, 0)).toBe(expected);
});

test('a short, fast drag that comes to rest before the release is no flick', () => {
  const drag = { translationX: 70, translationY: 0, velocityX: 900, velocityY: 0 };
  expect(reactionOf(drag, 400)).toBeNull();
});
