import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useWindowDimensions } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { afterInput } from '@/services/afterInput';
import { haptics } from '@/services/haptics';
import { comeBack, flyOut, isInDeck, type Pose } from '@/utils/cardPose';
import { commitment, leaningOf, reactionOf, type Drag, type Offset } from '@/utils/swipe';

export interface CardInReach {
  productId: string;
  /** Which of the poses is this card's. */
  place: number;
}

interface StackGestureOptions {
  poses: Pose[];
  /** The top card and the one under it, as React last drew them. */
  inReach: SharedValue<CardInReach[]>;
  /** The reaction that letting go would make, which the buttons echo. */
  aim: SharedValue<ReactionKind | null>;
  onThrow: (card: CardInReach, kind: ReactionKind) => void;
  onOpen: (productId: string) => void;
}

const { tap: tick } = haptics;
const tapSlop = 8;

function now(): number {
  'worklet';
  return Date.now();
}

/**
 * One gesture for the whole stack, run on the UI thread. It takes the first card that has not been
 * thrown, so that the next one answers a finger before React has heard of the last.
 */
export function useStackGesture(options: StackGestureOptions): ComposedGesture {
  const { poses, inReach, aim, onThrow, onOpen } = options;
  const { height } = useWindowDimensions();
  const held = useSharedValue<CardInReach | undefined>(undefined);
  const pressedAt = useSharedValue<Offset>({ x: 0, y: 0 });
  const headStart = useSharedValue<Offset>({ x: 0, y: 0 });
  const lastMovedAt = useSharedValue(0);

  /** None once the card has left, as by a button or a new deal during the drag. */
  const poseOf = (card: CardInReach | undefined): Pose | undefined => {
    'worklet';
    const place = inReach.get().find(({ productId }) => productId === card?.productId)?.place;
    const pose = place === undefined ? undefined : poses[place];
    return pose && isInDeck(pose) ? pose : undefined;
  };

  /** A pan counts from the move that starts it, which on a busy device can be most of the swipe. */
  const sincePress = (drag: Drag): Drag => {
    'worklet';
    const { x, y } = headStart.get();
    return { ...drag, translationX: drag.translationX + x, translationY: drag.translationY + y };
  };

  const reportThrow: typeof onThrow = (card, kind) => afterInput(() => onThrow(card, kind));

  const pan = Gesture.Pan()
    .withTestId('drag')
    .minDistance(tapSlop)
    .onBegin(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      pressedAt.set({ x, y });
    })
    .onStart(({ absoluteX, absoluteY, translationX, translationY }) => {
      'worklet';
      const { x, y } = pressedAt.get();
      headStart.set({ x: absoluteX - x - translationX, y: absoluteY - y - translationY });
      held.set(inReach.get().find(poseOf));
    })
    .onUpdate((drag) => {
      'worklet';
      const { translationX: x, translationY: y } = sincePress(drag);
      const pose = poseOf(held.get());
      if (!pose) return;
      pose.offset.set({ x, y });
      const aimed = commitment(x, y) === 1 ? leaningOf(x, y) : null;
      if (aimed && aimed !== aim.get()) scheduleOnRN(tick);
      aim.set(aimed);
      lastMovedAt.set(now());
    })
    .onEnd((drag, released) => {
      'worklet';
      aim.set(null);
      const card = held.get();
      const pose = poseOf(card);
      if (!card || !pose) return;
      const kind = released ? reactionOf(sincePress(drag), now() - lastMovedAt.get()) : null;
      if (kind === null) return comeBack(pose);
      flyOut(pose, kind, height);
      scheduleOnRN(reportThrow, card, kind);
    });

  const tap = Gesture.Tap()
    .maxDistance(tapSlop)
    .onStart(() => {
      'worklet';
      const card = inReach.get().find(poseOf);
      if (card) scheduleOnRN(onOpen, card.productId);
    });

  return Gesture.Race(pan, tap);
}
