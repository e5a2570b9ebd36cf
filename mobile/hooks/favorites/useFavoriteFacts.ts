import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';
import { useIsAvailable } from '../products/useIsAvailable';
import { usePeopleNames } from '../events/usePeopleNames';

export interface FavoriteFacts {
  available: boolean;
  trend: 'cheaper' | 'dearer' | null;
  /** Whom it is for, in short: "Léa +2". */
  badgeNames: string;
  /** Its price, or that it can no longer be bought. */
  status: string;
  /** What changed since it was saved. Failing that, and a note, who sells it. */
  remark: string | null;
  /** All of it in one sentence, for a screen reader. */
  summary: string;
}

export function useFavoriteFacts(favorite: Favorite): FavoriteFacts {
  const { t } = useTranslation();
  const format = useFormat();
  const { product, note, savedPriceCents, relationIds } = favorite;
  const available = useIsAvailable()(product);
  const namesOf = usePeopleNames();
  const names = namesOf(relationIds);
  const others = relationIds.length - 1;

  const repriced = available && product.priceCents !== savedPriceCents;
  const direction = product.priceCents < savedPriceCents ? 'cheaper' : 'dearer';
  const status = available ? format.price(product.priceCents) : t('common.unavailable');

  function remarkOn(retailer: string): string | null {
    if (!product.active) return t('favorites.tile.withdrawn', { retailer });
    if (!available) return t('favorites.tile.notSoldHere');
    if (repriced) return t('favorites.tile.savedAt', { price: format.price(savedPriceCents) });
    return note ? null : t('favorites.tile.soldBy', { retailer });
  }
  const remark = remarkOn(product.retailerName);

  return {
    available,
    trend: repriced ? direction : null,
    badgeNames: names && others > 0 ? `${namesOf(relationIds.slice(0, 1))} +${others}` : names,
    status,
    remark,
    summary: [product.title, status, remark, names && t('favorites.tile.for', { names }), note]
      .filter(Boolean)
      .join(', '),
  };
}
