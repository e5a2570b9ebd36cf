import { undatedOccasions } from '@gift-discovery/domain/calendar';
import type { Occasion } from '@gift-discovery/domain/occasions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWindow } from '@/hooks/useWindow';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { TILE_MARGIN } from './CalendarTile';
import { OccasionTile } from './OccasionTile';

/** Holds the longest word of any occasion's name. */
const TILE_WIDTH = 108;

export function UndatedOccasions({
  onPress,
}: {
  onPress: (occasion: Occasion) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindow();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('occasions.anyTime')} />
      <View style={styles.tiles}>
        {undatedOccasions.map((occasion) => (
          <Tappable
            key={occasion}
            label={t(`occasions.names.${occasion}`)}
            onPress={() => onPress(occasion)}
            style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
          >
            <OccasionTile occasion={occasion} tone="accent" size={44} />
            <Text variant="label" weight="bold" center>
              {t(`occasions.names.${occasion}`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.md, margin: TILE_MARGIN },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxs,
    paddingVertical: space.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.well,
  },
}));
