import type { Entry } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveButton } from '@/components/favorites/SaveButton';
import { IconButton } from '@/components/ui/IconButton';
import type { Giving, Place } from '@/hooks/sharing/useGiving';
import { useIdeaLike } from '@/hooks/sharing/useIdeaLike';

import { GiftCard, giftStyles } from './GiftCard';
import { GivingButtons } from './GivingButtons';
import { IdeaFans } from './IdeaFans';

export interface IdeaCardProps {
  idea: Entry;
  eventId: string;
  place: Place;
  giving: Giving;
}

export function IdeaCard({ idea, eventId, place, giving }: IdeaCardProps): ReactNode {
  const { t } = useTranslation();
  const toggleLike = useIdeaLike(idea, eventId);
  const { product, reservation } = idea;
  const liked = idea.myLike !== null;

  return (
    <GiftCard
      product={product}
      reservation={reservation}
      actions={
        <>
          <View style={giftStyles.icons}>
            <IconButton
              icon={liked ? 'heart' : 'heart-outline'}
              variant="ghost"
              color={liked ? 'brand' : undefined}
              selected={liked}
              label={t('sharing.ideas.like', { title: product.title })}
              onPress={toggleLike}
            />
            <SaveButton product={product} context={{ eventId }} />
          </View>
          <GivingButtons gift={{ product, reservation, place }} giving={giving} />
        </>
      }
    >
      <IdeaFans idea={idea} />
    </GiftCard>
  );
}
