import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { Selection } from '@/hooks/favorites/useSelection';
import { space } from '@/theme/metrics';

interface FavoritesToolbarProps {
  found: Favorite[];
  selection: Selection;
}

export function FavoritesToolbar({ found, selection }: FavoritesToolbarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ids } = selection;
  const allSelected = found.every(({ product }) => ids?.has(product.id));
  const step = !ids ? 'start' : allSelected ? 'none' : 'all';

  return (
    <>
      <OfflineBanner style={styles.banner} />
      <View style={styles.row}>
        <Button
          compact
          variant="ghost"
          icon="heart-outline"
          label={t('favorites.liked.title')}
          onPress={() => navigation.navigate('Liked')}
          style={styles.flush}
        />
        {found.length > 0 && (
          <Button
            compact
            variant="ghost"
            label={t(`favorites.select.${step}`)}
            onPress={() =>
              selection.set(step === 'all' ? found.map(({ product }) => product.id) : [])
            }
            style={styles.flush}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  flush: { paddingHorizontal: space.xs },
});
