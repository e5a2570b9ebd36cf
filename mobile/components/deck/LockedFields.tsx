import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

interface LockedFieldsProps {
  fields: { icon: IconName; label: string; value: string }[];
  why: string;
  waysOut: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

/** Filters that the context fixes, with the reason and what the user can do about it. */
export function LockedFields({ fields, why, waysOut }: LockedFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.well}>
        {fields.map(({ icon, label, value }, place) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t('deck.filters.locked', { label, value })}
            style={[styles.field, place > 0 && styles.divided]}
          >
            <Icon name={icon} color="faint" />
            <View style={styles.words}>
              <Text variant="caption" color="supporting">
                {label}
              </Text>
              <Text weight="medium">{value}</Text>
            </View>
            <Icon name="lock-closed" size={16} color="faint" />
          </View>
        ))}
      </View>
      <Text variant="caption" color="faint">
        {why}
      </Text>
      <View style={styles.ways}>
        {waysOut.map((way) => (
          <Button key={way.label} compact variant="soft" {...way} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: space.sm },
  well: { paddingHorizontal: space.lg, borderRadius: radius.input, backgroundColor: colors.well },
  field: { minHeight: size.input, flexDirection: 'row', alignItems: 'center', gap: space.md },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1, paddingVertical: space.sm },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
