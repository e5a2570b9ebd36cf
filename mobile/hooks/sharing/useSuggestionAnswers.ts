import type { Suggestion } from '@gift-discovery/domain/api/suggestions';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import {
  useAcceptSuggestionMutation,
  useDeleteSuggestionMutation,
} from '@/store/api/suggestionsApi';
import type { SuggestedGift } from '@/utils/groupSuggestions';

import { useProductCall } from './useProductCall';

export interface SuggestionAnswers {
  isBusy(productId: string): boolean;
  keep(gift: SuggestedGift): void;
  dismiss(gift: SuggestedGift): void;
  withdraw(suggestion: Suggestion): void;
}

export function useSuggestionAnswers(target: 'wishlist' | 'event'): SuggestionAnswers {
  const { t } = useTranslation();
  const { isBusy, run } = useProductCall();
  const [accept] = useAcceptSuggestionMutation();
  const [end] = useDeleteSuggestionMutation();

  return {
    isBusy,
    keep: ({ product, suggestions: [first] }) =>
      run(product.id, async () => {
        // Accepting one friend's suggestion ends the others' too.
        await accept(first.id).unwrap();
        showToast({ tone: 'success', message: t(`sharing.suggestions.kept.${target}`) });
      }),
    dismiss: ({ product, suggestions }) =>
      run(product.id, async () => {
        await Promise.all(suggestions.map(({ id }) => end(id).unwrap()));
        showToast({ message: t('sharing.suggestions.dismissed') });
      }),
    withdraw: ({ id, product }) => run(product.id, () => end(id).unwrap()),
  };
}
