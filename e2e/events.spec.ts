import { labelOnTop, swipe, topCard } from './support/deck';
import { expect, test } from './support/fixtures';
import { button, expectAccessible } from './support/screen';

const nextYear = new Date().getFullYear() + 1;

test('an event made through the forms keeps its person, its budget and a day picked at 00:30 in Paris', async ({
  page,
  me,
}) => {
  await page.clock.install({ time: `${nextYear}-03-14T00:30:00+01:00` });
  await page.goto('/app/events');
  await button(page, 'Create an event').click();
  await button(page, 'Add someone').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Name').fill('Sister');
  await sheet.getByLabel('Relationship').selectOption('sibling');
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('Title')).toHaveValue('Sister’s birthday');
  await page.getByLabel('Date', { exact: true }).fill(`${nextYear}-03-14`);
  await page.getByLabel('Minimum (€)').fill('30 €');
  await page.getByLabel('Maximum (€)').fill('60,00');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(button(page, /^Sister’s birthday.*today$/)).toBeVisible();
  await expectAccessible(page);
  const [sister] = (await me.api.get('/relations')).items;
  expect((await me.api.get('/events')).items).toMatchObject([
    {
      date: `${nextYear}-03-14`,
      budgetMinCents: 3000,
      budgetMaxCents: 6000,
      relationIds: [sister.id],
    },
  ]);
});

test('a deleted relation is no longer listed on the event', async ({ page, me }) => {
  const sister = await me.api.post('/relations', { name: 'Léa', relationship: 'sibling' });
  const brother = await me.api.post('/relations', { name: 'Tom', relationship: 'sibling' });
  await me.api.post('/events', {
    title: 'Twins',
    occasion: 'birthday',
    date: `${nextYear}-06-01`,
    budgetMinCents: 3000,
    budgetMaxCents: 6000,
    relationIds: [sister.id, brother.id],
  });
  await page.goto('/app/events');
  await button(page, /^Twins/).click();
  await expect(page.getByText('For Léa and Tom', { exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'People').click();
  await button(page, /^Léa/).click();
  await button(page, 'Delete this person').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, /^Twins/).click();
  await expect(page.getByText('For Tom', { exact: true })).toBeVisible();
  await expect(page.getByText('Léa')).toHaveCount(0);
});

test.describe('in Flanders', () => {
  test.use({ locale: 'nl-BE', timezoneId: 'Europe/Brussels' });

  test('Moederdag is planned in three taps, and its ideas all fit', async ({ page, me }) => {
    await me.api.put('/me', { name: 'Pieter', country: 'BE', birthDate: '1990-05-17' });
    const mama = await me.api.post('/relations', { name: 'Mama', relationship: 'parent' });
    await page.clock.install({ time: `${nextYear}-04-30T12:00:00+02:00` });
    await page.goto('/app/occasions');
    await expect(button(page, 'Kalender: België')).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Moederdag/).click();
    await button(page, 'Mama').click();
    await button(page, 'Plan het').click();

    await expect(page.getByRole('heading', { name: 'Moederdag voor Mama' })).toBeVisible();
    const secondSunday = [8, 9, 10, 11, 12, 13, 14]
      .map((day) => new Date(Date.UTC(nextYear, 4, day)))
      .find((day) => day.getUTCDay() === 0);
    expect((await me.api.get('/events')).items).toMatchObject([
      { date: secondSunday?.toISOString().slice(0, 10), relationIds: [mama.id] },
    ]);

    const firstPage = page.waitForResponse(/\/products\?.*eventId/);
    await button(page, 'Zoek ideeën').click();
    const { items: cards } = await (await firstPage).json();
    expect(cards.length).toBeGreaterThan(5);
    for (const card of cards) {
      expect(card).toMatchObject({
        occasions: expect.arrayContaining(['mothers_day']),
        relationships: expect.arrayContaining(['parent']),
        countries: expect.arrayContaining(['BE']),
      });
      expect(card.priceCents).toBeGreaterThanOrEqual(2000);
      expect(card.priceCents).toBeLessThanOrEqual(6000);
    }
    await expect(topCard(page)).toBeVisible();
    expect(await swipe(page, 'right')).toContain(cards[0].title);
    expect(await labelOnTop(page)).toContain(cards[1].title);
  });
});
