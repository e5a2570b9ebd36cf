import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('mobile/', import.meta.url)) }],
  },
  test: {
    include: ['{domain,server,scripts,bench,e2e}/**/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
