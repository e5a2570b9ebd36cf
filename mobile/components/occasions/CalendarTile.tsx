import type { CalendarEntry } from '@gift-discovery/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useEntryWording } from '@/hooks/occasions/useEntryWording';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { OccasionTile } from './OccasionTile';

export const TILE_MARGIN = space.md / 2;

export interface CalendarEntryProps {
  entry: CalendarEntry;
  onPress: (entry: CalendarEntry) => void;
}

export function CalendarTile({ entry, onPress }: CalendarEntryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, date, countdown, label } = useEntryWording(entry);
  return (
    <Tappable label={label} onPress={() => onPress(entry)} style={styles.tile}>
      <View style={styles.top}>
        <OccasionTile occasion={entry.occasion} size={44} />
        <Text variant="label" weight="bold">
          {date}
        </Text>
      </View>
      <View>
        <Text variant="label" weight="bold">
          {title}
        </Text>
        <Text variant="caption" weight="medium" color="amber">
          {countdown}
        </Text>
        {entry.event && (
          <Badge
            tone="green"
            icon="checkmark"
            label={t('occasions.planned')}
            style={styles.planned}
          />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 128,
    justifyContent: 'space-between',
    gap: space.sm,
    margin: TILE_MARGIN,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  planned: { alignSelf: 'flex-start', marginTop: space.xs },
}));
