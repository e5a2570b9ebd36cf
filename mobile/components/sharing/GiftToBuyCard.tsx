import type { GiftToBuy } from '@gift-discovery/domain/api/reservations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Giving, Place } from '@/hooks/sharing/useGiving';
import { ownerPhrase } from '@/utils/eventWording';

import { GiftCard, giftStyles } from './GiftCard';
import { GivingButtons } from './GivingButtons';

function placeOf({ token, event }: GiftToBuy): Place | null {
  return token ? { token } : event && { eventId: event.id };
}

export function GiftToBuyCard({ gift, giving }: { gift: GiftToBuy; giving: Giving }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { product, event, ownerName, standing } = gift;

  function origin(): string {
    if (event) return `${event.title} · ${format.day(event.date, 'short')}`;
    if (standing === 'link_ended') return t('sharing.gifts.sharedBy', { name: ownerName });
    return t('sharing.list.title', { owner: ownerPhrase(t, ownerName) });
  }

  return (
    <GiftCard
      product={product}
      actions={
        <GivingButtons
          gift={{ product, reservation: gift, place: placeOf(gift) }}
          giving={giving}
        />
      }
    >
      <Text variant="label" color="supporting">
        {origin()}
      </Text>
      {standing !== 'listed' && (
        <View style={giftStyles.badges}>
          <Badge tone="amber" icon="alert-circle" label={t(`sharing.gifts.${standing}`)} />
        </View>
      )}
    </GiftCard>
  );
}
