import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFavoritesPreload } from '@/hooks/favorites/useFavoritesPreload';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import type { TabRoutes } from './routes';

const icons = {
  Discover: 'albums',
  Events: 'calendar',
  Wishlist: 'gift',
  Favorites: 'bookmark',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  useFavoritesPreload({ navigation, state });

  function open(key: string, name: string): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.ground, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => (
          <TabItem
            key={key}
            name={name as keyof TabRoutes}
            active={index === state.index}
            news={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
            onPress={() => open(key, name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabItemProps {
  name: keyof TabRoutes;
  active: boolean;
  news: number;
  onPress: () => void;
}

function TabItem({ name, active, news, onPress }: TabItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = t(`common.tabs.${name}`);
  const color = active ? 'brand' : 'slate';

  return (
    <Tappable
      role="tab"
      aria-selected={active}
      label={news > 0 ? t('common.tabNews', { tab, count: news }) : tab}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={active ? icons[name] : `${icons[name]}-outline`} size={24} color={color} />
        {news > 0 && (
          <Text
            variant="caption"
            weight="bold"
            color="onBrand"
            center
            allowFontScaling={false}
            style={styles.news}
          >
            {news > 9 ? '9+' : news}
          </Text>
        )}
      </View>
      {/* Five labels share one line, so they keep their size, as the platforms' own tab bars do. */}
      <Text
        variant="caption"
        weight={active ? 'bold' : 'medium'}
        color={color}
        allowFontScaling={false}
        style={styles.label}
      >
        {tab}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { paddingHorizontal: '2.5%', paddingTop: space.xs, backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.target,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  label: { letterSpacing: -0.1 },
  news: {
    position: 'absolute',
    top: -4,
    left: 15,
    minWidth: 18,
    paddingHorizontal: 3,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: colors.brand,
  },
}));
