import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

const shortcuts = [
  { screen: 'Occasions', icon: 'sparkles-outline', label: 'occasions.heading' },
  { screen: 'Relations', icon: 'people-outline', label: 'events.relations.heading' },
] as const;

export function EventShortcuts(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.pair}>
      {shortcuts.map(({ screen, icon, label }) => (
        <Tappable
          key={screen}
          label={t(label)}
          onPress={() => navigation.navigate(screen)}
          style={styles.shortcut}
        >
          <Icon name={icon} color="brand" />
          <Text variant="label" weight="bold" style={styles.label}>
            {t(label)}
          </Text>
          <Icon name="chevron-forward" size={16} color="faint" />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  shortcut: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  label: { flexGrow: 1 },
}));
