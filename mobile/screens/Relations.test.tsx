import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { choose } from '@/testing/pickers';
import { renderScreen } from '@/testing/render';

import { Relations } from './Relations';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('half a birthday and an impossible one are refused, and 29 February is kept', async () => {
  const { services } = await renderScreen(Relations);
  await press('Add someone');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Léa ');
  choose('Relationship', 'Sibling');
  choose('Day', '30');
  await press('Save');
  await screen.findByText('Choose both the day and the month.');
  choose('Month', 'February');
  await screen.findByText('This month has no such day.');

  choose('Day', '29');
  await press('Save');
  await waitFor(() =>
    expect(services.writes()).toMatchObject([
      { body: { name: 'Léa', relationship: 'sibling', birthday: '02-29' } },
    ]),
  );
});
