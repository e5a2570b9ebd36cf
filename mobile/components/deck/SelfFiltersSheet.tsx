import { rule } from '@gift-discovery/domain/api/fields';
import { budgetText } from '@gift-discovery/domain/money';
import { occasions } from '@gift-discovery/domain/occasions';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { BudgetFields } from '@/components/ui/BudgetFields';
import { SelectField } from '@/components/ui/SelectField';
import type { SelfContext } from '@/hooks/useDeckContext';
import { useFormat } from '@/hooks/useFormat';
import { useOccasionOptions } from '@/hooks/useOccasionOptions';
import { useZodForm } from '@/hooks/useZodForm';
import { openFilters, selfFiltersApplied, type SelfFilters } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch } from '@/store/hooks';
import { typedBudgetSchema } from '@/utils/typedBudget';

import { FiltersFrame, type FiltersProps } from './FiltersFrame';
import { LockedFields } from './LockedFields';

const formSchema = z
  .object({
    occasion: z.enum(occasions).nullable(),
    minCents: typedBudgetSchema,
    maxCents: typedBudgetSchema,
  })
  .refine(({ minCents, maxCents }) => minCents <= maxCents, rule('budget_order', ['maxCents']));

export function SelfFiltersSheet(props: FiltersProps<SelfContext>): ReactNode {
  const { context, onClose, onQuickIdea } = props;
  const { t } = useTranslation();
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const occasionOptions = useOccasionOptions();

  const asTyped = ({ occasion, minCents, maxCents }: SelfFilters): z.input<typeof formSchema> => ({
    occasion,
    minCents: budgetText(minCents, language),
    maxCents: budgetText(maxCents, language),
  });
  const { control, handleSubmit, reset } = useZodForm(
    formSchema,
    asTyped({ occasion: context.occasion, ...context.budget }),
  );
  const { dirtyFields } = useFormState({ control });

  return (
    <FiltersFrame
      dirty={dirtyFields.minCents || dirtyFields.maxCents}
      onClose={onClose}
      onReset={() => reset(asTyped(openFilters))}
      onApply={handleSubmit((filters) => {
        dispatch(selfFiltersApplied(filters));
        onClose();
      })}
    >
      <SelectField
        control={control}
        name="occasion"
        label={t('deck.filters.occasion')}
        icon="gift-outline"
        options={[{ value: null, label: t('deck.filters.anyOccasion') }, ...occasionOptions]}
      />
      <BudgetFields control={control} minName="minCents" maxName="maxCents" />
      <LockedFields
        fields={[
          {
            icon: 'people-outline',
            label: t('deck.filters.relationship'),
            value: t('common.relationships.self'),
          },
        ]}
        why={t('deck.filters.fixedBySelf')}
        waysOut={[{ label: t('deck.quick.title'), icon: 'flash-outline', onPress: onQuickIdea }]}
      />
    </FiltersFrame>
  );
}
