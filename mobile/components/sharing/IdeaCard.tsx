import type { Entry } from '@gift-discovery/domain/api/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SaveButton } from '@/components/favorites/SaveButton';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Giving, Place } from '@/hooks/useGiving';
import { useIdeaLike } from '@/hooks/useIdeaLike';
import { joinNames } from '@/utils/joinNames';

import { GiftCard, giftStyles } from './GiftCard';
import { GivingButtons } from './GivingButtons';

export interface IdeaCardProps {
  idea: Entry;
  eventId: string;
  place: Place;
  giving: Giving;
}

export function IdeaCard({ idea, eventId, place, giving }: IdeaCardProps): ReactNode {
  const { t } = useTranslation();
  const toggleLike = useIdeaLike(idea, eventId);
  const { product, reservation, likedBy, likedByAll, top } = idea;
  const liked = idea.myLike !== null;

  return (
    <GiftCard
      product={product}
      reservation={reservation}
      actions={
        <>
          <IconButton
            icon={liked ? 'heart' : 'heart-outline'}
            variant={liked ? 'soft' : 'neutral'}
            selected={liked}
            label={t('sharing.ideas.like', { title: product.title })}
            onPress={toggleLike}
          />
          <SaveButton product={product} context={{ eventId }} />
          <GivingButtons gift={{ product, reservation, place }} giving={giving} />
        </>
      }
      summary={
        <View style={giftStyles.badges}>
          <View aria-hidden>
            <AvatarStack names={likedBy} />
          </View>
          <Text variant="caption" color="supporting" style={styles.names}>
            {t('sharing.ideas.likedBy', { names: joinNames(t, likedBy) })}
          </Text>
          {likedByAll && <Badge tone="brand" icon="heart" label={t('sharing.ideas.everyone')} />}
        </View>
      }
    >
      {top && (
        <View style={giftStyles.badges}>
          <Badge tone="amber" icon="star" label={t('sharing.ideas.top')} />
        </View>
      )}
    </GiftCard>
  );
}

const styles = StyleSheet.create({ names: { flexGrow: 1, flexShrink: 1, flexBasis: 90 } });
