import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { BuyButton } from '@/components/products/BuyButton';
import { aCard } from '@/testing/fakeDeck';
import { refusal, unreachable, type Routes } from '@/testing/fakeServices';
import { renderScreen } from '@/testing/render';

import { ProductDetail } from './ProductDetail';

const open = (routes: Routes) =>
  renderScreen(ProductDetail, { params: { productId: 'gift-1' }, routes });

test('a product from a list shows without the server, with Save and Buy', async () => {
  await open({
    'GET /wishlist': { items: [{ product: aCard(1), source: 'manual', note: null }] },
    'GET /products/:id': unreachable,
  });
  await screen.findByText('All about gift 1.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Buy Gift 1' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Like' })).toBeNull();
});

test.each([{ active: false }, { countries: ['BE'] }])(
  'a product with %j says that it is unavailable, with Buy off',
  async (fields) => {
    await open({ 'GET /products/:id': aCard(1, fields) });
    await screen.findByText('No longer available');
    expect(screen.getByRole('button', { name: 'Buy Gift 1' })).toBeDisabled();
  },
);

test('a product that does not load offers Retry', async () => {
  const { services } = await open({ 'GET /products/:id': refusal('unavailable') });
  const retry = await screen.findByRole('button', { name: 'Retry' });
  services.routes['GET /products/:id'] = aCard(1);
  fireEvent.press(retry);
  expect(await screen.findByText('All about gift 1.')).toBeOnTheScreen();
});

test('Buy reports the return from the shop, once', async () => {
  const listeners = new Set<(state: string) => void>();
  const onReturn = jest.fn();
  await renderScreen(() => <BuyButton product={aCard(1)} onReturn={onReturn} />);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state: string) => act(() => listeners.forEach((listener) => listener(state)));

  fireEvent.press(screen.getByRole('button', { name: 'Buy Gift 1' }));
  await waitFor(() => expect(listeners.size).toBe(1));
  become('background');
  expect(onReturn).not.toHaveBeenCalled();
  become('active');
  become('active');
  expect(onReturn).toHaveBeenCalledTimes(1);
});
