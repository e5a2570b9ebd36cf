import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { OperatorError } from '../operator-error';
import { migrationsFolder, type Database } from './database';

export const APPLICATION_NAME = 'gift-discovery';
const CONNECT_TIMEOUT_MS = 10_000;

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot reach DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Ending the connection frees its lock.
    client.release(true);
  }
}

export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection fails the query that uses it. Unheard, its error event would end the process too.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  await migrateAlone(pool);
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
