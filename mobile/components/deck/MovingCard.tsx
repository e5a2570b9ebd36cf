import type { Card } from '@gift-discovery/domain/api/deck';
import { reactionKinds } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { Pose } from '@/utils/cardPose';

import { CardFace } from './CardFace';
import { Stamp } from './Stamp';

const degreesPerPoint = 6 / 104;
const steepestTilt = 14;

/** All that the eye sees of a card. */
export function MovingCard({ card, pose }: { card: Card; pose: Pose }): ReactNode {
  const { offset, phase } = pose;
  const upright = useReducedMotion();
  const motion = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    const tilt = upright ? 0 : Math.max(-steepestTilt, Math.min(steepestTilt, x * degreesPerPoint));
    return {
      opacity: phase.get() === 'gone' ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${tilt}deg` }],
    };
  });

  return (
    <Animated.View style={[styles.card, motion]}>
      <CardFace card={card} />
      {reactionKinds.map((kind) => (
        <Stamp key={kind} kind={kind} offset={offset} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // In a browser `willChange` lets the card move as one layer, where it would be painted anew.
  card: { position: 'absolute', inset: 0, willChange: 'transform' },
});
