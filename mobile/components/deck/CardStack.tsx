import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { useDeckReaction } from '@/hooks/deck/useDeckReaction';
import type { Seat } from '@/store/deck/hand';
import { selectCardsInSight, selectHand } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

import { CardFrame } from './CardFrame';
import { SwipeCard } from './SwipeCard';

interface CardStackProps {
  seat: Seat;
  aim: SharedValue<ReactionKind | null>;
}

/** The top card, the one under it, and those that have just left. It lies over its parent. */
export function CardStack({ seat, aim }: CardStackProps): ReactNode {
  const navigation = useNavigation();
  const react = useDeckReaction();
  const open = (productId: string): void =>
    navigation.navigate('ProductDetail', { productId, fromDeck: true });

  const cards = useAppSelector((state) => selectCardsInSight(state, seat), shallowEqual);
  const departed = useAppSelector((state) => selectHand(state, seat)?.departed, shallowEqual);
  const peeking = useAppSelector((state) =>
    Math.min(2, (selectHand(state, seat)?.queue.length ?? 0) - 1),
  );
  const leftWith = (id: string): ReactionKind | null =>
    departed?.find(({ productId }) => productId === id)?.kind ?? null;
  const top = cards.find(({ id }) => !leftWith(id));

  // The card that comes in underneath is hidden anyway, so that drawing it can wait its turn.
  const drawn = useDeferredValue(cards);
  const shown = cards.filter((card) => card === top || drawn.some(({ id }) => id === card.id));

  return (
    <View style={styles.stack}>
      {peeking >= 2 && <CardFrame style={styles.third} />}
      {peeking >= 1 && <CardFrame style={styles.second} />}
      {shown.reverse().map((card) => (
        <SwipeCard
          key={card.id}
          card={card}
          eventId={seat.eventId}
          onTop={card === top}
          leftWith={leftWith(card.id)}
          aim={aim}
          onReact={react}
          onOpen={open}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  second: { top: '50%', left: space.md, right: space.md, bottom: -7 },
  third: { top: '50%', left: space.xl, right: space.xl, bottom: -14 },
});
