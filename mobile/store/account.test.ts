import { camille, refusal } from '@/testing/fakeServices';
import { aFavorite, aProduct } from '@/testing/favorites';
import { pass, startStore } from '@/testing/store';

import { deleteMyAccount, deleteMyData, signOut } from './account';
import { accountsApi } from './api/accountsApi';
import { wish } from './queue/enqueue';
import { selectWaitingChanges } from './queue/queueSlice';
import { preferencesChanged, selectPreferences } from './slices/preferences';
import { reauthEnded, selectIsReauthAsked, selectUser, signedIn } from './slices/session';

const { reauth } = accountsApi.endpoints;

test('the token is in the vault and nowhere else, and signing out offline leaves nothing', async () => {
  const app = await startStore({ routes: { 'GET /favorites': { items: [aFavorite(1)] } } });
  app.dispatch(signedIn({ token: 'the-secret', user: camille }));
  await pass(1000);
  const holding = (text) =>
    [...app.services.entries].filter((entry) => entry.join().includes(text));
  expect(holding('the-secret').map(([key]) => key)).toEqual(['login']);

  app.services.setOnline(false);
  app.dispatch(signOut());
  await pass(1000);
  expect([...holding(camille.id), ...holding('Gift 1')]).toEqual([]);
});

test('the device is cleared only once the server confirms a deletion', async () => {
  const routes = {
    'GET /favorites': { items: [aFavorite(1)] },
    'PUT /wishlist/:id': refusal('unavailable'),
    'DELETE /me/data': refusal('unavailable'),
  };
  const app = await startStore({ routes });
  app.dispatch(preferencesChanged({ appearance: 'dark', crashReports: false }));
  app.dispatch(wish(aProduct(2)));
  await expect(app.dispatch(deleteMyData())).rejects.toMatchObject({ code: 'unavailable' });
  expect(app.titles('favorites')).toEqual(['Gift 1']);

  Object.assign(routes, { 'DELETE /me/data': null, 'GET /favorites': { items: [] } });
  await app.dispatch(deleteMyData());
  await pass();
  expect(app.titles('favorites')).toEqual([]);
  expect(selectWaitingChanges(app.getState())).toEqual([]);
  expect(selectPreferences(app.getState())).toMatchObject({
    appearance: 'system',
    crashReports: false,
  });
  expect(selectUser(app.getState())).toMatchObject({ name: 'Camille', dataEpoch: 1 });
});

test('a call that needs a recent login asks for the password until it is right, then retries', async () => {
  let recent = false;
  const app = await startStore({
    routes: {
      'DELETE /me': () => (recent ? null : refusal('reauth_required')),
      'POST /auth/reauth': ({ body }) =>
        (recent = body.password === 'right') ? null : refusal('invalid_credentials'),
    },
  });
  const deletion = app.dispatch(deleteMyAccount());
  await pass();
  await app.dispatch(reauth.initiate({ password: 'wrong' }));
  expect(selectIsReauthAsked(app.getState())).toBe(true);

  await app.dispatch(reauth.initiate({ password: 'right' }));
  await deletion;
  expect(selectUser(app.getState())).toBeNull();
});

test('closing the password prompt deletes nothing', async () => {
  const app = await startStore({ routes: { 'DELETE /me': refusal('reauth_required') } });
  const deletion = app.dispatch(deleteMyAccount());
  await pass();
  app.dispatch(reauthEnded({ confirmed: false }));
  await expect(deletion).rejects.toMatchObject({ code: 'cancelled' });
  expect(selectUser(app.getState())).toEqual(camille);
});
