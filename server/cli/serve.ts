import closeWithGrace from 'close-with-grace';

import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { buildApp } from '../http/app';
import { OperatorError } from '../operator-error';
import { openLog } from '../privacy/log';
import type { Settings } from '../settings';
import { loadDemoIfEmpty } from './catalog';
import { acceptCommands } from './relay';

const SHUTDOWN_GRACE_MS = 15_000;

export async function serve(settings: Settings): Promise<void> {
  const database = await openDatabase(settings);
  const context: Context = {
    db: database.db,
    settings,
    log: await openLog(settings),
    now: () => new Date(),
  };
  const isEmbedded = !settings.databaseUrl;
  if (isEmbedded) await loadDemoIfEmpty(context);
  const stopCommands = isEmbedded ? await acceptCommands(context) : undefined;

  const app = await buildApp(context);
  const stop = async (): Promise<void> => {
    await app.close();
    await stopCommands?.();
    await database.close();
  };
  const address = await app
    .listen({ port: settings.port, host: settings.host })
    .catch(async (error: Error) => {
      await stop();
      throw new OperatorError(`Cannot listen (${error.message}). Set PORT or HOST.`);
    });
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
    if (err) context.log.fatal({ err, event: 'crash' });
    await stop();
  });
  console.log(`Gift Discovery is running at ${address}`);
}
