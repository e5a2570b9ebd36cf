import type { Context } from '../context';

/** How one kind of database is written out as SQL, and read back. */
export interface Engine {
  dump: () => AsyncIterable<Uint8Array | string>;
  /** Runs `before`, then the gzipped script in `file`, in one transaction. */
  load: (before: string, file: string) => Promise<void>;
}

/** What pg_dump writes last, so that a script cut short can be told. */
export const CLOSING_LINE = '-- PostgreSQL database dump complete';

export async function engineFor({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<Engine> {
  return settings.databaseUrl
    ? (await import('./postgres-engine')).postgresEngine(settings.databaseUrl)
    : (await import('./embedded-engine')).embeddedEngine(db);
}
