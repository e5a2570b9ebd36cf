import { dayOf } from '@gift-discovery/domain/days';
import { anEvent, aRelation } from '@gift-discovery/domain/testing/planning';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteMyData, signOut } from '@/store/account';
import { eventsApi } from '@/store/api/eventsApi';
import { setClock } from '@/testing/clock';
import { phone } from '@/testing/fakeNotifications';
import { camille } from '@/testing/fakeServices';
import { renderApp } from '@/testing/render';

const party = anEvent({ title: 'Surprise for Léa', date: '2027-03-20' });
const expectRemindersOn = (days) =>
  waitFor(() => expect(phone.scheduled.map(({ trigger }) => dayOf(trigger.date))).toEqual(days));

async function switchRemindersOn() {
  const app = await renderApp({
    path: 'settings',
    routes: {
      'GET /events': { items: [party] },
      'GET /relations': { items: [aRelation({ birthday: '01-18' })] },
      'DELETE /me/data': { ...camille, dataEpoch: 1 },
    },
  });
  expect(phone.timesAsked).toBe(0);
  fireEvent(await screen.findByLabelText('Reminders'), 'valueChange', true);
  return app;
}

beforeEach(() => {
  setClock(new Date(2027, 0, 6, 9));
  Object.assign(phone, { scheduled: [], timesAsked: 0, allowsNotifications: true });
});

test('reminders name nobody, and follow each change of date', async () => {
  const { store, services } = await switchRemindersOn();
  await expectRemindersOn(['2027-01-15', '2027-03-06', '2027-03-17']);
  expect(phone.scheduled[0].content).toEqual({
    title: 'A date is coming up',
    body: 'It’s in 3 days. Open the app to see which.',
  });
  expect(JSON.stringify(phone.scheduled)).not.toMatch(/Léa|Surprise|birthday/i);

  const moved = { ...party, date: '2027-04-20' };
  Object.assign(services.routes, { 'PATCH /events/:id': moved, 'GET /events': { items: [moved] } });
  await act(() => store.dispatch(eventsApi.endpoints.updateEvent.initiate(moved)));
  await expectRemindersOn(['2027-01-15', '2027-04-06', '2027-04-17']);
});

test.each([
  ['signing out', signOut],
  ['deleting my data', deleteMyData],
])('%s clears the reminders', async (_, leave) => {
  const { store } = await switchRemindersOn();
  await waitFor(() => expect(phone.scheduled).toHaveLength(3));
  await act(() => store.dispatch(leave()));
  await expectRemindersOn([]);
});

test('when the phone refuses, the switch stays off and says why', async () => {
  phone.allowsNotifications = false;
  await switchRemindersOn();
  await screen.findByText('Notifications are off for this app.');
  expect(screen.getByLabelText('Reminders').props.value).toBeFalsy();
  expect(phone.scheduled).toEqual([]);
});

test('tapping a reminder opens Events', async () => {
  await renderApp({ path: 'settings' });
  act(() => phone.tapListeners.forEach((listener) => listener()));
  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});
