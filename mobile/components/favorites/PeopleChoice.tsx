import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { useList } from '@/hooks/useList';

interface PeopleChoiceProps {
  chosenIds: string[];
  onChange: (relationIds: string[]) => void;
  onAddPeople: () => void;
}

export function PeopleChoice({ chosenIds, onChange, onAddPeople }: PeopleChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { data: relations = [] } = useList('relations');

  return (
    <>
      {relations.length === 0 && (
        <Text variant="label" color="faint">
          {t('favorites.sheet.noPeople')}
        </Text>
      )}
      <ChipRow wrap>
        {relations.map(({ id, name }) => {
          const chosen = chosenIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              selected={chosen}
              onPress={() =>
                onChange(chosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
              }
            />
          );
        })}
        <Chip icon="add" label={t('favorites.sheet.addPeople')} onPress={onAddPeople} />
      </ChipRow>
    </>
  );
}
