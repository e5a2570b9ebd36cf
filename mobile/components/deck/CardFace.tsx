import type { Card, Reason } from '@gift-discovery/domain/api/deck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Price } from '@/components/products/Price';
import { ProductPicture } from '@/components/products/ProductPicture';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { CardFrame } from './CardFrame';
import { likedByText } from './cardWording';

export function CardFace({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useIsCramped();
  const small = cramped ? 'caption' : 'label';
  const [firstFan] = card.likedBy;
  return (
    <CardFrame>
      <View style={styles.stage}>
        <ProductPicture product={card} style={styles.picture} />
        {firstFan !== undefined && (
          <View style={styles.fans}>
            <Avatar name={firstFan} size={24} />
            <Text variant="caption" weight="bold" style={styles.shrinking}>
              {likedByText(t, card)}
            </Text>
            <Icon name="heart" size={14} color="brand" />
          </View>
        )}
      </View>
      <View style={[styles.words, cramped && styles.tight]}>
        <Text variant={cramped ? 'subheading' : 'heading'} numberOfLines={2}>
          {card.title}
        </Text>
        <View style={styles.line}>
          <Text variant={small} color="faint" numberOfLines={2} style={styles.filling}>
            <Text variant={small} weight="medium" color="supporting">
              {card.brand}
            </Text>
            {card.brand ? ` · ${card.retailerName}` : card.retailerName}
          </Text>
          <Price cents={card.priceCents} large={!cramped} />
        </View>
        {card.reason && <ReasonLine reason={card.reason} cramped={cramped} />}
      </View>
    </CardFrame>
  );
}

function ReasonLine({ reason, cramped }: { reason: Reason; cramped: boolean }): ReactNode {
  const variant = cramped ? 'caption' : 'label';
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.line, !cramped && styles.reason]}>
      <Icon name="sparkles" size={16} color="amber" />
      <Text variant={variant} color="supporting" numberOfLines={1} style={styles.filling}>
        {t(`deck.card.${reason.kind}`)}
        {reason.kind === 'similar' && (
          <Text variant={variant} weight="bold">{` ${reason.title}`}</Text>
        )}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1 },
  picture: { flex: 1, borderRadius: radius.card },
  fans: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: { gap: space.xxs, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: 6 },
  tight: { gap: 0, paddingHorizontal: space.xs, paddingTop: 6, paddingBottom: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { marginTop: 6, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
}));
