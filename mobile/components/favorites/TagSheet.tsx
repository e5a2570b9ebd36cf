import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';

import { PeopleChoice } from './PeopleChoice';

interface TagSheetProps {
  favorites: Favorite[];
  onDone: () => void;
  onClose: () => void;
}

export function TagSheet({ favorites, onDone, onClose }: TagSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useFavoriteEdits();
  const [relationIds, setRelationIds] = useState<string[]>([]);

  function tag(): void {
    edits.tag(favorites, relationIds);
    onDone();
  }

  return (
    <Sheet
      open
      title={t('favorites.sheet.people')}
      onClose={onClose}
      footer={<Button label={t('common.save')} disabled={relationIds.length === 0} onPress={tag} />}
    >
      <PeopleChoice
        chosenIds={relationIds}
        onChange={setRelationIds}
        onAddPeople={() => navigation.navigate('Relations')}
      />
    </Sheet>
  );
}
