import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../operator-error';
import { openEmbedded, type EmbeddedDatabase } from './embedded';
import { lockFolder } from './folder-lock';

/** Builds aside, so that a first start that is cut short leaves no half-made database. */
async function create(folder: string): Promise<void> {
  // An operator who forgot DATABASE_URL must not take this for the real database.
  console.error(`DATABASE_URL is not set. Making an embedded database in ${folder}`);
  const draft = `${folder}.draft`;
  await rm(draft, { recursive: true, force: true });
  await (await openEmbedded({ dataDir: draft })).close();
  await rename(draft, folder);
}

export async function openEmbeddedFolder(dataDir: string): Promise<EmbeddedDatabase> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = path.join(dataDir, 'database');
  const unlock = await lockFolder(folder);
  if (!existsSync(folder)) await create(folder);
  const database = await openEmbedded({ dataDir: folder }).catch(async (error: Error) => {
    await unlock();
    throw new OperatorError(
      `The database in ${folder} does not open: ${error.message}. If it is damaged or from another release, move it aside and restore a backup.`,
    );
  });
  return { ...database, close: () => database.close().finally(unlock) };
}
