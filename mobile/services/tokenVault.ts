import { signedInSchema } from '@gift-discovery/domain/api/accounts';

import type { KeyValueStorage, TokenVault } from './services';

const KEY = 'login';

export function createTokenVault(
  secrets: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>,
): TokenVault {
  return {
    async read() {
      const stored = await secrets.getItem(KEY);
      return stored === null ? null : signedInSchema.parse(JSON.parse(stored));
    },
    write: (login) => secrets.setItem(KEY, JSON.stringify(login)),
    clear: () => secrets.removeItem(KEY),
  };
}
