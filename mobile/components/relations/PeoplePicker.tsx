import type { Relation } from '@gift-discovery/domain/api/relations';
import { type Occasion, occasionTraits } from '@gift-discovery/domain/occasions';
import { likeliestFirst, linkedPeople } from '@gift-discovery/domain/planning';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';

import { RelationSheet } from './RelationSheet';

const SHOWN_AT_FIRST = 8;

interface PeoplePickerProps {
  relations: readonly Relation[];
  occasion: Occasion;
  /** In the order in which they were chosen. */
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function PeoplePicker({
  relations,
  occasion,
  chosenIds,
  onChange,
}: PeoplePickerProps): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const [first, second] = linkedPeople(chosenIds, relations);
  const shown = likeliestFirst(relations, occasion).filter(
    ({ id }, place) => showsAll || place < SHOWN_AT_FIRST || chosenIds.includes(id),
  );

  function toggle(id: string): void {
    onChange(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
    );
  }

  return (
    <Field
      label={t('events.editor.people')}
      hint={first && second && t('events.editor.firstPerson', { name: first.name })}
    >
      <ChipRow wrap>
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={chosenIds.includes(id) ? 'checkmark' : 'person-outline'}
            selected={chosenIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {shown.length < relations.length && (
          <Chip
            label={t('events.relations.more', { count: relations.length - shown.length })}
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
        <Chip icon="add" label={t('events.relations.add')} onPress={() => setAdding(true)} />
      </ChipRow>
      {isAdding && (
        <RelationSheet
          likelyRelationship={occasionTraits[occasion].suits[0]}
          onSaved={({ id }) => toggle(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}
