import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Audience } from '@/hooks/favorites/useFavoriteFinder';
import { useIdeaCounts } from '@/hooks/favorites/useIdeaCounts';
import { useList } from '@/hooks/useList';

interface AudienceChipsProps {
  audience: Audience;
  /** The person whom a link asked for. Their chip comes first, where it can be seen. */
  linkedId?: string;
  onChange: (audience: Audience) => void;
}

export function AudienceChips({ audience, linkedId, onChange }: AudienceChipsProps): ReactNode {
  const { t } = useTranslation();
  const { data: relations = [] } = useList('relations');
  const counts = useIdeaCounts();

  const people = relations
    .filter(({ id }) => counts.has(id) || id === audience)
    .sort((a, b) => Number(b.id === linkedId) - Number(a.id === linkedId));
  const choices = [
    { id: 'all', name: t('favorites.all') },
    { id: 'me', name: t('favorites.forMe') },
    ...people,
  ];

  return (
    <ChipRow>
      {choices.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === audience} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
