import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { AddToEventSheet } from './AddToEventSheet';
import { TagSheet } from './TagSheet';

interface SelectionBarProps {
  favorites: Favorite[];
  onDone: () => void;
}

export function SelectionBar({ favorites, onDone }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const edits = useFavoriteEdits();
  const [sheet, setSheet] = useState<'tag' | 'event' | null>(null);
  const products = favorites.map(({ product }) => product);
  const closeSheet = (): void => setSheet(null);

  const actions: { icon: IconName; label: string; spoken?: string; run(): void }[] = [
    { icon: 'person-add-outline', label: t('favorites.select.tag'), run: () => setSheet('tag') },
    {
      icon: 'calendar-outline',
      label: t('favorites.select.event'),
      spoken: t('favorites.select.addToEvent'),
      run: () => setSheet('event'),
    },
    {
      icon: 'gift-outline',
      label: t('favorites.select.wishlist'),
      spoken: t('favorites.select.addToWishlist'),
      run() {
        edits.addToWishlist(products);
        onDone();
      },
    },
    {
      icon: 'trash-outline',
      label: t('common.remove'),
      run() {
        edits.remove(favorites);
        onDone();
      },
    },
  ];

  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ icon, label, spoken = label, run }) => (
        <Tappable
          key={icon}
          label={spoken}
          disabled={favorites.length === 0}
          onPress={run}
          style={styles.action}
        >
          <Icon name={icon} size={22} color="onBrand" />
          <Text variant="caption" weight="bold" color="onBrand" center>
            {label}
          </Text>
        </Tappable>
      ))}
      {sheet === 'tag' && <TagSheet favorites={favorites} onDone={onDone} onClose={closeSheet} />}
      {sheet === 'event' && (
        <AddToEventSheet products={products} onDone={onDone} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.md,
    marginVertical: space.sm,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  action: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xs,
  },
}));
