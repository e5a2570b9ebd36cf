import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import {
  Easing,
  makeMutable,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { exitPoint, type Offset } from './swipe';

type Phase = 'in deck' | 'flying' | 'gone';

/** Where a card is. It lives on the UI thread, so that moving a card never waits for React. */
export interface Pose {
  offset: SharedValue<Offset>;
  phase: SharedValue<Phase>;
}

const settle = { stiffness: 320, damping: 28, mass: 1 };
const flight = { duration: 300, easing: Easing.out(Easing.quad) };

export function createPose(): Pose {
  return { offset: makeMutable({ x: 0, y: 0 }), phase: makeMutable<Phase>('gone') };
}

export function isInDeck({ phase }: Pose): boolean {
  'worklet';
  return phase.get() === 'in deck';
}

/** Puts the card straight on the stack, seen or unseen, and ends any flight. */
export function layFlat({ offset, phase }: Pose, inDeck: boolean): void {
  offset.set({ x: 0, y: 0 });
  phase.set(inDeck ? 'in deck' : 'gone');
}

export function flyOut(pose: Pose, kind: ReactionKind, windowHeight: number): void {
  'worklet';
  if (!isInDeck(pose)) return;
  const { offset, phase } = pose;
  phase.set('flying');
  offset.set(
    withTiming(exitPoint(kind, offset.get(), windowHeight), flight, (landed) => {
      'worklet';
      if (landed) phase.set('gone');
    }),
  );
}

export function comeBack({ offset, phase }: Pose): void {
  'worklet';
  phase.set('in deck');
  offset.set(withSpring({ x: 0, y: 0 }, settle));
}
