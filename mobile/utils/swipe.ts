import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

export type Offset = Record<'x' | 'y', number>;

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
/** A finger that rested this long has no speed, whatever its last move reported. */
const restMs = 120;
const sidewaysExit = 540;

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
export function reactionOf(drag: Drag, stillForMs: number): ReactionKind | null {
  'worklet';
  const kind = leaningOf(drag.translationX, drag.translationY);
  const travel = kind === 'superlike' ? drag.translationY : drag.translationX;
  const velocity = kind === 'superlike' ? drag.velocityY : drag.velocityX;
  const speed = stillForMs < restMs ? velocity * Math.sign(travel) : 0;
  const thrownBack = speed <= -flickSpeed;
  const enough = speed >= flickSpeed ? shortestFlick : commitDistance;
  return !thrownBack && Math.abs(travel) >= enough ? kind : null;
}

/** Where a card ends its flight, carrying on the way it was thrown. */
export function exitPoint(kind: ReactionKind, from: Offset, windowHeight: number): Offset {
  'worklet';
  if (kind === 'superlike') return { x: from.x * 1.5, y: -windowHeight };
  return { x: kind === 'like' ? sidewaysExit : -sidewaysExit, y: from.y * 1.5 };
}
