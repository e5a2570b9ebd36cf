import { once } from 'node:events';

import { withScratch } from '../../scripts/support/scratch';
import { startServer } from '../../scripts/support/server-process';

await withScratch(async (folder, defer) => {
  const server = await startServer({
    PORT: process.env.PORT,
    DATA_DIR: folder,
    RATE_LIMIT_SCALE: '1000',
  });
  defer(server.stop);
  await once(process, 'SIGTERM');
});
