import { aProduct } from '@/testing/favorites';
import { pass, startStore } from '@/testing/store';

import { wish } from '../queue/enqueue';

jest.mock('./otherTabs', () => jest.requireActual('./otherTabs.web'));

const openOffline = (entries) => startStore({ entries }, (tab) => tab.setOnline(false));

async function wishIn(tab, number) {
  tab.dispatch(wish(aProduct(number)));
  await pass();
}

async function sentAfterReopening(entries, ...tabs) {
  tabs.forEach((tab) => tab.stop());
  return (await startStore({ entries })).sent();
}

test('changes made offline in two tabs are all sent, once, after both have closed', async () => {
  const entries = new Map();
  const first = await openOffline(entries);
  await wishIn(first, 1);
  const second = await openOffline(entries);
  await wishIn(second, 2);
  await wishIn(first, 3);
  await wishIn(second, 4);

  expect((await sentAfterReopening(entries, first, second)).sort()).toEqual(
    [1, 2, 3, 4].map((number) => `PUT /wishlist/gift-${number}`),
  );
});

test('a tab that has sent its changes leaves only the other’s in storage', async () => {
  const entries = new Map();
  const [first, second] = [await openOffline(entries), await openOffline(entries)];
  await wishIn(first, 1);
  await wishIn(second, 2);
  second.stop();
  first.services.setOnline(true);
  await pass(60_000);

  expect(first.sent()).toEqual(['PUT /wishlist/gift-1']);
  expect(await sentAfterReopening(entries, first)).toEqual(['PUT /wishlist/gift-2']);
});
