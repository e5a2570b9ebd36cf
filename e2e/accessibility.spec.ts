import type { Page } from '@playwright/test';

import { expect, newEmail, PASSWORD, test } from './support/fixtures';
import { fillLists } from './support/household';
import { expectKeyboardReachesAll } from './support/keyboard';
import { doubleTextSize, expectNothingClipped } from './support/layout';
import { button, expectAccessible, openTab } from './support/screen';
import { profileStop, signedInStops, signedOutStops, type Stop, type Taps } from './support/tour';

type Check = (page: Page) => Promise<void>;

test.use({ locale: 'nl-BE', contextOptions: { reducedMotion: 'reduce' }, actionTimeout: 10_000 });

const topSheet = (page: Page) => page.getByRole('dialog').last();

async function settle(page: Page) {
  await expect(page.getByLabel('Bezig met laden')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

async function visitSheets(page: Page, [name, ...further]: Taps, check: Check) {
  if (!name) return;
  await test.step(`${name}`, async () => {
    const opener = await button(page, name).last().elementHandle();
    await opener.press('Enter');
    await expect(topSheet(page).locator(':focus')).toHaveCount(1);
    await expect(topSheet(page).getByRole('heading').first()).toBeInViewport();
    await settle(page);
    await check(page);
    await visitSheets(page, further, check);
    await page.keyboard.press('Escape');
    await expect.poll(() => opener.evaluate((self) => self.matches(':focus'))).toBe(true);
  });
}

async function visit(page: Page, stops: Stop[], check: Check) {
  for (const { path, shows, after = [], sheets = [] } of stops) {
    await test.step(`/app/${path}`, async () => {
      await page.goto(`/app/${path}`);
      await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
      for (const name of after) await button(page, name).click();
      await settle(page);
      await check(page);
      for (const taps of sheets) await visitSheets(page, taps, check);
    });
  }
}

function testEveryScreen(rule: string, checks: Check[], prepare?: Check) {
  const check: Check = async (page) => {
    for (const each of checks) await each(page);
  };

  test(`before the profile is saved, ${rule}`, async ({ page }) => {
    await prepare?.(page);
    await visit(page, signedOutStops, check);
    await page.goto('/app/');
    await openTab(page, 'Account maken');
    await page.getByLabel('E-mailadres').fill(newEmail());
    await page.getByLabel('Wachtwoord', { exact: true }).fill(PASSWORD);
    await check(page);
    await page.getByLabel('Wachtwoord', { exact: true }).press('Enter');
    await expect(page.getByText(profileStop.shows)).toBeVisible();
    await visit(page, [profileStop], check);
  });

  test(`on every screen and sheet, ${rule}`, async ({ page, me, signUp }) => {
    test.setTimeout(360_000);
    await prepare?.(page);
    const home = await fillLists(me, await signUp({ name: 'Hugo' }));
    await visit(page, signedInStops(home), check);
  });
}

test.describe('a small phone, in the light theme', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'light' });
  testEveryScreen('axe finds nothing, nothing is clipped and the keyboard reaches everything', [
    expectNothingClipped,
    expectAccessible,
    expectKeyboardReachesAll,
  ]);
});

test.describe('text at 200%, in the dark theme', () => {
  test.use({ colorScheme: 'dark' });
  testEveryScreen(
    'axe finds nothing and nothing is clipped',
    [expectNothingClipped, expectAccessible],
    doubleTextSize,
  );
});

test('a tab or a screen that is out of sight takes no focus', async ({ page, me }) => {
  await page.goto('/app/');
  await page.getByRole('tab', { name: 'Feesten' }).press('Enter');
  await page.getByRole('tab', { name: 'Instellingen' }).press('Enter');
  await expect(page.getByText(me.user.email)).toBeVisible();
  await expectKeyboardReachesAll(page);
  await button(page, 'Privacy').press('Enter');
  await expect(page.getByText('Wat we bewaren')).toBeVisible();
  await expectKeyboardReachesAll(page);
});
