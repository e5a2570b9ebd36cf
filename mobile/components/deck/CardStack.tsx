import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import { useDeckReaction } from '@/hooks/deck/useDeckReaction';
import { useStackGesture, type CardInReach } from '@/hooks/deck/useStackGesture';
import type { RootState } from '@/store/createStore';
import { mostCardsInSight, selectHand } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { comeBack, createPose } from '@/utils/cardPose';

import { CardFrame } from './CardFrame';
import { CardsInSight, type CardsInSightProps } from './CardsInSight';

interface CardStackProps extends Pick<CardsInSightProps, 'seat' | 'onTopDrawn' | 'onAct'> {
  aim: SharedValue<ReactionKind | null>;
}

/** The cards, and the gesture that moves them. It lies over its parent, and a swipe does not redraw it. */
export function CardStack({ seat, aim, onTopDrawn, onAct }: CardStackProps): ReactNode {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const react = useDeckReaction();
  const depth = useAppSelector((state) => Math.min(3, selectHand(state, seat)?.queue.length ?? 0));
  const [poses] = useState(() => Array.from({ length: mostCardsInSight }, createPose));
  const inReach = useSharedValue<CardInReach[]>([]);

  const onOpen = (productId: string): void =>
    navigation.navigate('ProductDetail', { productId, fromDeck: true });

  const onThrow = ({ productId, place }: CardInReach, kind: ReactionKind): void => {
    react(productId, kind);
    // The store has the last word: an undo may have covered the card, or the queue may be full.
    const refused = selectHand(store.getState(), seat)?.queue.includes(productId);
    const pose = poses[place];
    if (refused && pose) comeBack(pose);
  };

  const gesture = useStackGesture({ poses, inReach, aim, onThrow, onOpen });

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.stack, depth === 0 && styles.spent]}>
        {depth >= 3 && <CardFrame style={styles.third} />}
        {depth >= 2 && <CardFrame style={styles.second} />}
        <CardsInSight {...{ seat, poses, inReach, onTopDrawn, onAct, onOpen }} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', inset: 0, cursor: 'pointer' },
  spent: { pointerEvents: 'none' },
  second: { top: '50%', left: space.md, right: space.md, bottom: -7 },
  third: { top: '50%', left: space.xl, right: space.xl, bottom: -14 },
});
