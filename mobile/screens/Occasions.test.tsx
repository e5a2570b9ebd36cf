import { anEvent, aRelation } from '@gift-discovery/domain/testing/planning';
import { fireEvent, screen } from '@testing-library/react-native';

import { setClock } from '@/testing/clock';
import { camille } from '@/testing/fakeServices';
import { renderApp, renderScreen } from '@/testing/render';

import { Occasions } from './Occasions';

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));

beforeEach(() => setClock(new Date(2027, 0, 6, 9)));

test('the calendar follows the country and not the language, and can be switched', async () => {
  await renderScreen(Occasions, { user: { ...camille, country: 'BE' }, language: 'fr' });
  await button('Fête des mères, 9 mai, dans 123 jours');
  expect(screen.queryByText('Fête des grands-mères')).toBeNull();

  await press(/^Calendrier/);
  await press(/^Anvers/);
  expect(await button('Fête des mères, 15 août, dans 221 jours')).toBeOnTheScreen();
});

test('a month shows its own dates, also past the year’s end', async () => {
  await renderScreen(Occasions, {
    routes: { 'GET /relations': { items: [aRelation({ birthday: '02-29' })] } },
  });
  await press('February');
  await button('Léa’s birthday, 28 February, in 53 days');
  await press('January 2028');
  await button(/^New Year, 1 January/);
  expect(screen.queryByText('Léa’s birthday')).toBeNull();
});

test('an occasion that is already planned opens its event', async () => {
  const event = anEvent({ title: 'Dinner', occasion: 'valentines', date: '2027-02-13' });
  await renderApp({ path: 'occasions', routes: { 'GET /events': { items: [event] } } });
  await press(/^Valentine’s Day.*Planned$/);
  expect(await screen.findByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
});

test('an occasion with no fixed date goes on to the editor, prefilled', async () => {
  const { services } = await renderApp({
    path: 'occasions',
    routes: { 'GET /relations': { items: [aRelation()] } },
  });
  await press('Wedding');
  await press('Léa');
  await press('Plan it');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Léa’s wedding');
  expect(screen.getByLabelText('Maximum (€)')).toHaveDisplayValue('200');
  expect(services.writes()).toEqual([]);
});
