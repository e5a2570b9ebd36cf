import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { SuggestedGift } from '@/utils/groupSuggestions';
import { joinNames } from '@/utils/joinNames';

import { GiftCard, giftStyles } from './GiftCard';
import { Quote } from './Quote';

interface SuggestionCardProps {
  gift: SuggestedGift;
  actions: ReactNode;
}

export function SuggestionCard({ gift, actions }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { product, reservation, suggestions } = gift;
  const names = suggestions.map(({ name }) => name);
  const namedByNotes = suggestions.every(({ note }) => note);
  // One open suggestion is enough for the owner to know of the product.
  const isSurprise = suggestions.every(({ surprise }) => surprise);

  return (
    <GiftCard product={product} reservation={reservation} actions={actions}>
      {!namedByNotes && (
        <Text variant="label" color="supporting">
          {t('sharing.suggestions.by', { names: joinNames(t, names) })}
        </Text>
      )}
      {suggestions.map(({ id, name, note }) => note && <Quote key={id} name={name} note={note} />)}
      {isSurprise && (
        <View style={giftStyles.badges}>
          <Badge tone="amber" icon="eye-off" label={t('sharing.suggestions.surprise')} />
        </View>
      )}
    </GiftCard>
  );
}
