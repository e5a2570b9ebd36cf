import type { Page } from '@playwright/test';
import { lightFormat } from 'date-fns/lightFormat';
import { subYears } from 'date-fns/subYears';

import { labelOnTop, swipe, topCard } from './support/deck';
import { expect, newEmail, PASSWORD, test } from './support/fixtures';
import { button, openTab } from './support/screen';

async function enterCredentials(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

async function signUpUntilProfile(page: Page, birthDate: string) {
  await page.goto('/');
  await openTab(page, 'Create an account');
  await enterCredentials(page, newEmail());
  await page.getByLabel('First name').fill('Lotte');
  await page.getByRole('radio', { name: 'Belgium' }).click();
  await page.getByLabel('Date of birth').fill(birthDate);
  await page.getByLabel('Gender').selectOption('Female');
}

async function confirmDeletion(page: Page, action: string) {
  await openTab(page, 'Settings');
  await button(page, action).click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await button(page, 'Delete for good').click();
}

test('a new user in Belgium is dealt only products sold in Belgium', async ({ page }) => {
  await signUpUntilProfile(page, '1994-04-12');
  const dealt = page.waitForResponse(/\/products(\?|$)/);
  await button(page, 'Discover my ideas').click();

  const { items } = await (await dealt).json();
  expect(items).toHaveLength(20);
  expect(items.filter(({ countries }) => !countries.includes('BE'))).toEqual([]);
  expect(await labelOnTop(page)).toContain(items[0].title);
});

test('a ten-year-old cannot save a profile, and is told why', async ({ page }) => {
  await signUpUntilProfile(page, lightFormat(subYears(new Date(), 10), 'yyyy-MM-dd'));
  await button(page, 'Discover my ideas').click();
  await expect(page.getByRole('alert')).toContainText('You must be at least 13');

  await page.reload();
  await expect(page.getByLabel('First name')).toBeEmpty();
});

test('deleting my data empties every list, keeps the profile and deals old cards again', async ({
  page,
  me,
}) => {
  await me.api.post('/relations', { name: 'Léa', relationship: 'sibling' });
  await me.api.post('/events', {
    title: 'Léa turns 30',
    occasion: 'birthday',
    date: '2999-01-18',
    budgetMinCents: 3000,
    budgetMaxCents: 6000,
  });
  await page.goto('/app/');
  await swipe(page, 'up');
  await expect.poll(async () => (await me.api.get('/wishlist')).items).toHaveLength(1);
  const [{ product }] = (await me.api.get('/wishlist')).items;
  await me.api.put(`/favorites/${product.id}`);
  const dealtAtItsPrice = async () => {
    const { items } = await me.api.get(
      `/products?min=${product.priceCents}&max=${product.priceCents}&limit=50`,
    );
    return items.map(({ id }) => id);
  };
  expect(await dealtAtItsPrice()).not.toContain(product.id);
  await openTab(page, 'Events');
  await expect(page.getByText('Léa turns 30')).toBeVisible();

  await confirmDeletion(page, 'Delete my data');

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await expect(topCard(page)).toBeVisible();
  for (const list of ['events', 'relations', 'favorites', 'wishlist', 'reactions']) {
    expect((await me.api.get(`/${list}`)).items, list).toEqual([]);
  }
  expect(await dealtAtItsPrice()).toContain(product.id);
  await openTab(page, 'Events');
  await expect(page.getByText('Léa turns 30')).toHaveCount(0);
  await openTab(page, 'Settings');
  await expect(page.getByText(me.user.email)).toBeVisible();
});

test('after deleting my account, its password no longer signs in and nothing of it is kept', async ({
  page,
  me,
  request,
}) => {
  await page.goto('/app/');
  await swipe(page, 'up');
  await confirmDeletion(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  await enterCredentials(page, me.user.email);
  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
  const headers = { authorization: `Bearer ${me.token}` };
  expect((await request.get('/me', { headers })).status()).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(me.user.id);
});

test('an old login is asked for its password before the account is deleted', async ({
  page,
  me,
}) => {
  await page.goto('/app/');
  await expect(topCard(page)).toBeVisible();
  let asked = false;
  await page.route('/me', (route) => {
    if (asked || route.request().method() !== 'DELETE') return route.fallback();
    asked = true;
    return route.fulfill({ status: 401, json: { code: 'reauth_required', message: '' } });
  });
  await confirmDeletion(page, 'Delete my account');

  const password = page.getByLabel('Password', { exact: true });
  await password.fill('not-my-password');
  await button(page, 'Continue').click();
  await expect(page.getByText('Wrong password.')).toBeVisible();
  expect(await me.api.get('/me')).toEqual(me.user);

  await password.fill(PASSWORD);
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'Create an account' })).toBeVisible();
});

test('a changed password signs in after signing out, and the language outlives both', async ({
  page,
  me,
}) => {
  await page.goto('/app/settings');
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('tissue-paper-and-twine');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await button(page, /^Language/).click();
  await button(page, 'Nederlands').click();
  await button(page, 'Afmelden').click();

  await page.getByLabel('E-mailadres').fill(me.user.email);
  await page.getByLabel('Wachtwoord', { exact: true }).fill('tissue-paper-and-twine');
  await button(page, 'Aanmelden').click();
  await expect(topCard(page)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Instellingen' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
});

test('a second tab follows the first out of one account and into another', async ({
  page,
  me,
  signUp,
}) => {
  const { user } = await signUp({ name: 'Noor' });
  const second = await page.context().newPage();
  await second.goto('/app/');
  await expect(second.getByText(me.user.name)).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(second.getByLabel('Email')).toBeVisible();
  await enterCredentials(page, user.email);
  await expect(second.getByText('Noor')).toBeVisible();
});

test('by keyboard, a sheet takes the focus and gives it back', async ({ page, me }) => {
  await page.goto('/app/settings');
  await expect(page.getByText(me.user.email)).toBeVisible();
  await button(page, /^Appearance/).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Appearance' })).toBeVisible();
  for (let step = 0; step < 6; step += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, /^Appearance/)).toBeFocused();
});
