import type { Product } from '@gift-discovery/domain/api/products';
import { useTranslation } from 'react-i18next';

import { visitShop } from '@/services/shop';
import { showToast } from '@/services/toast';

import { useIsOnline } from '../useIsOnline';

/** Sends the user to the retailer. `onReturn` runs once, when they come back to the app. */
export function useBuy(): (product: Product, onReturn?: () => void) => void {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (product, onReturn) => {
    if (!online) return showToast({ tone: 'error', message: t('common.offline.title') });
    visitShop(product.buyUrl, onReturn).catch(() =>
      showToast({ tone: 'error', message: t('deck.buy.failed') }),
    );
  };
}
