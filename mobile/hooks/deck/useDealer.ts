import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showToast } from '@/services/toast';
import { eventLost } from '@/store/deck/deckPrefsSlice';
import { seatTaken } from '@/store/deck/deckSlice';
import type { Seat } from '@/store/deck/hand';
import { selectLostEventId } from '@/store/deck/selectors';
import { dealIfDue } from '@/store/deck/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useIsOnline } from '../useIsOnline';

/** Keeps the seat's hand supplied while Discover is in front. */
export function useDealer(seat: Seat | null): void {
  const { t } = useTranslation();
  const store = useStore();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const online = useIsOnline();
  const lostEventId = useAppSelector(selectLostEventId);
  const terms = seat?.terms;

  const takeSeat = useEffectEvent(() => seat && dispatch(seatTaken(seat)));

  useEffect(() => {
    if (!focused || !terms) return;
    // Straight from the store, so that fetching a page never redraws a card under the finger.
    const stopDealing = store.subscribe(() => void dispatch(dealIfDue()));
    takeSeat();
    return stopDealing;
  }, [store, dispatch, focused, terms, online]);

  useEffect(() => {
    if (lostEventId === null) return;
    dispatch(eventLost(lostEventId));
    showToast({ message: t('deck.picker.lost') });
  }, [dispatch, t, lostEventId]);
}
