import { randomUUID } from 'node:crypto';

import type { Product } from '@gift-discovery/domain/api/products';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { Account } from './fixtures';

const inDays = (days: number) => lightFormat(addDays(new Date(), days), 'yyyy-MM-dd');

const react = ({ api }: Account, { id }: Product, kind: string, eventId: string | null = null) =>
  api.put('/reactions', { id: randomUUID(), productId: id, eventId, kind });

function planBirthday({ api }: Account, title: string, relationIds: string[] = []) {
  const budget = { budgetMinCents: 3000, budgetMaxCents: 6000 };
  const date = inDays(12);
  return api.post('/events', { title, occasion: 'birthday', date, relationIds, ...budget });
}

async function invite(owner: Account, guest: Account, eventId?: string): Promise<string> {
  const target = eventId ? 'event' : 'wishlist';
  const { token } = await owner.api.post('/invites', { target, eventId });
  await guest.api.post(`/invites/${token}/join`);
  return token;
}

/** Gives `me` something in every list, with a friend who shares in both directions. */
export async function fillLists(me: Account, friend: Account) {
  const { items: gifts } = await me.api.get('/products?min=3000&max=6000');
  const note = 'Ze liet de hare vorige week op de trein liggen!';

  const sister = await me.api.post('/relations', {
    name: 'Marie-Charlotte',
    relationship: 'sibling',
    birthday: inDays(12).slice(5),
  });
  const event = await planBirthday(me, 'Verjaardagsfeest van Marie-Charlotte', [sister.id]);
  await me.api.put(`/wishlist/${gifts[0].id}`, { note });
  await me.api.put(`/favorites/${gifts[1].id}`, { note, relationIds: [sister.id] });
  await me.api.put(`/favorites/${gifts[2].id}`, {});
  await react(me, gifts[3], 'like');
  await react(me, gifts[4], 'superlike', event.id);

  const eventLink = await invite(me, friend, event.id);
  for (const token of [eventLink, await invite(me, friend)])
    await friend.api.post('/suggestions', { token, productId: gifts[5].id, note });
  await react(friend, gifts[4], 'like', event.id);
  await react(friend, gifts[6], 'like', event.id);
  await friend.api.put('/reservations', { token: eventLink, productId: gifts[6].id });

  await react(friend, gifts[7], 'superlike');
  await react(friend, gifts[8], 'superlike');
  const friendsList = await invite(friend, me);
  await me.api.put('/reservations', { token: friendsList, productId: gifts[7].id });
  const friendsParty = await planBirthday(friend, 'Dertig jaar Jules');
  await react(friend, gifts[9], 'like', friendsParty.id);
  const friendsEvent = await invite(friend, me, friendsParty.id);

  return { productId: gifts[10].id, eventId: event.id, friendsList, friendsEvent };
}

export type Household = Awaited<ReturnType<typeof fillLists>>;
