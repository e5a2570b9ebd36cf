import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import type { Context } from '../context';
import { OperatorError } from '../operator-error';
import { CLOSING_LINE, engineFor } from './engine';

const TAIL_LENGTH = 300;

export function backupName(takenAt: Date): string {
  return `backup-${takenAt.toISOString().replaceAll(':', '.')}.sql.gz`;
}

export function takenAt(file: string): Date | undefined {
  const [, day, hours, minutes, seconds] =
    /^backup-([\d-]{10})T(\d\d)\.(\d\d)\.([\d.]{6})Z/.exec(path.basename(file)) ?? [];
  return day ? new Date(`${day}T${hours}:${minutes}:${seconds}Z`) : undefined;
}

export async function requireWholeDump(file: string): Promise<void> {
  let tail = '';
  await pipeline(createReadStream(file), createGunzip(), async (chunks: AsyncIterable<Buffer>) => {
    for await (const chunk of chunks)
      tail = (tail + String(chunk.subarray(-TAIL_LENGTH))).slice(-TAIL_LENGTH);
  }).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${file}: ${error.message}`);
  });
  if (!tail.includes(CLOSING_LINE)) throw new OperatorError(`${file} is not a whole backup.`);
}

/** Writes aside, checks, then renames, so that a file with a backup's name is always whole. */
export async function backUp(context: Context): Promise<string> {
  const { backupDir } = context.settings;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const file = path.join(backupDir, backupName(context.now()));
  const draft = `${file}.draft`;
  try {
    const engine = await engineFor(context);
    await pipeline(
      engine.dump(),
      createGzip(),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await requireWholeDump(draft);
    await rename(draft, file);
    return file;
  } finally {
    await rm(draft, { force: true });
  }
}
