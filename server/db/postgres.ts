import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { OperatorError } from '../operator-error';
import { migrationsFolder, type Database } from './database';

export const APPLICATION_NAME = 'gift-discovery';
const CONNECT_TIMEOUT_MS = 10_000;

/**
 * A lost connection fails the query that uses it. Unheard, its error event would also end the
 * process; and drizzle never gives back a client whose `begin` failed, which would drain the pool.
 */
function surviveLostConnections(pool: pg.Pool): void {
  const ignore = (): void => undefined;
  const lent = new Set<pg.PoolClient>();
  pool.on('error', ignore);
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      if (!lent.has(client)) return;
      client.release(error);
      client.release = ignore;
    }),
  );
}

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
  surviveLostConnections(pool);
  await migrateAlone(pool);
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
