import { relationships } from '@gift-discovery/domain/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import type { EventContext } from '@/hooks/deck/useDeckContext';
import { useFormat } from '@/hooks/useFormat';
import { relationshipApplied, type RelationshipFilter } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch } from '@/store/hooks';

import { FiltersFrame, type FiltersProps } from './FiltersFrame';
import { LockedFields } from './LockedFields';

export function EventFiltersSheet(props: FiltersProps<EventContext>): ReactNode {
  const { context, onClose, onQuickIdea } = props;
  const { event, ownerName, firstPerson } = context;
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [chosen, choose] = useState(context.overridden ? context.relationship : undefined);
  const shown = chosen ?? context.relationship;

  function apply(relationship: RelationshipFilter | undefined): void {
    dispatch(relationshipApplied({ eventId: event.id, relationship }));
    onClose();
  }

  const edit = {
    label: t('deck.filters.editEvent'),
    icon: 'create-outline',
    onPress() {
      onClose();
      navigation.navigate('EventEditor', { eventId: event.id });
    },
  } as const;
  const quickIdea = {
    label: t('deck.quick.title'),
    icon: 'flash-outline',
    onPress: onQuickIdea,
  } as const;

  return (
    <FiltersFrame
      subtitle={t('deck.filters.followsEvent', { title: event.title })}
      onClose={onClose}
      onReset={() => apply(undefined)}
      onApply={() => apply(chosen)}
    >
      <Field
        label={t('deck.filters.relationship')}
        hint={
          firstPerson && firstPerson.relationship === shown
            ? t('deck.filters.fromFirstPerson', { name: firstPerson.name })
            : undefined
        }
      >
        <Select<RelationshipFilter>
          label={t('deck.filters.relationship')}
          icon="people-outline"
          value={shown}
          onChange={choose}
          options={[
            { value: 'any', label: t('deck.filters.anyRelationship') },
            ...relationships.map((value) => ({ value, label: t(`common.relationships.${value}`) })),
          ]}
        />
      </Field>
      <LockedFields
        fields={[
          {
            icon: 'gift-outline',
            label: t('deck.filters.occasion'),
            value: t(`occasions.names.${event.occasion}`),
          },
          {
            icon: 'wallet-outline',
            label: t('deck.filters.budget'),
            value: format.budget(event.budgetMinCents, event.budgetMaxCents),
          },
        ]}
        why={
          ownerName === null
            ? t('deck.filters.fixedByEvent')
            : t('deck.filters.fixedByOwner', { name: ownerName })
        }
        waysOut={ownerName === null ? [edit, quickIdea] : [quickIdea]}
      />
    </FiltersFrame>
  );
}
