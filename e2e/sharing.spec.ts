import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { labelOnTop, swipe } from './support/deck';
import { expect, newEmail, PASSWORD, test, type Account } from './support/fixtures';
import { button, expectAccessible, openTab } from './support/screen';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function wishFor({ api }: Account, note?: string) {
  const { items } = await api.get('/products?limit=2');
  await api.put(`/wishlist/${items[0].id}`, { note });
  return items;
}

async function shareFrom(page: Page, action: string) {
  await button(page, action).click();
  const url = await page.getByText(/\/app\/invite\//).innerText();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await page.keyboard.press('Escape');
  return url;
}

/** From a browser that has never seen the app, closing it twice on the way. */
async function arriveAsNewcomer(page: Page, url: string, name: string) {
  const notice = page.getByText('The person who shared it will see your first name.');
  await page.goto(url);
  await expect(notice).toBeVisible();
  await page.goto('/app/');
  await openTab(page, 'Create an account');
  await page.getByLabel('Email').fill(newEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create my account').click();
  await expect(page.getByLabel('First name')).toBeVisible();
  await page.goto('/app/');
  await expect(notice).toBeVisible();
  await page.getByLabel('First name').fill(name);
  await page.getByRole('radio', { name: 'France' }).click();
  await page.getByLabel('Date of birth').fill('1988-02-03');
  await button(page, 'Discover my ideas').click();
}

test('a friend with no account reads a shared wishlist, and its owner sees their suggestion', async ({
  page,
  me,
  openPhone,
}) => {
  const [wish] = await wishFor(me);
  await page.goto('/app/wishlist');
  const url = await shareFrom(page, 'Share');

  const hugo = await openPhone();
  await arriveAsNewcomer(hugo, url, 'Hugo');
  await expect(heading(hugo, 'Camille’s wishlist')).toBeVisible();
  await expect(button(hugo, `Buy ${wish.title}`)).toBeVisible();
  await expect(button(hugo, /^(Remove|Add a note|Edit)/)).toHaveCount(0);

  await button(hugo, 'Suggest a product').click();
  await hugo.getByRole('dialog').getByRole('button', { name: /€/ }).first().click();
  await hugo.getByLabel('Note').fill('For your balcony');
  await button(hugo, 'Send the suggestion').click();
  await expect(hugo.getByText('Hugo: “For your balcony”')).toBeVisible();

  await expect(page.getByText('Hugo: “For your balcony”')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Wishlist, 1 new' })).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Keep: /).click();
  await expect(page.getByText('2 wishes · shared with Hugo')).toBeVisible();

  await button(hugo, 'Back').click();
  await openTab(hugo, 'Wishlist');
  await expect(heading(hugo, 'No wishes yet')).toBeVisible();
  await button(hugo, 'Shared with me').click();
  await button(hugo, 'Camille’s wishlist').click();
  await expect(hugo.getByText('2 wishes · shared with you')).toBeVisible();
});

test('a revoked link is no longer valid, for a member and for a newcomer', async ({
  page,
  me,
  signUp,
  openPhone,
}) => {
  await wishFor(me);
  await page.goto('/app/wishlist');
  const url = await shareFrom(page, 'Share');
  const anne = await openPhone(await signUp({ name: 'Anne' }));
  await anne.goto(url);
  await button(anne, 'Open the list').click();
  await expect(heading(anne, 'Camille’s wishlist')).toBeVisible();

  await button(page, 'Share').click();
  await expect(button(page, 'Remove Anne')).toBeVisible();
  await button(page, 'Revoke the link').click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('1 wish · only you can see it')).toBeVisible();
  await expect(heading(anne, 'This link is no longer valid')).toBeVisible();

  const hugo = await openPhone();
  await arriveAsNewcomer(hugo, url, 'Hugo');
  await expect(heading(hugo, 'This link is no longer valid')).toBeVisible();
  expect(await shareFrom(page, 'Share')).not.toBe(url);
});

test('two people choose a gift together, and only one of them buys it', async ({
  page,
  me,
  signUp,
  openPhone,
}) => {
  const event = await me.api.post('/events', {
    title: 'Léa’s birthday',
    occasion: 'birthday',
    date: lightFormat(addDays(new Date(), 12), 'yyyy-MM-dd'),
    budgetMinCents: 3000,
    budgetMaxCents: 6000,
  });
  await page.goto(`/app/events/${event.id}`);
  const url = await shareFrom(page, 'Invite');

  const hugo = await openPhone(await signUp({ name: 'Hugo' }));
  await hugo.goto(url);
  await button(hugo, 'Open the list').click();
  await button(hugo, 'Discover together').click();
  const liked = await labelOnTop(hugo);
  await swipe(hugo, 'right');

  await expect(page.getByText('Liked by Hugo')).toBeVisible();
  const [{ product }] = (await me.api.get(`/events/${event.id}/ideas`)).items;
  expect(liked).toContain(product.title);
  await button(page, `Like ${product.title}`).click();
  await hugo.goto(url);
  await expect(hugo.getByRole('img', { name: 'Liked by you and Camille' })).toBeVisible();
  await expect(hugo.getByText('Everyone likes it')).toBeVisible();

  await button(hugo, `I’m getting this: ${product.title}`).click();
  await expect(page.getByText('Reserved by Hugo')).toBeVisible();
  await expect(button(page, `Buy ${product.title}`)).toHaveCount(0);
  await expectAccessible(page);

  await hugo.goto('/app/gifts-to-buy');
  await button(hugo, `Mark as bought: ${product.title}`).click();
  await expect(page.getByText('Bought by Hugo')).toBeVisible();

  await page.goto(url);
  await expect(page).toHaveURL(`/app/events/${event.id}`);
});

test('a note holding HTML and a name holding quotes stay text', async ({
  page,
  me,
  signUp,
  openPhone,
}) => {
  const note = '<img src=x onerror="document.title=1"><b>XL</b> &amp; {{name}}';
  const name = `O'Neil "<i>Jo</i>"`;
  const [, other] = await wishFor(me, note);
  const { token, url } = await me.api.post('/invites', { target: 'wishlist' });
  const friend = await signUp({ name });
  await friend.api.post(`/invites/${token}/join`);
  await friend.api.post('/suggestions', { token, productId: other.id, note });

  const friendPage = await openPhone(friend);
  await friendPage.goto(url);
  await page.goto('/app/wishlist');
  for (const phone of [page, friendPage]) {
    await expect(phone.getByText(`“${note}”`, { exact: true })).toBeVisible();
    await expect(phone.getByText(`${name}: “${note}”`, { exact: true })).toBeVisible();
    await expect(phone.locator('b, i, img[src=x]')).toHaveCount(0);
  }
  await button(page, 'Share').click();
  await expect(button(page, `Remove ${name}`)).toBeVisible();
});
