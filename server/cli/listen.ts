import closeWithGrace from 'close-with-grace';

import type { Context } from '../context';
import type { App } from '../http/route-types';
import { OperatorError } from '../operator-error';

const SHUTDOWN_GRACE_MS = 15_000;

/** Listens until the process is told to stop, then finishes the calls in hand and runs `cleanUp`. */
export async function listen(
  app: App,
  { settings, log }: Context,
  cleanUp: () => Promise<void>,
): Promise<void> {
  const stop = (): Promise<void> => app.close().then(cleanUp);
  const address = await app
    .listen({ port: settings.port, host: settings.host })
    .catch(async (error: Error) => {
      await stop();
      throw new OperatorError(`Cannot listen (${error.message}). Set PORT or HOST.`);
    });
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: false }, async ({ err }) => {
    if (err) {
      log.fatal({ err }, 'crashed');
      console.error('Gift Discovery crashed. The cause is in its log, under DATA_DIR.');
    }
    await stop();
  });
  console.log(`Gift Discovery is running at ${address}`);
}
