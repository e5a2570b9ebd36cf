import type { GiftEvent } from '@gift-discovery/domain/api/events';
import type { Favorite } from '@gift-discovery/domain/api/favorites';
import { linkedPeople } from '@gift-discovery/domain/planning';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsAvailable } from '@/hooks/products/useIsAvailable';
import { useList } from '@/hooks/useList';
import { savedFor } from '@/utils/findFavorites';

import { SavedIdea } from './SavedIdea';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;

/** What the user saved for each of an event's people. Draws nothing when there is nothing. */
export function SavedForPeople({ event }: { event: GiftEvent }): ReactNode {
  const { data: favorites = [] } = useList('favorites');
  const { data: relations = [] } = useList('relations');
  const isAvailable = useIsAvailable();

  return linkedPeople(event.relationIds, relations).map(({ id, name }) => (
    <SavedForPerson
      key={id}
      name={name}
      event={event}
      favorites={savedFor(favorites, id, event, isAvailable)}
    />
  ));
}

interface SavedForPersonProps {
  name: string;
  event: GiftEvent;
  favorites: Favorite[];
}

function SavedForPerson({ name, event, favorites }: SavedForPersonProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const next = Math.min(favorites.length - shown, SHOWN_PER_TAP);

  if (favorites.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('favorites.savedFor.title', { name })} />
      <ListGroup>
        {favorites.slice(0, shown).map((favorite) => (
          <SavedIdea key={favorite.product.id} favorite={favorite} event={event} />
        ))}
      </ListGroup>
      {next > 0 && (
        <Button
          compact
          variant="ghost"
          label={t('favorites.savedFor.more', { count: next })}
          onPress={() => setShown(shown + next)}
        />
      )}
    </>
  );
}
