import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useEntryWording } from '@/hooks/occasions/useEntryWording';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { type CalendarEntryProps, TILE_MARGIN } from './CalendarTile';
import { OccasionTile } from './OccasionTile';

export function NextOccasionCard({ entry, onPress }: CalendarEntryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, date, countdown, label } = useEntryWording(entry);
  return (
    <Tappable label={label} onPress={() => onPress(entry)} style={styles.card}>
      <OccasionTile occasion={entry.occasion} tone="solid" size={56} />
      <View style={styles.words}>
        <Text variant="caption" weight="medium" color="brand">
          {t('occasions.next')}
          {entry.event && ` · ${t('occasions.planned')}`}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="label" color="supporting">
          {`${date} · `}
          <Text variant="label" weight="bold" color="brand">
            {countdown}
          </Text>
        </Text>
      </View>
      <Icon name="chevron-forward" color="brand" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: TILE_MARGIN,
    padding: space.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.brandWash,
  },
  words: { flex: 1 },
}));
