import { screen } from '@testing-library/react-native';

import { aCard } from '@/testing/fakeDeck';
import { renderApp } from '@/testing/render';
import { leasBirthday, TOKEN } from '@/testing/sharing';
import { press } from '@/testing/user';

const gift = (number, fields) => ({
  id: `held-${number}`,
  product: aCard(number, { priceCents: number * 1000 }),
  ownerName: 'Pieter',
  event: null,
  token: TOKEN,
  standing: 'listed',
  mine: true,
  bought: false,
  ...fields,
});

test('reservations of every list add up, and one whose link has ended can only be released', async () => {
  const items = [
    gift(1, { standing: 'unlisted' }),
    gift(2, { standing: 'link_ended', token: null }),
    gift(4, { event: leasBirthday, token: null, bought: true }),
  ];
  const { services } = await renderApp({
    path: 'gifts-to-buy',
    routes: { 'GET /reservations': { items } },
  });
  await screen.findByText('€30.00');
  expect(screen.getByText('2 gifts · €40.00 already bought')).toBeOnTheScreen();
  expect(screen.getByText('No longer on the list')).toBeOnTheScreen();
  expect(screen.getByText('List no longer shared')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as bought: Gift 2' })).toBeNull();

  press('Not bought yet: Gift 4');
  press('Release: Gift 2');
  await screen.findByText('Reservation released');
  expect(services.writes()).toMatchObject([
    { body: { eventId: leasBirthday.id, productId: 'gift-4', bought: false } },
    { method: 'DELETE', path: '/reservations/held-2' },
  ]);
});
