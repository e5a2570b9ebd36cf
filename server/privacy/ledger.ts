import { createHash, randomUUID } from 'node:crypto';
import { appendFile, mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import type { Context } from '../context';
import type { Settings } from '../settings';

export type Erasure =
  | { kind: 'account' | 'event' | 'relation' | 'link'; id: string }
  | { kind: 'data'; id: string; dataEpoch: number }
  | { kind: 'removal' | 'departure'; id: string; userId: string };

const entrySchema = z.object({
  at: z.string(),
  kind: z.enum(['account', 'data', 'event', 'relation', 'link', 'removal', 'departure']),
  id: z.string(),
  userId: z.string().optional(),
  dataEpoch: z.int().optional(),
});
/** An erasure whose ids are SHA-256 digests, in hexadecimal. */
export type LedgerEntry = z.infer<typeof entrySchema>;

const WRITER = randomUUID();

const digest = (id: string): string => createHash('sha256').update(id).digest('hex');

export function ledgerFolder({ backupDir }: Settings): string {
  return path.join(backupDir, 'ledger');
}

export async function makeLedgerFolder(settings: Settings): Promise<string> {
  const folder = ledgerFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/**
 * Notes a deletion or revocation beside the backups, so that restoring one cannot undo it. Call it
 * before the change commits. A link's id is its token.
 */
export async function recordErasure({ settings, now }: Context, erasure: Erasure): Promise<void> {
  const entry: LedgerEntry = {
    ...erasure,
    at: now().toISOString(),
    id: digest(erasure.id),
    userId: 'userId' in erasure ? digest(erasure.userId) : undefined,
  };
  const folder = await makeLedgerFolder(settings);
  // A file per process, because appends from several hosts to a shared folder can interleave.
  const file = path.join(folder, `${entry.at.slice(0, 10)}.${WRITER}.jsonl`);
  await appendFile(file, `${JSON.stringify(entry)}\n`, { flush: true });
}

export async function readLedger(settings: Settings, since: Date): Promise<LedgerEntry[]> {
  const folder = await makeLedgerFolder(settings);
  const files = (await readdir(folder)).filter((name) => name.endsWith('.jsonl'));
  const texts = await Promise.all(files.map((name) => readFile(path.join(folder, name), 'utf8')));
  return (
    texts
      // What follows the last line break was cut short by a crash, before its change committed.
      .flatMap((text) => text.split('\n').slice(0, -1))
      .map((line) => entrySchema.parse(JSON.parse(line)))
      .filter((entry) => new Date(entry.at) >= since)
      .sort((a, b) => a.at.localeCompare(b.at))
  );
}
