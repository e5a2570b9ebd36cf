import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { modeToggled } from '@/store/deck/deckPrefsSlice';
import { selectDeckPrefs } from '@/store/deck/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function NoWishes(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { mode } = useAppSelector(selectDeckPrefs);

  function discoverForMe(): void {
    if (mode !== 'self') dispatch(modeToggled());
    navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
  }

  return (
    <EmptyState
      icon="star-outline"
      tone="amber"
      title={t('wishlist.empty.title')}
      message={t('wishlist.empty.message')}
      action={{ label: t('wishlist.empty.action'), onPress: discoverForMe }}
    />
  );
}
