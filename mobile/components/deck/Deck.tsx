import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DeckSkeleton } from '@/components/skeletons/DeckSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { useArrowKeys } from '@/hooks/deck/useArrowKeys';
import { useDealer } from '@/hooks/deck/useDealer';
import { useDeckReaction } from '@/hooks/deck/useDeckReaction';
import { useWindow } from '@/hooks/useWindow';
import { seatTaken } from '@/store/deck/deckSlice';
import type { Seat } from '@/store/deck/hand';
import { selectDeckStatus, selectHand, topCardOf } from '@/store/deck/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

import { ActionBar } from './ActionBar';
import { CardStack } from './CardStack';

interface DeckProps {
  /** Null while it is not yet known whom to deal for. */
  seat: Seat | null;
  /** Shows when there are no more cards. */
  whenEmpty: ReactNode;
}

const shortestCard = 180;

/** The cards and their buttons, or what stands in for the cards. */
export function Deck({ seat, whenEmpty }: DeckProps): ReactNode {
  const dispatch = useAppDispatch();
  const { fontScale } = useWindow();
  const status = useAppSelector((state) => selectDeckStatus(state, seat));
  const top = useAppSelector((state) => topCardOf(selectHand(state, seat)));
  const aim = useSharedValue<ReactionKind | null>(null);
  const reactToCard = useDeckReaction();

  // Read through a ref, so that a swipe does not redraw the reaction buttons.
  const drawnOnTop = useRef(top);
  useLayoutEffect(() => {
    drawnOnTop.current = top;
  }, [top]);
  const react = (kind: ReactionKind): void =>
    drawnOnTop.current && reactToCard(drawnOnTop.current.id, kind);

  useDealer(seat);
  useArrowKeys(react);

  function standIn(): ReactNode {
    if (status === 'cards') return null;
    if (status === 'loading' || !seat) return <DeckSkeleton />;
    return (
      <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.grow}>
        {status === 'empty' ? (
          whenEmpty
        ) : (
          <ErrorState
            error={status}
            onRetry={() => dispatch(seatTaken(seat))}
            style={styles.grow}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <View style={[styles.table, { minHeight: shortestCard * fontScale }]}>
        {standIn()}
        {seat && <CardStack key={seat.terms} seat={seat} aim={aim} />}
      </View>
      <ActionBar product={top} eventId={seat?.eventId ?? null} onReact={react} aim={aim} />
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, zIndex: 1, marginBottom: space.md },
  grow: { flexGrow: 1 },
});
