import type { Entry } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';

import type { Giving, Place } from '@/hooks/sharing/useGiving';

import { GiftCard } from './GiftCard';
import { GivingButtons } from './GivingButtons';
import { Quote } from './Quote';

interface FriendWishCardProps {
  wish: Entry;
  place: Place;
  giving: Giving;
}

export function FriendWishCard({ wish, place, giving }: FriendWishCardProps): ReactNode {
  const { product, reservation, note } = wish;
  const taken = reservation?.mine === false;
  return (
    <GiftCard
      product={product}
      reservation={reservation}
      fewActions={!reservation?.mine}
      actions={!taken && <GivingButtons gift={{ product, reservation, place }} giving={giving} />}
    >
      {note ? <Quote note={note} /> : null}
    </GiftCard>
  );
}
