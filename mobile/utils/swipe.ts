import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

export interface Drag {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

const commitDistance = 104;
const shortestFlick = 48;
/** Points a second. */
const flickSpeed = 700;

/** The reaction that a card held at this offset points to. Downwards there is none. */
export function leaningOf(x: number, y: number): ReactionKind | null {
  'worklet';
  if (Math.abs(x) >= Math.abs(y)) return x === 0 ? null : x > 0 ? 'like' : 'pass';
  return y < 0 ? 'superlike' : null;
}

/** From 0 at rest to 1 where letting go reacts. */
export function commitment(x: number, y: number): number {
  'worklet';
  return Math.min(1, Math.max(Math.abs(x), Math.abs(y)) / commitDistance);
}

/** The reaction that a released drag makes, or null when the card should spring back. */
export function reactionOf(drag: Drag): ReactionKind | null {
  'worklet';
  const kind = leaningOf(drag.translationX, drag.translationY);
  const travel = kind === 'superlike' ? drag.translationY : drag.translationX;
  const speed = (kind === 'superlike' ? drag.velocityY : drag.velocityX) * Math.sign(travel);
  const thrownBack = speed <= -flickSpeed;
  const enough = speed >= flickSpeed ? shortestFlick : commitDistance;
  return !thrownBack && Math.abs(travel) >= enough ? kind : null;
}
