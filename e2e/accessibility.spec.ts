import type { Page } from '@playwright/test';

import { expect, test, type Account } from './support/fixtures';
import { button, expectAccessible, openTab } from './support/screen';

/** Gives the user something on every screen, and returns the screens' addresses. */
async function furnish({ api }: Account, friend: Account) {
  const { items } = await api.get('/products');
  const [first, second] = items.map(({ id }) => id);
  const sister = await api.post('/relations', {
    name: 'Léa',
    relationship: 'sibling',
    birthday: '03-19',
  });
  const event = await api.post('/events', {
    title: 'Léa',
    occasion: 'birthday',
    date: '2999-01-18',
    budgetMinCents: 0,
    budgetMaxCents: 6000,
    relationIds: [sister.id],
  });
  await api.put(`/favorites/${first}`);
  await api.put(`/wishlist/${first}`);
  await api.put('/reactions', { productId: second, eventId: null, kind: 'like' });
  await api.put('/reactions', { productId: second, eventId: event.id, kind: 'superlike' });
  await friend.api.put(`/wishlist/${first}`);
  const { token } = await friend.api.post('/invites', { target: 'wishlist' });
  await api.post(`/invites/${token}/join`);
  await api.put('/reservations', { token, productId: first });

  return [
    ...['', 'events', 'wishlist', 'favorites', 'settings', 'settings/profile', 'privacy'],
    ...['relations', 'occasions', 'liked', 'shared', 'gifts-to-buy', 'event-editor'],
    ...[`products/${first}`, `events/${event.id}`, `invite/${token}`],
  ];
}

/** Text that is cut short, or that reaches past the window outside a row that scrolls. */
function clippedText(page: Page) {
  return page.evaluate(() => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((text) => !text.closest('[aria-hidden="true"]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (
          text.scrollWidth > text.clientWidth + 1 ||
          ((left < 0 || right > innerWidth + 1) && !scrolls(text))
        );
      })
      .map((text) => text.textContent);
  });
}

/** A browser has no text size of the phone's kind, so this doubles each text up to its own cap. */
function doubleText(page: Page) {
  return page.evaluate(() => {
    function scaleOf(text: Element) {
      const [, fiber] = Object.entries(text).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let node = fiber; node; node = node.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }
    const texts = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
    const sized = [...texts].map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontSize, lineHeight, scale: scaleOf(text) };
    });
    for (const { text, fontSize, lineHeight, scale } of sized) {
      text.style.fontSize = `calc(${fontSize} * ${scale})`;
      text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
}

/** Layouts that ask for the text size get a constant 1 from react-native-web. */
function reportDoubledText(page: Page) {
  return page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    expect(script.includes('fontScale:1,')).toBe(true);
    const body = script.replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

async function inspect(page: Page, path: string, largeText: boolean) {
  await test.step(`/app/${path}`, async () => {
    await page.goto(`/app/${path}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page);
    if (largeText) await doubleText(page);
    expect.soft(await clippedText(page)).toEqual([]);
  });
}

const looks = {
  'in French, light, at 200% text': { locale: 'fr-FR', colorScheme: 'light', largeText: true },
  'in Dutch, dark, on a small phone': {
    locale: 'nl-BE',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    largeText: false,
  },
} as const;

for (const [name, { largeText, ...look }] of Object.entries(looks)) {
  test.describe(name, () => {
    test.use({ ...look, contextOptions: { reducedMotion: 'reduce' } });

    test('no screen has a serious access fault or clipped text', async ({ page, me, signUp }) => {
      test.setTimeout(300_000);
      if (largeText) await reportDoubledText(page);
      const paths = await furnish(me, await signUp({ name: 'Pieter' }));
      for (const path of paths) await inspect(page, path, largeText);

      await page.evaluate(() => localStorage.clear());
      await inspect(page, 'welcome', largeText);
    });
  });
}

test('the keyboard cannot reach a tab or a screen that is out of sight', async ({ page, me }) => {
  await page.goto('/app/');
  await openTab(page, 'Events');
  await openTab(page, 'Settings');
  await expect(page.getByText(me.user.email)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  await expectAccessible(page);
});
