import { relationships } from '@gift-discovery/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { useDraftId } from '@/hooks/forms/useDraftId';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useCreateEventMutation } from '@/store/api/eventsApi';
import { eventChosen, relationshipApplied } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch } from '@/store/hooks';

const recipients = relationships.filter((relationship) => relationship !== 'self');
const usualBudget = { budgetMinCents: 2000, budgetMaxCents: 5000 };
const budgets = [
  { budgetMinCents: 0, budgetMaxCents: 2000 },
  usualBudget,
  { budgetMinCents: 5000, budgetMaxCents: 10_000 },
  { budgetMinCents: 10_000, budgetMaxCents: 100_000 },
];

/** Makes a "just because" event from two chips, and opens its deck. */
export function QuickIdeaSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [relationship, setRelationship] = useState<(typeof recipients)[number]>('friend');
  const [budget, setBudget] = useState(usualBudget);
  const id = useDraftId();
  const [createEvent, { error, isLoading }] = useCreateEventMutation();

  async function submit(): Promise<void> {
    const title = t(`deck.quick.titles.${relationship}`);
    const { data } = await createEvent({
      id,
      title,
      occasion: 'just_because',
      date: today,
      ...budget,
    });
    if (!data) return;
    dispatch(relationshipApplied({ eventId: data.id, relationship }));
    dispatch(eventChosen(data.id));
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('deck.quick.title')}
      subtitle={t('deck.quick.hint')}
      footer={<Button label={t('deck.quick.submit')} busy={isLoading} onPress={submit} />}
    >
      <Field label={t('deck.quick.recipient')}>
        <ChipRow wrap>
          {recipients.map((option) => (
            <Chip
              key={option}
              label={t(`common.relationships.${option}`)}
              selected={option === relationship}
              onPress={() => setRelationship(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('deck.filters.budget')}>
        <ChipRow wrap>
          {budgets.map((option) => (
            <Chip
              key={option.budgetMinCents}
              label={format.budget(option.budgetMinCents, option.budgetMaxCents)}
              selected={option === budget}
              onPress={() => setBudget(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <FormError error={error} />
    </Sheet>
  );
}
