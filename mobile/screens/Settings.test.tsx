import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { crashReports } from '@/services/crashReports';
import { enqueue } from '@/store/queue/enqueue';
import { camille, refusal, unreachable } from '@/testing/fakeServices';
import { renderApp } from '@/testing/render';
import { press, type } from '@/testing/user';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/services/crashReports', () => ({
  crashReports: { configure: jest.fn(), forgetUser: jest.fn() },
}));
beforeEach(jest.clearAllMocks);

const openSettings = (options = {}) => renderApp({ path: 'settings', ...options });
const welcome = () => screen.findByRole('tab', { name: 'Create an account' });
const calls = (services) => services.writes().map(({ method, path }) => `${method} ${path}`);

function confirmDeletion(action) {
  press(action);
  type('Type DELETE to confirm', 'DELETE');
  press('Delete for good');
}

test('the language changes at once', async () => {
  await openSettings();
  press(/^Language/);
  await act(async () => press('Nederlands'));
  expect(await screen.findByRole('button', { name: 'Taal, Nederlands' })).toBeOnTheScreen();
});

test('an edited profile is not left without a question, and shows once saved', async () => {
  let user = camille;
  await openSettings({
    routes: { 'GET /me': () => user, 'PUT /me': ({ body }) => (user = { ...user, ...body }) },
  });
  press('Edit profile');
  type('First name', 'Cam');
  press('Back');
  press('Keep editing');
  press('Save');

  expect(await screen.findByText('Cam')).toBeOnTheScreen();
  expect(screen.queryByLabelText('First name')).toBeNull();
});

test('a wrong current password is shown beside its field', async () => {
  await openSettings({ routes: { 'PUT /me/password': refusal('invalid_credentials') } });
  press('Change password');
  type('Current password', 'a-guess');
  type('New password', 'a-whole-new-one');
  press('Save');
  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test('support opens the mail composer, and its address can be copied', async () => {
  await openSettings({ routes: { 'GET /support': { email: 'help@gifts.example' } } });
  await screen.findByText('help@gifts.example');
  press(/^Contact support/);
  press('Copy the address');

  await screen.findByText('Address copied');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:help@gifts.example\?subject=/),
  );
  expect(setStringAsync).toHaveBeenCalledWith('help@gifts.example');
});

test('deleting data takes the translated word, whatever its case and accents', async () => {
  const { services } = await openSettings({ language: 'fr' });
  press('Supprimer mes données');
  type('Saisissez SUPPRIMER pour confirmer', 'delete');
  press('Supprimer définitivement');
  await screen.findByText(/Saisissez d’abord/);
  expect(calls(services)).toEqual([]);

  type('Saisissez SUPPRIMER pour confirmer', ' supprimér ');
  press('Supprimer définitivement');
  await screen.findByRole('tab', { name: 'Discover', selected: true });
  expect(calls(services)).toEqual(['DELETE /me/data']);
  expect(crashReports.forgetUser).toHaveBeenCalled();
});

test('a deletion that does not reach the server says so, and clears nothing', async () => {
  const { store } = await openSettings({ routes: { 'DELETE /me': unreachable } });
  confirmDeletion('Delete my account');
  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(store.getState().session.login?.user).toEqual(camille);
});

test('deleting the account asks for the password when the login is old, then goes on', async () => {
  let recent = false;
  const { services } = await openSettings({
    routes: {
      'DELETE /me': () => (recent ? null : refusal('reauth_required')),
      'POST /auth/reauth': () => void (recent = true),
    },
  });
  confirmDeletion('Delete my account');
  await screen.findByText('Is it really you?');
  type('Password', 'ribbon-and-paper');
  press('Continue');

  await welcome();
  expect(calls(services)).toEqual(['DELETE /me', 'POST /auth/reauth', 'DELETE /me']);
});

test('signing out warns about changes that could not be sent', async () => {
  const { store, services } = await openSettings();
  await act(async () => {
    services.setOnline(false);
    store.dispatch(enqueue([{ type: 'unwish', productId: 'teapot' }]));
  });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  press('Sign out');
  await screen.findByText('1 change is not sent yet');
  press('Sign out anyway');

  await welcome();
  expect(crashReports.forgetUser).toHaveBeenCalled();
  expect(crashReports.configure).toHaveBeenLastCalledWith({ enabled: true, userId: undefined });
});

test('the switch turns crash reports off', async () => {
  await openSettings();
  expect(crashReports.configure).toHaveBeenLastCalledWith({ enabled: true, userId: camille.id });
  await act(async () =>
    fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false),
  );
  expect(crashReports.configure).toHaveBeenLastCalledWith({ enabled: false, userId: camille.id });
});
