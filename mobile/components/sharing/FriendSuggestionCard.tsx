import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Giving, Place } from '@/hooks/sharing/useGiving';
import type { SuggestionAnswers } from '@/hooks/sharing/useSuggestionAnswers';
import type { SuggestedGift } from '@/utils/groupSuggestions';

import { GiftButton } from './GiftButton';
import { GivingButtons } from './GivingButtons';
import { SuggestionCard } from './SuggestionCard';

interface FriendSuggestionCardProps {
  gift: SuggestedGift;
  place: Place;
  giving: Giving;
  answers: SuggestionAnswers;
}

export function FriendSuggestionCard({
  gift,
  place,
  giving,
  answers,
}: FriendSuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { product, reservation, suggestions } = gift;
  const own = suggestions.find(({ mine }) => mine);
  const taken = reservation?.mine === false;

  return (
    <SuggestionCard
      gift={gift}
      actions={
        (own || !taken) && (
          <>
            <GivingButtons gift={{ product, reservation, place }} giving={giving} />
            {own && (
              <GiftButton
                product={product}
                variant="ghost"
                label={t('sharing.suggestions.withdraw')}
                busy={answers.isBusy(product.id)}
                onPress={() => answers.withdraw(own)}
              />
            )}
          </>
        )
      }
    />
  );
}
