import type { Card } from '@gift-discovery/domain/api/deck';
import type { TFunction } from 'i18next';

export function likedByText(t: TFunction, { likedBy }: Card): string | undefined {
  const [name, ...others] = likedBy;
  return name && t('deck.card.likedBy', { name, count: likedBy.length, others: others.length });
}

/** What a screen reader says of a card: all that its face shows. */
export function cardLabel(t: TFunction, card: Card, price: string): string {
  const { title, brand, retailerName, reason } = card;
  const liked = reason?.kind === 'similar' ? ` ${reason.title}` : '';
  const why = reason && t(`deck.card.${reason.kind}`) + liked;
  return [title, brand, price, retailerName, likedByText(t, card), why].filter(Boolean).join(', ');
}
