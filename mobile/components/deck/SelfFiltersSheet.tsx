import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BudgetFields } from '@/components/ui/BudgetFields';
import { SelectField } from '@/components/ui/SelectField';
import type { SelfContext } from '@/hooks/deck/useDeckContext';
import { useFormat } from '@/hooks/useFormat';
import { useOccasionOptions } from '@/hooks/occasions/useOccasionOptions';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { openFilters, selfFiltersApplied } from '@/store/deck/deckPrefsSlice';
import { useAppDispatch } from '@/store/hooks';
import { asTyped, filtersFormSchema } from '@/utils/filtersForm';

import { FiltersFrame, type FiltersProps } from './FiltersFrame';
import { LockedFields } from './LockedFields';

export function SelfFiltersSheet(props: FiltersProps<SelfContext>): ReactNode {
  const { context, onClose, onQuickIdea } = props;
  const { t } = useTranslation();
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const occasionOptions = useOccasionOptions();

  const { control, handleSubmit, reset } = useZodForm(
    filtersFormSchema,
    asTyped({ occasion: context.occasion, ...context.budget }, language),
  );
  const { dirtyFields } = useFormState({ control });

  return (
    <FiltersFrame
      dirty={dirtyFields.minCents || dirtyFields.maxCents}
      onClose={onClose}
      onReset={() => reset(asTyped(openFilters, language))}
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
