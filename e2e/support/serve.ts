import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launch } from '../../scripts/support/run';

const dataDir = await mkdtemp(path.join(tmpdir(), 'gift-discovery-e2e-'));
const server = launch('npm run -s cli -- serve', {
  env: {
    DATA_DIR: dataDir,
    BACKUP_DIR: '',
    DATABASE_URL: '',
    PUBLIC_URL: '',
    RATE_LIMIT_SCALE: '1000',
  },
});

// Playwright signals the whole group. This process outlives the server, to remove its folder.
process.on('SIGTERM', () => undefined);
await once(server, 'close');
await rm(dataDir, { recursive: true, force: true, maxRetries: 10 });
