import type { Page } from '@playwright/test';

import { labelOnTop } from './support/deck';
import { expect, test, type Account } from './support/fixtures';
import { button, expectAccessible } from './support/screen';

const tiles = (page: Page) => page.getByTestId('favorite-tile').filter({ visible: true });
const titlesIn = async ({ api }: Account, path: string) =>
  (await api.get(path)).items.map(({ product }) => product.title);

async function saveSome({ api }: Account, count: number) {
  const { items } = await api.get(`/products?limit=${count}`);
  for (const { id } of items) await api.put(`/favorites/${id}`);
  return items;
}

test('a gift saved for a sister is found by its note, and comes back on her event', async ({
  page,
  me,
}) => {
  const sister = await me.api.post('/relations', { name: 'Léa', relationship: 'sibling' });
  const event = await me.api.post('/events', {
    title: 'Léa turns 30',
    occasion: 'birthday',
    date: '2099-01-18',
    budgetMinCents: 0,
    budgetMaxCents: 100_000,
    relationIds: [sister.id],
  });
  await page.goto('/app/');
  await labelOnTop(page);
  await button(page, 'Save').click();
  await expect.poll(() => titlesIn(me, '/wishlist')).toHaveLength(1);
  const [title] = await titlesIn(me, '/favorites');

  await button(page, 'Saved').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Léa' }).click();
  await sheet.getByLabel('Private note').fill('Pour sa véranda');
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(() => titlesIn(me, '/wishlist')).toEqual([]);

  await saveSome(me, 4);
  await page.goto('/app/favorites');
  await expect(tiles(page).nth(3)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('VERANDA');
  await expect(tiles(page)).toHaveCount(1);
  await expect(tiles(page)).toContainText(title);

  await page.goto(`/app/events/${event.id}`);
  await expect(page.getByRole('heading', { name: 'Already saved for Léa' })).toBeVisible();
  await button(page, `Add to ideas: ${title}`).click();
  await expect.poll(() => titlesIn(me, `/events/${event.id}/ideas`)).toEqual([title]);
});

test('saving and removing with the API unreachable outlast a reload, then reach the server', async ({
  page,
  me,
}) => {
  const [kept, removed] = await saveSome(me, 2);
  const liked = (await me.api.get('/products')).items.find(
    ({ id }) => id !== kept.id && id !== removed.id,
  );
  await me.api.put('/reactions', { productId: liked.id, kind: 'like' });
  await page.goto('/app/favorites');
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Liked').click();
  await expect(button(page, `Save ${liked.title}`)).toBeVisible();

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await button(page, `Save ${liked.title}`).click();
  await button(page, 'Back').click();
  await button(page, `Remove ${removed.title}`).click();
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'You’re offline' })).toBeVisible();
  await expect(tiles(page)).toContainText([liked.title, kept.title]);
  expect(await titlesIn(me, '/favorites')).toEqual([removed.title, kept.title]);

  await page.unrouteAll();
  await expect
    .poll(() => titlesIn(me, '/favorites'), { timeout: 20_000 })
    .toEqual([liked.title, kept.title]);
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a long press selects several, and one undo brings them all back', async ({ page, me }) => {
  await saveSome(me, 3);
  const before = await me.api.get('/favorites');
  await page.goto('/app/favorites');
  await tiles(page)
    .first()
    .click({ delay: 700, position: { x: 60, y: 60 } });
  await tiles(page)
    .nth(1)
    .click({ position: { x: 60, y: 60 } });
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await button(page, 'Remove').click();
  await expect.poll(() => titlesIn(me, '/favorites')).toHaveLength(1);
  await button(page, 'Undo').click();
  await expect.poll(() => me.api.get('/favorites')).toEqual(before);
});
