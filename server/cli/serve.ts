import { finishRestore } from '../backups/restore';
import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { buildApp } from '../http/app';
import { startHousekeeping } from '../jobs/housekeeping';
import { openLog } from '../privacy/log';
import type { Settings } from '../settings';
import { loadDemoIfEmpty } from './catalog';
import { listen } from './listen';
import { acceptCommands } from './relay';

export async function serve(settings: Settings): Promise<void> {
  const { db, close } = await openDatabase(settings);
  const context: Context = { db, settings, log: await openLog(settings), now: () => new Date() };
  await finishRestore(context);

  const isEmbedded = !settings.databaseUrl;
  if (isEmbedded) await loadDemoIfEmpty(context);
  const stopCommands = isEmbedded ? await acceptCommands(context) : undefined;
  const stopHousekeeping = await startHousekeeping(context);

  await listen(await buildApp(context), context, async () => {
    await stopHousekeeping();
    await stopCommands?.();
    await close();
  });
}
