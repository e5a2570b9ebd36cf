import type { Relation } from '@gift-discovery/domain/api/relations';
import type { Day } from '@gift-discovery/domain/days';
import { variesByCustom } from '@gift-discovery/domain/feasts';
import { occasionTraits } from '@gift-discovery/domain/occasions';
import { customs } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '@/components/relations/PeoplePicker';
import { BudgetFields } from '@/components/ui/BudgetFields';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { EventForm } from '@/hooks/events/useEventForm';
import { useFormat } from '@/hooks/useFormat';
import { useOccasionOptions } from '@/hooks/occasions/useOccasionOptions';
import { useToday } from '@/hooks/useToday';
import { customName } from '@/utils/eventWording';

interface EventFieldsProps {
  form: EventForm;
  relations: readonly Relation[];
  proposedDate: Day;
}

export function EventFields({ form, relations, proposedDate }: EventFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const occasionOptions = useOccasionOptions();
  const { control, setValue } = form;
  const [occasion, date] = useWatch({ control, name: ['occasion', 'date'] });
  const { field: people } = useController({ control, name: 'relationIds' });
  const { field: custom } = useController({ control, name: 'custom' });

  return (
    <>
      <SelectField
        control={control}
        name="occasion"
        label={t('events.editor.occasion')}
        icon={`${occasionTraits[occasion].icon}-outline`}
        options={occasionOptions}
      />
      {variesByCustom(occasion) && (
        <Field label={t('occasions.custom.label')} hint={t('occasions.custom.why')}>
          <ChipRow wrap>
            {customs.map((choice) => (
              <Chip
                key={choice}
                label={customName(t, choice)}
                selected={choice === custom.value}
                onPress={() => custom.onChange(choice)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <PeoplePicker
        relations={relations}
        occasion={occasion}
        chosenIds={people.value}
        onChange={people.onChange}
      />
      <TextField control={control} name="title" label={t('events.editor.title')} />
      <DateField control={control} name="date" label={t('events.editor.date')} min={today} />
      {proposedDate >= today && proposedDate !== date && (
        <ChipRow wrap>
          <Chip
            icon="calendar-outline"
            label={t('events.editor.useDate', { date: format.day(proposedDate, 'long') })}
            onPress={() =>
              setValue('date', proposedDate, { shouldDirty: true, shouldValidate: true })
            }
          />
        </ChipRow>
      )}
      <BudgetFields control={control} minName="min" maxName="max" />
    </>
  );
}
