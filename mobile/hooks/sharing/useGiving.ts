import type { Product } from '@gift-discovery/domain/api/products';
import type { Reservation, ReservationInput } from '@gift-discovery/domain/api/reservations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useReleaseReservationMutation, useReserveMutation } from '@/store/api/reservationsApi';

import { useProductCall } from './useProductCall';

/** A list as its giver reaches it: through a link, or as the owner of the event. */
export type Place = Pick<ReservationInput, 'token' | 'eventId'>;

export interface Gift {
  product: Product;
  reservation: Reservation | null;
  /** Null once the list's link has ended, when the gift can only be released. */
  place: Place | null;
}

export interface Giving {
  isBusy(gift: Gift): boolean;
  reserve(gift: Gift, options?: { bought: boolean }): void;
  release(gift: Gift): void;
  /** The gift whose shop the user has just come back from. */
  askedAbout: Gift | null;
  askAbout(gift: Gift | null): void;
}

export function useGiving(): Giving {
  const { t } = useTranslation();
  const { isBusy, run } = useProductCall();
  const [sendReservation] = useReserveMutation();
  const [sendRelease] = useReleaseReservationMutation();
  const [askedAbout, askAbout] = useState<Gift | null>(null);

  function reserve({ product, place }: Gift, options?: { bought: boolean }): void {
    run(product.id, () =>
      sendReservation({ ...place, productId: product.id, ...options }).unwrap(),
    );
  }

  function release(gift: Gift): void {
    const { product, reservation } = gift;
    if (!reservation) return;
    run(product.id, async () => {
      await sendRelease(reservation.id).unwrap();
      showToast({ message: t('sharing.giving.released') });
    });
  }

  return { isBusy: ({ product }) => isBusy(product.id), reserve, release, askedAbout, askAbout };
}
