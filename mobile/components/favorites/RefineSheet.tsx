import { occasions } from '@gift-discovery/domain/occasions';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { BudgetFields } from '@/components/ui/BudgetFields';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { asTyped, filtersFormSchema } from '@/utils/filtersForm';
import { favoriteOrders, noRefinements, type Refinements } from '@/utils/findFavorites';

const formSchema = filtersFormSchema.safeExtend({ order: z.enum(favoriteOrders) });

interface RefineSheetProps {
  refinements: Refinements;
  onApply: (refinements: Refinements) => void;
  onClose: () => void;
}

export function RefineSheet({ refinements, onApply, onClose }: RefineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { control, handleSubmit } = useZodForm(formSchema, asTyped(refinements, language));
  const { dirtyFields } = useFormState({ control });
  const order = useController({ control, name: 'order' }).field;

  function apply(chosen: Refinements): void {
    onApply(chosen);
    onClose();
  }

  return (
    <Sheet
      open
      dirty={dirtyFields.minCents || dirtyFields.maxCents}
      title={t('favorites.refine.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('favorites.refine.apply')} onPress={handleSubmit(apply)} />
          <Button
            compact
            variant="ghost"
            label={t('favorites.refine.reset')}
            onPress={() => apply(noRefinements)}
          />
        </>
      }
    >
      <Field label={t('favorites.refine.order')}>
        <ChipRow wrap>
          {favoriteOrders.map((choice) => (
            <Chip
              key={choice}
              label={t(`favorites.refine.orders.${choice}`)}
              selected={order.value === choice}
              onPress={() => order.onChange(choice)}
            />
          ))}
        </ChipRow>
      </Field>
      <SelectField
        control={control}
        name="occasion"
        label={t('favorites.refine.occasion')}
        options={[
          { value: null, label: t('favorites.refine.anyOccasion') },
          ...occasions.map((value) => ({ value, label: t(`occasions.names.${value}`) })),
        ]}
      />
      <BudgetFields control={control} minName="minCents" maxName="maxCents" />
    </Sheet>
  );
}
