import { daySchema, nameSchema, rule } from '@gift-discovery/domain/api/fields';
import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import * as z from 'zod';

import { useZodForm } from '@/hooks/forms/useZodForm';
import { choose, pickDate } from '@/testing/pickers';
import { renderScreen } from '@/testing/render';
import { press, type } from '@/testing/user';
import { typedBudgetSchema } from '@/utils/typedBudget';

import { BudgetFields } from './BudgetFields';
import { Button } from './Button';
import { DateField } from './DateField';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const schema = z
  .object({
    name: nameSchema,
    day: daySchema,
    size: z.enum(['s', 'l']),
    min: typedBudgetSchema,
    max: typedBudgetSchema,
  })
  .refine(({ min, max }) => min <= max, rule('budget_order', ['max']));
const sizes = [
  { value: 's', label: 'Small' },
  { value: 'l', label: 'Large' },
];

async function openForm(options = {}) {
  const submitted = jest.fn();
  function Form() {
    const [open, setOpen] = useState(true);
    const { control, handleSubmit, formState } = useZodForm(schema, {
      name: '',
      day: '',
      min: '',
      max: '',
    });
    return (
      <Sheet open={open} title="Gift" dirty={formState.isDirty} onClose={() => setOpen(false)}>
        <TextField control={control} name="name" label="Name" />
        <DateField control={control} name="day" label="Day" />
        <SelectField control={control} name="size" label="Size" options={sizes} />
        <BudgetFields control={control} minName="min" maxName="max" />
        <Button label="Send" onPress={handleSubmit((values) => submitted(values))} />
      </Sheet>
    );
  }
  await renderScreen(Form, options);
  return submitted;
}

test('a form gives cents and the calendar day, even for a date picked just after midnight', async () => {
  const submitted = await openForm();
  type('Name', ' Léa ');
  pickDate('Day', new Date(2031, 2, 9, 0, 30));
  choose('Size', 'Large');
  type('Minimum (€)', '12,34');
  type('Maximum (€)', '1 000');
  press('Send');
  await waitFor(() =>
    expect(submitted).toHaveBeenCalledWith({
      name: 'Léa',
      day: '2031-03-09',
      size: 'l',
      min: 1234,
      max: 100_000,
    }),
  );
});

test('each field says what is wrong in the language of the user', async () => {
  const submitted = await openForm({ language: 'nl' });
  type('Name', 'x'.repeat(41));
  type('Minimum (€)', 'veel');
  press('Send');
  expect(await screen.findByText('Gebruik hoogstens 40 tekens.')).toBeOnTheScreen();
  for (const error of [
    'Kies een geldige datum.',
    'Maak een keuze.',
    'Geef een bedrag in zoals 30 of 12,50.',
    'Geef een bedrag in.',
  ]) {
    expect(screen.getByText(error)).toBeOnTheScreen();
  }
  expect(submitted).not.toHaveBeenCalled();
});

test('a sheet asks before it drops what was typed', async () => {
  await openForm();
  type('Name', 'Léa');
  press('Close');
  press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Léa');

  press('Close');
  press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
