import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { dependencies } from '../../package.json';
import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { packaged } from '../paths';

export interface TestDatabase extends Database {
  /** Undefined on the embedded database. */
  url?: string;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Loading a saved blank database takes a fifth of the time of making one. */
async function blankFolder(): Promise<Blob> {
  const file = packaged(`node_modules/.cache/pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(file)) {
    const blank = await PGlite.create();
    const dump = await blank.dumpDataDir('none').finally(() => blank.close());
    const draft = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

/** Empty and migrated: in memory, or a new database on the server that TEST_DATABASE_URL names. */
export async function openTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  if (!serverUrl) return openEmbedded({ loadDataDir: await blankFolder() });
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
