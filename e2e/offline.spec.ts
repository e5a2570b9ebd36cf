import { labelOnTop, swipe } from './support/deck';
import { expect, test } from './support/fixtures';
import { button } from './support/screen';

test('a Like made offline is sent on reconnecting, and Buy says that there is no connection', async ({
  page,
  context,
  me,
}) => {
  const offline = page.getByText('You’re offline', { exact: true }).filter({ visible: true });
  const liked = async () => (await me.api.get('/likes')).items.map(({ product }) => product.title);
  await page.goto('/app/');
  await labelOnTop(page);

  await context.setOffline(true);
  const label = await swipe(page, 'right');
  await expect(offline).toHaveCount(1);
  await button(page, 'Buy').click();
  await expect(offline).toHaveCount(2);
  expect(context.pages()).toHaveLength(1);
  expect(await liked()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(liked).toHaveLength(1);
  expect(label).toContain((await liked())[0]);
  await expect(offline).toHaveCount(0);
});
