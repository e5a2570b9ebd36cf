import { signedInSchema } from '@gift-discovery/domain/api/accounts';

import type { KeyValueStorage, TokenVault } from './services';

export const LOGIN_KEY = 'login';

export function createTokenVault(
  secrets: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>,
): TokenVault {
  return {
    async read() {
      const stored = await secrets.getItem(LOGIN_KEY);
      return stored === null ? null : signedInSchema.parse(JSON.parse(stored));
    },
    write: (login) => secrets.setItem(LOGIN_KEY, JSON.stringify(login)),
    clear: () => secrets.removeItem(LOGIN_KEY),
  };
}
