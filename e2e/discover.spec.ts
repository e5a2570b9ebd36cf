import type { Page } from '@playwright/test';

import { hold, labelOnTop, swipe, topCard, wordsInSight } from './support/deck';
import { expect, test, type Account } from './support/fixtures';
import { button, expectAccessible, openTab } from './support/screen';

const kindsOf = async ({ api }: Account, query = '') =>
  (await api.get(`/reactions${query}`)).items.map(({ kind }) => kind).sort();

const eurosIn = (label: string) => Number(/€\s?(\d+)[.,](\d\d)/.exec(label)?.slice(1).join('.'));

async function productOnTop(page: Page, { api }: Account) {
  const label = await labelOnTop(page);
  const { items } = await api.get('/products?limit=50');
  return items.find(({ title, brand }) => label.startsWith(`${title}, ${brand},`));
}

test('a right swipe under a €20–50 filter likes, and undo takes it back', async ({ page, me }) => {
  await page.goto('/app/');
  await button(page, /^Filters/).click();
  await page.getByLabel('Minimum (€)').fill('20');
  await page.getByLabel('Maximum (€)').fill('50');
  await expectAccessible(page);
  await button(page, 'Apply filters').click();

  const liked = await swipe(page, 'right');
  expect(eurosIn(liked)).toBeGreaterThanOrEqual(20);
  expect(eurosIn(liked)).toBeLessThanOrEqual(50);
  await expect.poll(() => kindsOf(me)).toEqual(['like']);
  await button(page, 'Undo').click();
  await expect.poll(() => kindsOf(me)).toEqual([]);
  expect(await labelOnTop(page)).toBe(liked);

  await topCard(page).click();
  await expect(page.getByRole('heading', { name: 'Description' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  expect(await labelOnTop(page)).toBe(liked);
});

test('a Super Like, tapped or swiped, lands on the wishlist', async ({ page, me }) => {
  await page.goto('/app/');
  const [tapped] = (await labelOnTop(page)).split(', ');
  await expectAccessible(page);
  await button(page, 'Super Like').click();
  const [swiped] = (await swipe(page, 'up')).split(', ');
  await expect.poll(() => kindsOf(me)).toEqual(['superlike', 'superlike']);

  await openTab(page, 'Wishlist');
  await expect(page.getByRole('button', { name: `Buy ${tapped}` })).toBeVisible();
  await expect(page.getByRole('button', { name: `Buy ${swiped}` })).toBeVisible();
});

test('a €30–60 birthday for a sister deals only gifts in that budget', async ({ page, me }) => {
  test.slow();
  await me.api.post('/relations', { name: 'Sister', relationship: 'sibling' });
  // Half past midnight in Paris, when it is still the day before in UTC.
  const day = `${new Date().getFullYear() + 1}-03-10`;
  await page.clock.install({ time: new Date(`${day}T00:30:00+01:00`) });
  await page.goto('/app/events');
  await button(page, 'New event').click();
  await page.getByRole('combobox', { name: 'Occasion' }).selectOption({ label: 'Birthday' });
  await page.getByRole('button', { name: 'Sister' }).click();
  await page.getByLabel('Title').fill('Her thirtieth');
  await page.getByLabel('Date', { exact: true }).fill(day);
  await page.getByLabel('Minimum (€)').fill('30');
  await page.getByLabel('Maximum (€)').fill('60');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: 'Find ideas' }).click();

  await expect(button(page, 'Change event: Her thirtieth')).toBeVisible();
  await expect(button(page, /^Filters: Sibling/)).toBeVisible();
  const [event] = (await me.api.get('/events')).items;
  expect(event.date).toBe(day);

  const shown = new Set<string>();
  const end = page.getByText('No more ideas for these filters');
  while (await topCard(page).isVisible()) {
    const label = await labelOnTop(page);
    expect(eurosIn(label)).toBeGreaterThanOrEqual(30);
    expect(eurosIn(label)).toBeLessThanOrEqual(60);
    expect(shown).not.toContain(label);
    shown.add(label);
    if (shown.size <= 3) await swipe(page, 'right');
    else await page.keyboard.press('ArrowLeft');
    await topCard(page).or(end).waitFor();
  }
  expect(shown.size).toBeGreaterThanOrEqual(40);
  await expect.poll(() => kindsOf(me, `?eventId=${event.id}`)).toHaveLength(shown.size);
  expect((await me.api.get(`/products?eventId=${event.id}`)).items).toEqual([]);
});

test('Buy opens the product’s link outside the app', async ({ page, me, context }) => {
  await page.goto('/app/');
  const product = await productOnTop(page, me);
  const opened = context.waitForEvent('page');
  await button(page, 'Buy').click();
  await expect(await opened).toHaveURL(product.buyUrl);
  expect(await labelOnTop(page)).toContain(product.title);
});

test('taps, drags and arrow keys each remove one card for one reaction', async ({ page, me }) => {
  await page.goto('/app/');
  const first = await labelOnTop(page);
  await hold(page, 40, 0);
  await page.mouse.up();
  await hold(page, 0, 150);
  await page.mouse.up();
  expect(await labelOnTop(page)).toBe(first);

  await button(page, 'Like').click({ clickCount: 5, delay: 20 });
  await swipe(page, 'left');
  await page.keyboard.press('ArrowUp');
  await button(page, /^Filters/).click();
  await page.getByLabel('Minimum (€)').press('ArrowLeft');
  await page.keyboard.press('Escape');
  await topCard(page).press('Enter');
  await expect(page.getByRole('heading', { name: 'Description' })).toBeVisible();
  await page.keyboard.press('ArrowLeft');

  await expect.poll(() => kindsOf(me)).toEqual([...Array(5).fill('like'), 'pass', 'superlike']);
});

test('the card in sight is the top card, after drags, taps, an undo and a reload', async ({
  page,
  me: _me,
}) => {
  await page.goto('/app/');
  const steps = [
    () => swipe(page, 'right'),
    () => swipe(page, 'up'),
    () => button(page, 'Pass').click(),
    () => swipe(page, 'left'),
    () => button(page, 'Like').click(),
    () => button(page, 'Undo').click(),
    () => swipe(page, 'left'),
    () => page.reload(),
  ];
  for (const step of steps) {
    await step();
    // Long enough for a card that should have left to spring back.
    await page.waitForTimeout(800);
    const [title] = (await labelOnTop(page)).split(', ');
    await expect.poll(() => wordsInSight(page)).toContain(title);
  }
});

test('a drag that begins as the last one ends takes the next card', async ({ page, me }) => {
  await page.goto('/app/');
  await expect(page.locator('[role=button] img')).toHaveCount(2);
  await hold(page, -160, 0);
  const { x, y, width, height } = await topCard(page).boundingBox();
  const middle = { x: x + width / 2, y: y + height / 2 };
  await Promise.all([
    page.mouse.up(),
    page.mouse.move(middle.x, middle.y),
    page.mouse.down(),
    page.mouse.move(middle.x + 160, middle.y),
  ]);
  await page.mouse.up();
  await expect.poll(() => kindsOf(me)).toEqual(['like', 'pass']);
});

test('a key pressed as a drag ends acts on the next card', async ({ page, me }) => {
  await page.goto('/app/');
  await hold(page, 160, 0);
  await Promise.all([page.mouse.up(), page.keyboard.press('ArrowLeft')]);
  await expect.poll(() => kindsOf(me)).toEqual(['like', 'pass']);
});

test('with no events, event mode prompts for one and then deals for it', async ({ page, me }) => {
  await page.goto('/app/');
  await button(page, 'Switch to “For an event”').click();
  await expect(page.getByText('No events yet')).toBeVisible();
  await button(page, 'New event').click();
  await page.getByRole('combobox', { name: 'Occasion' }).selectOption({ label: 'Christmas' });
  await button(page, 'Save').click();
  await expect(button(page, /^Change event: Christmas/)).toBeVisible();
  await expect(topCard(page)).toBeVisible();

  const [event] = (await me.api.get('/events')).items;
  await me.api.delete(`/events/${event.id}`);
  await page.reload();
  await expect(page.getByText('This event is no longer available.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Which event?' })).toBeVisible();
});
