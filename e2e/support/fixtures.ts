import { randomUUID } from 'node:crypto';

import type { Profile, User } from '@gift-discovery/domain/api/accounts';
import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

export { expect };

export const PASSWORD = 'ribbon-and-brown-paper';
export const newEmail = () => `${randomUUID()}@example.com`;

/** Calls the API as one account. A refusal fails the test. */
function apiAs(request: APIRequestContext, token?: string) {
  const call = (method: string) => async (path: string, data?: object) => {
    const headers = token ? { authorization: `Bearer ${token}` } : undefined;
    const response = await request.fetch(path, { method, data, headers });
    const text = await response.text();
    expect(response.ok(), `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : null;
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export interface Account {
  token: string;
  user: User;
  api: ReturnType<typeof apiAs>;
}

/** Leaves the login where the app looks for it, once, so that a later sign-out holds. */
async function remember(page: Page, { token, user }: Account) {
  await page.goto('/health');
  await page.evaluate(
    (login) => localStorage.setItem('login', login),
    JSON.stringify({ token, user }),
  );
}

interface Fixtures {
  /** Makes an account with a saved profile. */
  signUp(profile?: Partial<Profile>): Promise<Account>;
  /** Camille, in France, signed in on `page`. The test opens the app: `page.goto('/app/')`. */
  me: Account;
  /** Another phone, signed in as that account, or as nobody. */
  openPhone(account?: Account): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },

  signUp: ({ request }, use) =>
    use(async (profile) => {
      const { token } = await apiAs(request).post('/auth/signup', {
        email: newEmail(),
        password: PASSWORD,
      });
      const api = apiAs(request, token);
      const user = await api.put('/me', {
        name: 'Camille',
        country: 'FR',
        birthDate: '1990-05-17',
        ...profile,
      });
      return { token, user, api };
    }),

  me: async ({ page, signUp }, use) => {
    const account = await signUp();
    await remember(page, account);
    await use(account);
  },

  openPhone: async ({ browser }, use) => {
    const phones: Page[] = [];
    await use(async (account) => {
      const page = await browser.newPage();
      phones.push(page);
      if (account) await remember(page, account);
      return page;
    });
    await Promise.all(phones.map((page) => page.close()));
  },
});
