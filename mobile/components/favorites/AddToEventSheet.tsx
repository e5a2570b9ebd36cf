import type { GiftEvent } from '@gift-discovery/domain/api/events';
import type { Product } from '@gift-discovery/domain/api/products';
import { occasionTraits } from '@gift-discovery/domain/occasions';
import { splitAtToday } from '@gift-discovery/domain/planning';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCountdown } from '@/hooks/events/useCountdown';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { useList } from '@/hooks/useList';
import { useToday } from '@/hooks/useToday';
import { loadIdeas } from '@/store/favorites/favoriteEdits';
import { useAppDispatch } from '@/store/hooks';

interface AddToEventSheetProps {
  products: Product[];
  onDone: () => void;
  onClose: () => void;
}

export function AddToEventSheet({ products, onDone, onClose }: AddToEventSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const edits = useFavoriteEdits();
  const countdown = useCountdown();
  const { upcoming } = splitAtToday(useList('events').data ?? [], useToday());
  const [chosenId, setChosenId] = useState<string | null>(null);

  async function addTo(event: GiftEvent): Promise<void> {
    if (chosenId) return;
    setChosenId(event.id);
    await dispatch(loadIdeas(event.id));
    edits.addToEvent(products, event);
    onDone();
  }

  return (
    <Sheet
      open
      title={t('favorites.select.addToEvent')}
      onClose={onClose}
      footer={
        <Button
          variant="soft"
          icon="add"
          label={t('favorites.select.newEvent')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      }
    >
      {upcoming.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title={t('favorites.select.noEvents')}
          message={t('favorites.select.noEventsHint')}
        />
      ) : (
        <ListGroup>
          {upcoming.map((event) => (
            <ListRow
              key={event.id}
              icon={occasionTraits[event.occasion].icon}
              tone={occasionTraits[event.occasion].tint}
              title={event.title}
              subtitle={countdown(event.date)}
              trailing={event.id === chosenId ? <ActivityIndicator /> : undefined}
              onPress={() => addTo(event)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
