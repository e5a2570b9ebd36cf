import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, it } from 'vitest';

import { packaged } from '../paths';
import { openTestDatabase } from '../testing/database';
import { migrationsFolder } from './database';

it('has a migration for every change of the schema', async () => {
  const schemaFolder = packaged('server/db/schema');
  const modules = await Promise.all(
    readdirSync(schemaFolder).map((name) => import(path.join(schemaFolder, name))),
  );
  const snapshots = path.join(migrationsFolder, 'meta');
  const latest = readdirSync(snapshots).findLast((name) => name.endsWith('_snapshot.json')) ?? '';
  const migrated = JSON.parse(readFileSync(path.join(snapshots, latest), 'utf8'));

  const declared = generateDrizzleJson(
    Object.assign({}, ...modules),
    migrated.id,
    undefined,
    'snake_case',
  );
  expect(await generateMigration(migrated, declared)).toEqual([]);
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'on a Postgres server, refills a pool whose lent connections all died',
  async () => {
    const { db, url, close } = await openTestDatabase();
    const pool = db.$client as pg.Pool;
    await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));

    const administrator = new pg.Client(url);
    await administrator.connect();
    await administrator.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
    await administrator.end();

    expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
    await close();
  },
);
