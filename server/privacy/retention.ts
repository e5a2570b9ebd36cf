import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { takenAt } from '../backups/archive';
import type { Context } from '../context';
import { ledgerFolder } from './ledger';
import { logFolder } from './log';

export const RETENTION_DAYS = 30;

export function oldestKept(now: Date): Date {
  return new Date(now.getTime() - RETENTION_DAYS * 24 * 60 * 60 * 1000);
}

/** When a file's retention starts, by its name; undefined for files that are not ours. */
type Dating = (name: string) => Date | undefined;

function dayIn(pattern: RegExp, time: string): Dating {
  return (name) => {
    const day = pattern.exec(name)?.[1];
    return day ? new Date(`${day}T${time}`) : undefined;
  };
}

async function purgeFolder(folder: string, dating: Dating, cutOff: Date): Promise<void> {
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    const since = dating(name);
    if (since && since < cutOff) await rm(path.join(folder, name), { force: true });
  }
}

/** A log goes with its first line. A ledger file stays for its last, which older backups need. */
export async function purgeOldFiles({ settings, now }: Context): Promise<void> {
  const cutOff = oldestKept(now());
  await purgeFolder(logFolder(settings), dayIn(/^server\.([\d-]{10})\./, '00:00'), cutOff);
  await purgeFolder(settings.backupDir, takenAt, cutOff);
  await purgeFolder(ledgerFolder(settings), dayIn(/^([\d-]{10})\..*\.jsonl$/, '24:00Z'), cutOff);
}
