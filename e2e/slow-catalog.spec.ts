import { startServer } from '../scripts/support/server-process';
import { packaged } from '../server/paths';
import { topCard } from './support/deck';
import { expect, test } from './support/fixtures';
import { button } from './support/screen';

test.use({
  baseURL: async ({}, use) => {
    const cli = packaged('server/cli/main.ts');
    const standIn = await startServer({}, [process.execPath, '--import', 'tsx', cli, 'stand-in']);
    await use(standIn.url);
    await standIn.stop();
  },
});

test('a slow catalog shows a skeleton, times out and offers Retry', async ({
  page,
  request,
  me: _signedIn,
}) => {
  test.slow();
  await request.put('/stand-in', { data: { delayMs: 20_000, only: '/products' } });
  await page.goto('/app/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(button(page, 'Like')).toBeDisabled();
  await expect(page.getByText('The server took too long')).toBeVisible({ timeout: 30_000 });

  await request.put('/stand-in', { data: {} });
  await button(page, 'Retry').click();
  await expect(topCard(page)).toBeVisible();
});
