import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { useList } from '@/hooks/useList';
import { useSampleProductsQuery } from '@/store/api/productsApi';
import { searchFavorites } from '@/utils/findFavorites';

import { ProductChoices, type ChoiceProps } from './ProductChoices';

/** The friend's own favorites or, when they have none to suggest, ideas from the catalog. */
export function SuggestPicker(choice: ChoiceProps): ReactNode {
  const isAvailable = useIsAvailable();
  const { data, error, refresh } = useList('favorites');
  if (!data) return error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonRows />;

  const favorites = data.filter(({ product }) => isAvailable(product));
  if (favorites.length === 0) return <FromIdeas {...choice} />;
  return <FromFavorites {...choice} favorites={favorites} />;
}

function FromFavorites({
  favorites,
  ...choice
}: ChoiceProps & { favorites: Favorite[] }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const products = searchFavorites(favorites, typed).map(({ product }) => product);
  return (
    <>
      <Text color="supporting">{t('sharing.suggest.fromFavorites')}</Text>
      <SearchField label={t('favorites.search')} value={typed} onChange={setTyped} />
      <ProductChoices {...choice} products={products} whenEmpty={t('sharing.suggest.noMatch')} />
    </>
  );
}

function FromIdeas(choice: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { event } = choice.list;
  const { data, error, refetch } = useSampleProductsQuery(
    event ? { eventId: event.id } : { relationship: 'friend' },
  );
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
  return (
    <>
      {data.length > 0 && <Text color="supporting">{t('sharing.suggest.fromIdeas')}</Text>}
      <ProductChoices {...choice} products={data} whenEmpty={t('sharing.suggest.noIdeas')} />
    </>
  );
}
