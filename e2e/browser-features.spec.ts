import type { Page } from '@playwright/test';

import { swipe } from './support/deck';
import { expect, test } from './support/fixtures';
import { button } from './support/screen';

async function openInviteSheet(page: Page) {
  await page.goto('/app/wishlist');
  await button(page, 'Share').click();
  return page.getByText(/\/app\/invite\//).innerText();
}

test('Copy copies the link, and so does Share where there is no share panel', async ({
  page,
  me,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  const url = await openInviteSheet(page);
  expect((await me.api.get('/invites')).items).toMatchObject([{ url }]);

  for (const action of ['Copy', 'Share the link']) {
    await page.evaluate(() => navigator.clipboard.writeText(''));
    await button(page, action).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
    await expect(page.getByText('Link copied')).toBeVisible();
  }
});

test('the share panel gets the link, and closing it is no failure', async ({ page, me }) => {
  const shared: object[] = [];
  const endings = ['AbortError', 'NotAllowedError'];
  await page.exposeFunction('showPanel', (data) => endings[shared.push(data) - 1]);
  await page.addInitScript(() => {
    navigator.share = async (data) => {
      throw new DOMException('', await window.showPanel(data));
    };
  });
  const url = await openInviteSheet(page);
  expect((await me.api.get('/invites')).items).toMatchObject([{ url }]);
  const failure = page.getByText('That didn’t work. Select the link and copy it by hand.');

  await button(page, 'Share the link').click();
  await expect
    .poll(() => shared)
    .toEqual([{ text: 'Here is my wishlist on Gift Discovery:', url }]);
  await expect(failure).toBeHidden();

  await button(page, 'Share the link').click();
  await expect(failure).toBeVisible();
});

test('the deck works over plain http, where a browser has no randomUUID', async ({ page, me }) => {
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto('/app/');
  await swipe(page, 'right');
  await expect.poll(async () => (await me.api.get('/likes')).items).toHaveLength(1);
});

test('swipes made offline in two tabs are all sent after both have closed', async ({
  page,
  me,
}) => {
  const context = page.context();
  await context.route('/reactions', (route) => route.abort());
  const tabs = [await context.newPage(), await context.newPage()];
  await tabs[0].goto('/app/');
  await tabs[1].goto('/app/');
  await swipe(tabs[0], 'right');
  await swipe(tabs[1], 'left');
  await swipe(tabs[1], 'up');
  await Promise.all(tabs.map((tab) => tab.close()));

  await context.unrouteAll();
  const sent = new Set<string>();
  page.on('request', (request) => {
    if (request.method() === 'PUT') sent.add(request.postDataJSON().kind);
  });
  await page.goto('/app/');
  await expect.poll(() => [...sent].sort()).toEqual(['like', 'pass', 'superlike']);
  await expect.poll(async () => (await me.api.get('/wishlist')).items).toHaveLength(1);
});
