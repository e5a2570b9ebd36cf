import { realpath } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { APPLICATION_NAME } from '../db/postgres';
import { logins, resetCodes } from '../db/schema/accounts';
import { OperatorError } from '../operator-error';
import { readLedger } from '../privacy/ledger';
import { oldestKept, RETENTION_DAYS } from '../privacy/retention';
import { requireWholeDump, takenAt } from './archive';
import { engineFor } from './engine';
import { replayLedger } from './replay';

/** An erasure is noted just before it commits, so a backup can miss one noted before it began. */
const COMMIT_MARGIN_MS = 60_000;

/** `unfinished_restore` stays until the ledger is applied, and whoever finds it finishes the job. */
function clearingScript(backupTime: Date): string {
  return `drop schema if exists public, drizzle cascade; create schema public;
    create table public.unfinished_restore as select '${backupTime.toISOString()}'::text as backup_time`;
}

export async function finishRestore({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('restore'))`);
    const marks = await tx.execute(
      sql`select from pg_tables where tablename = 'unfinished_restore'`,
    );
    if (marks.rows.length === 0) return;

    const { rows } = await tx.execute<{ backup_time: string }>(sql`table unfinished_restore`);
    const since = new Date(Date.parse(rows[0]?.backup_time ?? '') - COMMIT_MARGIN_MS);
    await replayLedger(tx, await readLedger(settings, since));
    // Tokens and codes that have ended since the backup must not work again.
    await tx.delete(logins);
    await tx.delete(resetCodes);
    await tx.execute(sql`drop table unfinished_restore`);
  });
}

async function requireNoServer({ db }: Pick<Context, 'db'>): Promise<void> {
  const others = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME} and pid <> pg_backend_pid()`);
  if (others.rows.length > 0)
    throw new OperatorError('Stop every server on this database, then restore.');
}

/** Replaces the whole database with a backup, less what was deleted or revoked since. */
export async function restore(
  { settings, now }: Pick<Context, 'settings' | 'now'>,
  file: string,
): Promise<void> {
  await requireWholeDump(file);
  const backupTime = takenAt(file);
  if (!backupTime)
    throw new OperatorError('A backup must keep its name, which says when it was taken.');
  if (backupTime < oldestKept(now())) {
    throw new OperatorError(
      `This backup is over ${RETENTION_DAYS} days old. The deletions made since are no longer on record, so it cannot be restored.`,
    );
  }
  if (
    (await realpath(path.dirname(file))) !== (await realpath(settings.backupDir).catch(() => ''))
  ) {
    throw new OperatorError(
      `This backup is not in BACKUP_DIR (${settings.backupDir}), whose ledger keeps deleted accounts from coming back. Set BACKUP_DIR to the folder that holds both.`,
    );
  }

  const current = await openDatabase(settings);
  try {
    await requireNoServer(current);
    await (await engineFor({ db: current.db, settings })).load(clearingScript(backupTime), file);
  } finally {
    await current.close();
  }
  // Opening it again migrates a backup from an earlier release.
  const restored = await openDatabase(settings);
  await finishRestore({ db: restored.db, settings }).finally(restored.close);
}
