import type { Card } from '@gift-discovery/domain/api/deck';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';

import { cardActions, type CardAction } from '@/hooks/deck/useCardActions';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { comeBack, flyOut, layFlat, type Pose } from '@/utils/cardPose';

import { cardLabel } from './cardWording';
import { MovingCard } from './MovingCard';

/** In the deck, out of it with a reaction, or unseen until another card takes its view. */
export type Standing = 'in deck' | ReactionKind | 'spare';

export interface SwipeCardProps {
  card: Card;
  pose: Pose;
  standing: Standing;
  onTop: boolean;
  /** A higher one covers a lower. */
  layer: number;
  onAct: (card: Card, action: CardAction) => void;
  onOpen: (productId: string) => void;
}

/** A card's place on the stack, and what it is to a screen reader or a keyboard. */
export const SwipeCard = memo(function SwipeCard(props: SwipeCardProps): ReactNode {
  const { card, pose, standing, onTop, layer, onAct, onOpen } = props;
  const { t } = useTranslation();
  const format = useFormat();
  useStandingShown(card.id, standing, pose);

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const action = cardActions.find((name) => name === actionName);
    if (action) onAct(card, action);
    else onOpen(card.id);
  }

  return (
    <View
      testID={onTop ? 'top-card' : undefined}
      accessible={onTop}
      role="button"
      tabIndex={onTop ? 0 : -1}
      aria-hidden={!onTop}
      aria-label={cardLabel(t, card, format.price(card.priceCents))}
      accessibilityHint={t('deck.card.hint')}
      accessibilityActions={[
        { name: 'activate' },
        ...cardActions.map((name) => ({ name, label: t(`deck.actions.${name}`) })),
      ]}
      onAccessibilityAction={act}
      style={[styles.card, { zIndex: layer }, onTop && styles.top]}
    >
      <MovingCard card={card} pose={pose} />
    </View>
  );
});

/** Moves the card when a button, a key or an undo has changed its standing. */
function useStandingShown(productId: string, standing: Standing, pose: Pose): void {
  const { height } = useWindowDimensions();
  const shown = useRef<{ productId: string; standing: Standing }>(undefined);
  // Not `useEffectEvent`, which in React 19.2 keeps the first render's values inside `memo`.
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = { productId, standing };
    const isAnotherCard = before?.productId !== productId;
    if (!isAnotherCard && before.standing === standing) return;
    if (isAnotherCard || standing === 'spare') layFlat(pose, standing === 'in deck');
    else if (standing === 'in deck') comeBack(pose);
    else flyOut(pose, standing, height);
  }, [productId, standing, pose, height]);
}

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, borderRadius: radius.deck, pointerEvents: 'none' },
  top: { pointerEvents: 'box-only' },
});
