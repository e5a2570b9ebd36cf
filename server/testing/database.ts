import { randomUUID } from 'node:crypto';

import pg from 'pg';

import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';

export interface TestDatabase extends Database {
  /** Undefined on the embedded database. */
  url?: string;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty and migrated: in memory, or a new database on the server that TEST_DATABASE_URL names. */
export async function openTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  if (!serverUrl) return openEmbedded();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  const { db, close } = await openPostgres(url.href);
  return {
    db,
    url: url.href,
    close: () => close().finally(() => administer(serverUrl, `drop database ${name} with (force)`)),
  };
}
