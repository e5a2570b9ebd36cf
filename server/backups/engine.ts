import type { Context } from '../context';

/** How one kind of database is written out as SQL, and read back. */
export interface Engine {
  dump: () => AsyncIterable<Uint8Array>;
  /** Runs `before`, then the gzipped script in `file`, in one transaction. */
  load: (before: string, file: string) => Promise<void>;
}

export const dumpOptions = ['--no-owner', '--no-privileges'];

export async function engineFor({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<Engine> {
  return settings.databaseUrl
    ? (await import('./postgres-engine')).postgresEngine(settings.databaseUrl)
    : (await import('./embedded-engine')).embeddedEngine(db);
}
