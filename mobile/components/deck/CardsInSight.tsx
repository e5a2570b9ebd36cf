import type { Card } from '@gift-discovery/domain/api/deck';
import { useLayoutEffect, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { usePlaces } from '@/hooks/deck/usePlaces';
import type { CardInReach } from '@/hooks/deck/useStackGesture';
import { useSettled } from '@/hooks/useSettled';
import type { Seat } from '@/store/deck/hand';
import { selectCardsInSight, selectHand } from '@/store/deck/selectors';
import { useAppSelector } from '@/store/hooks';
import type { Pose } from '@/utils/cardPose';

import { SwipeCard, type SwipeCardProps, type Standing } from './SwipeCard';

export interface CardsInSightProps extends Pick<SwipeCardProps, 'onAct' | 'onOpen'> {
  seat: Seat;
  poses: Pose[];
  inReach: SharedValue<CardInReach[]>;
  onTopDrawn: (card: Card | undefined) => void;
}

/** The top card, the one under it, and those that have just left. */
export function CardsInSight(props: CardsInSightProps): ReactNode {
  const { seat, poses, inReach, onTopDrawn, onAct, onOpen } = props;
  const cards = useAppSelector((state) => selectCardsInSight(state, seat), shallowEqual);
  const departed = useAppSelector((state) => selectHand(state, seat)?.departed, shallowEqual);

  const standingOf = (card: Card): Standing =>
    departed?.find(({ productId }) => productId === card.id)?.kind ??
    (cards.includes(card) ? 'in deck' : 'spare');
  const inDeck = cards.filter((card) => standingOf(card) === 'in deck');
  const [top] = inDeck;

  // A swipe keeps the cards' order, and the one that comes in underneath is hidden: both can wait,
  // unless swipes have outrun the waiting and would soon find no card to take.
  const settled = useSettled(cards, 0);
  const isOutrun = !settled.some(({ id }) => id === top?.id);
  const backToFront = (isOutrun ? cards : settled).map(({ id }) => id).reverse();
  const places = usePlaces(cards.filter(({ id }) => backToFront.includes(id)));

  useLayoutEffect(() => {
    const placed = inDeck.map((card) => ({ productId: card.id, place: places.indexOf(card) }));
    inReach.set(placed.filter(({ place }) => place >= 0));
    onTopDrawn(inDeck[0]);
  }, [inDeck, places, inReach, onTopDrawn]);

  return poses.map((pose, place) => {
    const card = places[place];
    return (
      card && (
        <SwipeCard
          key={place}
          card={card}
          pose={pose}
          standing={standingOf(card)}
          onTop={card === top}
          layer={backToFront.indexOf(card.id) + 1}
          onAct={onAct}
          onOpen={onOpen}
        />
      )
    );
  });
}
