import type { Card } from '@gift-discovery/domain/api/deck';
import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DeckSkeleton } from '@/components/skeletons/DeckSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { useArrowKeys } from '@/hooks/deck/useArrowKeys';
import { useCardActions, type CardAction } from '@/hooks/deck/useCardActions';
import { useDealer } from '@/hooks/deck/useDealer';
import { useWindow } from '@/hooks/useWindow';
import { seatTaken } from '@/store/deck/deckSlice';
import type { Seat } from '@/store/deck/hand';
import { selectDeckStatus, selectIsTopCardSaved } from '@/store/deck/selectors';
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
  const saved = useAppSelector((state) => selectIsTopCardSaved(state, seat));
  const aim = useSharedValue<ReactionKind | null>(null);
  const act = useCardActions(seat?.eventId ?? null);

  // Kept in a ref, so that a swipe does not redraw the buttons.
  const drawnOnTop = useRef<Card>(undefined);
  const noteTop = (card: Card | undefined): void => void (drawnOnTop.current = card);
  const actOnTop = (action: CardAction): void =>
    drawnOnTop.current && act(drawnOnTop.current, action);

  useDealer(seat);
  useArrowKeys(actOnTop);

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
        {seat && (
          <CardStack key={seat.terms} seat={seat} aim={aim} onTopDrawn={noteTop} onAct={act} />
        )}
      </View>
      <ActionBar saved={saved} disabled={status !== 'cards'} onAct={actOnTop} aim={aim} />
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, zIndex: 1, marginBottom: space.md },
  grow: { flexGrow: 1 },
});
