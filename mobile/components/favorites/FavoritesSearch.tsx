import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';

const PAUSE_MS = 120;

interface FavoritesSearchProps {
  searched: string;
  onSearch: (text: string) => void;
}

/** Holds the text until the typing pauses, so that a key redraws this box and not the grid. */
export function FavoritesSearch({ searched, onSearch }: FavoritesSearchProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);

  const search = useEffectEvent(onSearch);
  useEffect(() => {
    if (draft === null) return;
    const pause = setTimeout(() => {
      search(draft);
      setDraft((latest) => (latest === draft ? null : latest));
    }, PAUSE_MS);
    return () => clearTimeout(pause);
  }, [draft]);

  return (
    <SearchField
      label={t('favorites.search')}
      value={draft ?? searched}
      onChange={setDraft}
      style={styles.search}
    />
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
