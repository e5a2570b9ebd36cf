import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

const entries = ['signIn', 'signUp'] as const;
export type Entry = (typeof entries)[number];

interface EntrySwitchProps {
  value: Entry;
  onChange: (entry: Entry) => void;
}

export function EntrySwitch({ value, onChange }: EntrySwitchProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {entries.map((entry) => {
        const label = t(`account.${entry}.tab`);
        const active = entry === value;
        return (
          <Tappable
            key={entry}
            role="tab"
            aria-selected={active}
            label={label}
            onPress={() => onChange(entry)}
            style={[styles.segment, active && styles.active]}
          >
            <Text
              variant="label"
              weight={active ? 'bold' : 'medium'}
              color={active ? 'brand' : 'supporting'}
              center
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  segment: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  active: { backgroundColor: colors.card },
}));
