import type { Settings } from '../settings';
import type { Database } from './database';

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded-folder')).openEmbeddedFolder(dataDir);
}
