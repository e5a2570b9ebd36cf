import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptics } from '@/services/haptics';
import { commitment, exitPoint, leaningOf, reactionOf, type Offset } from '@/utils/swipe';

interface CardMotionOptions {
  productId: string;
  onTop: boolean;
  /** The reaction that the card left with, or null while it is in the deck. */
  leftWith: ReactionKind | null;
  /** The reaction that letting go would make, which the buttons echo. */
  aim: SharedValue<ReactionKind | null>;
  onReact: (productId: string, kind: ReactionKind) => void;
  onOpen: (productId: string) => void;
}

type Phase = 'in deck' | 'flying' | 'gone';

interface CardMotion {
  offset: SharedValue<Offset>;
  phase: SharedValue<Phase>;
  gesture: ComposedGesture;
}

const { tap: tick } = haptics;
const tapSlop = 8;
const settle = { stiffness: 320, damping: 28, mass: 1 };
const flight = { duration: 300, easing: Easing.out(Easing.quad) };

function now(): number {
  'worklet';
  return Date.now();
}

/** Moves one card on the UI thread: under the finger, out of the deck, and back on an undo. */
export function useCardMotion(options: CardMotionOptions): CardMotion {
  const { productId, onTop, leftWith, aim, onReact, onOpen } = options;
  const { height } = useWindowDimensions();
  const offset = useSharedValue<Offset>({ x: 0, y: 0 });
  const phase = useSharedValue<Phase>(leftWith ? 'gone' : 'in deck');
  const lastMovedAt = useSharedValue(0);

  const flyOut = (kind: ReactionKind): void => {
    'worklet';
    if (phase.get() !== 'in deck') return;
    phase.set('flying');
    offset.set(
      withTiming(exitPoint(kind, offset.get(), height), flight, (landed) => {
        'worklet';
        if (landed) phase.set('gone');
      }),
    );
  };

  const comeBack = (): void => {
    'worklet';
    phase.set('in deck');
    offset.set(withSpring({ x: 0, y: 0 }, settle));
  };

  // The store has the last word, whether a finger, a button, a key or an undo moved the queue.
  const followQueue = useEffectEvent(() => {
    if (leftWith) flyOut(leftWith);
    else if (phase.get() !== 'in deck') comeBack();
  });
  useEffect(() => followQueue(), [leftWith, onTop]);

  const pan = Gesture.Pan()
    .withTestId(`drag ${productId}`)
    .enabled(onTop)
    .minDistance(tapSlop)
    .onUpdate(({ translationX: x, translationY: y }) => {
      'worklet';
      if (phase.get() !== 'in deck') return;
      offset.set({ x, y });
      const aimed = commitment(x, y) === 1 ? leaningOf(x, y) : null;
      if (aimed && aimed !== aim.get()) scheduleOnRN(tick);
      aim.set(aimed);
      lastMovedAt.set(now());
    })
    .onEnd((drag, released) => {
      'worklet';
      aim.set(null);
      if (phase.get() !== 'in deck') return;
      const kind = released ? reactionOf(drag, now() - lastMovedAt.get()) : null;
      if (kind === null) return comeBack();
      flyOut(kind);
      scheduleOnRN(onReact, productId, kind);
    });

  const tap = Gesture.Tap()
    .enabled(onTop)
    .maxDistance(tapSlop)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onOpen, productId);
    });

  return { offset, phase, gesture: Gesture.Race(pan, tap) };
}
