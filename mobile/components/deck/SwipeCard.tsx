import type { Card } from '@gift-discovery/domain/api/deck';
import { reactionKinds, type ReactionKind } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { useBuy } from '@/hooks/products/useBuy';
import { useCardMotion } from '@/hooks/deck/useCardMotion';
import type { ReactToCard } from '@/hooks/deck/useDeckReaction';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/favorites/useSave';
import { radius } from '@/theme/metrics';

import { CardFace } from './CardFace';
import { cardLabel } from './cardWording';
import { Stamp } from './Stamp';

interface SwipeCardProps {
  card: Card;
  eventId: string | null;
  onTop: boolean;
  leftWith: ReactionKind | null;
  aim: SharedValue<ReactionKind | null>;
  onReact: ReactToCard;
  onOpen: (productId: string) => void;
}

const degreesPerPoint = 6 / 104;
const steepestTilt = 14;
const actionNames = [...reactionKinds, 'save', 'buy'] as const;

export function SwipeCard({ card, eventId, ...motion }: SwipeCardProps): ReactNode {
  const { onTop, onReact, onOpen } = motion;
  const { t } = useTranslation();
  const format = useFormat();
  const buy = useBuy();
  const { save } = useSave(card, { eventId });
  const upright = useReducedMotion();
  const { offset, phase, gesture } = useCardMotion({ ...motion, productId: card.id });

  const pose = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    const tilt = upright ? 0 : Math.max(-steepestTilt, Math.min(steepestTilt, x * degreesPerPoint));
    return {
      opacity: phase.get() === 'gone' ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${tilt}deg` }],
    };
  });

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const kind = reactionKinds.find((name) => name === actionName);
    if (kind) onReact(card.id, kind);
    else if (actionName === 'save') save();
    else if (actionName === 'buy') buy(card);
    else onOpen(card.id);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={onTop ? 'top-card' : undefined}
        accessible
        role="button"
        tabIndex={onTop ? 0 : -1}
        aria-hidden={!onTop}
        aria-label={cardLabel(t, card, format.price(card.priceCents))}
        accessibilityHint={t('deck.card.hint')}
        accessibilityActions={[
          { name: 'activate' },
          ...actionNames.map((name) => ({ name, label: t(`deck.actions.${name}`) })),
        ]}
        onAccessibilityAction={act}
        style={[styles.card, onTop ? styles.live : styles.inert, pose]}
      >
        <CardFace card={card} />
        {reactionKinds.map((kind) => (
          <Stamp key={kind} kind={kind} offset={offset} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // In a browser `willChange` lets the card move as one layer, where it would be painted anew.
  card: { position: 'absolute', inset: 0, borderRadius: radius.deck, willChange: 'transform' },
  live: { pointerEvents: 'auto', cursor: 'pointer' },
  inert: { pointerEvents: 'none' },
});
