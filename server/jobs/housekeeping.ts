import { purgeExpired } from '../accounts/purge';
import { backUp } from '../backups/archive';
import type { Context } from '../context';
import { purgeOldFiles } from '../privacy/retention';
import { onceADay } from './once-a-day';

const FIRST_ROUND_MS = 5 * 60_000;
const ROUND_MS = 60 * 60_000;
/** The log holds no error's message, and nobody reads it until a backup is needed. */
const BACKUP_FAILED = 'The daily backup failed. Run "gift-discovery backup" to see why.';

/** Each chore runs whether or not the one before it worked. */
export async function keepHouse(context: Context): Promise<void> {
  const chores = {
    files: () => purgeOldFiles(context),
    accounts: () => onceADay(context, 'accounts', () => purgeExpired(context)),
    backup: () => onceADay(context, 'backup', () => backUp(context)),
  };
  for (const [chore, run] of Object.entries(chores)) {
    await run().catch((err: unknown) => {
      context.log.error({ err, chore }, 'housekeeping failed');
      if (chore === 'backup') console.error(BACKUP_FAILED);
    });
  }
}

/** Gives the function that stops it, after the round in hand. */
export async function startHousekeeping(context: Context): Promise<() => Promise<void>> {
  await purgeOldFiles(context);
  let round = Promise.resolve();
  const nextRound = (): void => {
    round = round.then(() => keepHouse(context));
    timer = setTimeout(nextRound, ROUND_MS);
  };
  let timer = setTimeout(nextRound, FIRST_ROUND_MS);
  return () => {
    clearTimeout(timer);
    return round;
  };
}
