import { anEvent, aRelation } from '@gift-discovery/domain/testing/planning';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setClock } from '@/testing/clock';
import { unreachable } from '@/testing/fakeServices';
import { choose, pickDate } from '@/testing/pickers';
import { renderApp } from '@/testing/render';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const people = [aRelation({ birthday: '01-18' }), aRelation({ id: 'ines', name: 'Inès' })];

async function openEditor(event?, routes = {}) {
  const { services } = await renderApp({
    path: `event-editor/${event?.id ?? ''}`,
    routes: {
      'GET /relations': { items: people },
      'GET /events': { items: event ? [event] : [] },
      ...routes,
    },
  });
  await screen.findByLabelText('Title');
  return services;
}

async function save(services) {
  const before = services.writes().length;
  await press('Save');
  await waitFor(() => expect(services.writes()).toHaveLength(before + 1));
  return services.writes().at(-1).body;
}

beforeEach(() => setClock(new Date(2027, 0, 6, 9)));

test('an occasion proposes its title, budget and the date of the chosen custom', async () => {
  const services = await openEditor();
  choose('Occasion', 'Easter');
  choose('Occasion', 'Mother’s Day');
  await press('Antwerp');
  await press('Inès');
  expect(await save(services)).toMatchObject({
    title: 'Mother’s Day for Inès',
    date: '2027-08-15',
    custom: 'Antwerp',
    budgetMinCents: 2000,
    budgetMaxCents: 6000,
  });
});

test('what the user typed or picked outlasts a change of occasion and people', async () => {
  const services = await openEditor();
  type('Title', 'Surprise');
  type('Maximum (€)', '32,50 €');
  pickDate('Date', new Date(2027, 2, 14, 0, 30));
  await press('Inès');
  await press('Léa');
  choose('Occasion', 'Wedding');
  choose('Occasion', 'Easter');
  expect(await save(services)).toMatchObject({
    title: 'Surprise',
    occasion: 'easter',
    date: '2027-03-14',
    budgetMinCents: 2000,
    budgetMaxCents: 3250,
    relationIds: ['ines', 'lea'],
  });
});

test('an unclear budget and a past date each get a message, and nothing is sent', async () => {
  const services = await openEditor();
  type('Maximum (€)', '1.000');
  pickDate('Date', new Date(2027, 0, 5, 23, 30));
  await press('Save');
  expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an amount such as/)).toBeOnTheScreen();
  expect(services.writes()).toEqual([]);
});

test('a past event can be edited, and keeps its date', async () => {
  const services = await openEditor(anEvent({ occasion: 'christmas', date: '2026-12-25' }), {
    'PATCH /events/:id': ({ body }) => anEvent(body),
  });
  type('Title', 'Last Christmas');
  expect(await save(services)).toMatchObject({ title: 'Last Christmas', date: '2026-12-25' });
});

test('a failed save keeps the form, and its retry names the same event', async () => {
  const services = await openEditor(undefined, { 'POST /events': unreachable });
  await press('Léa');
  const first = await save(services);
  await screen.findByText(/connection/);
  expect(first).toMatchObject({ id: expect.any(String), date: '2027-01-18' });
  expect(await save(services)).toEqual(first);
});

test('an event is deleted only after a confirmation', async () => {
  const services = await openEditor(anEvent());
  await press('Delete the event');
  expect(services.writes()).toEqual([]);
  await press('Delete');
  await screen.findByRole('button', { name: 'New event' });
  expect(services.writes()).toMatchObject([{ method: 'DELETE', path: '/events/party' }]);
});

test('a past event plans next year with the same people and budget', async () => {
  const past = anEvent({ occasion: 'easter', date: '2026-04-05', relationIds: ['ines', 'lea'] });
  const { services } = await renderApp({
    path: 'events/party',
    routes: { 'GET /relations': { items: people }, 'GET /events': { items: [past] } },
  });
  await press('Plan next year');
  await screen.findByLabelText('Title');
  expect(await save(services)).toMatchObject({
    title: 'Party',
    date: '2027-03-28',
    relationIds: ['ines', 'lea'],
    budgetMinCents: 3000,
  });
});
