import { access, constants } from 'node:fs/promises';

import { finishRestore } from '../backups/restore';
import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { buildApp } from '../http/app';
import { startHousekeeping } from '../jobs/housekeeping';
import { makeLedgerFolder } from '../privacy/ledger';
import { openLog } from '../privacy/log';
import type { Settings } from '../settings';
import { loadDemoIfEmpty } from './catalog';
import { listen } from './listen';
import { acceptCommands } from './relay';

export async function serve(settings: Settings): Promise<void> {
  // No account can be deleted while the ledger cannot be written.
  await access(await makeLedgerFolder(settings), constants.W_OK);
  const log = await openLog(settings);
  const { db, close } = await openDatabase(settings);
  const context: Context = { db, settings, log, now: () => new Date() };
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
