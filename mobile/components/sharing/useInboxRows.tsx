import type { Suggestion } from '@gift-discovery/domain/api/suggestions';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSuggestionAnswers } from '@/hooks/sharing/useSuggestionAnswers';
import { groupSuggestions } from '@/utils/groupSuggestions';

import { GiftButton } from './GiftButton';
import { productRows, row, type Row } from './rows';
import { SuggestionCard } from './SuggestionCard';

/** The suggestions that await their owner's answer. */
export function useInboxRows(target: 'wishlist' | 'event', suggestions: Suggestion[] = []): Row[] {
  const { t } = useTranslation();
  const answers = useSuggestionAnswers(target);
  const gifts = groupSuggestions(suggestions);
  if (gifts.length === 0) return [];

  return [
    ...row(
      'suggestions',
      <SectionHeader
        title={t(target === 'event' ? 'sharing.suggestions.title' : 'wishlist.suggestions')}
        trailing={
          <Badge tone="brand" label={t('sharing.suggestions.fresh', { count: gifts.length })} />
        }
      />,
    ),
    ...productRows('suggestion', gifts, (gift) => {
      const button = { product: gift.product, disabled: answers.isBusy(gift.product.id) };
      return (
        <SuggestionCard
          gift={gift}
          actions={
            <>
              <GiftButton
                {...button}
                label={t('sharing.suggestions.dismiss')}
                onPress={() => answers.dismiss(gift)}
              />
              <GiftButton
                {...button}
                variant="soft"
                icon="checkmark"
                label={t('sharing.suggestions.keep')}
                onPress={() => answers.keep(gift)}
              />
            </>
          }
        />
      );
    }),
  ];
}
