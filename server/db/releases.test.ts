import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import manifest from '../../package.json';
import { engineFor } from '../backups/engine';
import { buildApp } from '../http/app';
import { packaged } from '../paths';
import { AWKWARD_NOTE, everyRow } from '../privacy/testing/family';
import { Client } from '../testing/client';
import { PASSWORD } from '../testing/test-server';
import { withScratch } from '../../scripts/support/scratch';
import { readSettings } from '../settings';
import { createLog } from '../privacy/log';
import { openDatabase } from './open';
import { users } from './schema/accounts';
import { openTestDatabase } from '../testing/database';

const folder = packaged('server/db/testing/releases');
const releases = readdirSync(folder);

it('keeps a database of this version', () => {
  expect(releases).toContain(`${manifest.version}.sql`);
});

it.each(releases)('opens the database of release %s whole', (release) =>
  withScratch(async (DATA_DIR, defer) => {
    const postgres = process.env.TEST_DATABASE_URL ? await openTestDatabase() : undefined;
    if (postgres) defer(postgres.close);
    const settings = readSettings({ DATA_DIR, DATABASE_URL: postgres?.url });
    const file = path.join(DATA_DIR, 'release.sql.gz');
    await writeFile(file, gzipSync(readFileSync(path.join(folder, release))));

    const old = await openDatabase(settings);
    await (
      await engineFor({ db: old.db, settings })
    ).load('drop schema public, drizzle cascade; create schema public', file);
    const stored = await everyRow(old.db).finally(old.close);

    const { db, close } = await openDatabase(settings);
    defer(close);
    const migrated = await everyRow(db);
    for (const [table, rows] of Object.entries(stored)) {
      expect(rows, table).not.toEqual([]);
      const expected = rows.map((row) => expect.objectContaining(JSON.parse(row)));
      expect(
        migrated[table]?.map((row) => JSON.parse(row)),
        table,
      ).toEqual(expect.arrayContaining(expected));
    }

    const app = await buildApp({
      db,
      settings,
      log: createLog({ write: () => undefined }),
      now: () => new Date(),
    });
    defer(() => app.close());
    const [{ email }] = await db.select().from(users).where(eq(users.name, 'Ana'));
    const ana = new Client(
      app,
      (await new Client(app).ok('POST', '/auth/signin', { email, password: PASSWORD })).token,
    );
    expect(await ana.list('/favorites')).toMatchObject([{ note: AWKWARD_NOTE }]);
    expect(await ana.list('/reservations')).toMatchObject([
      { ownerName: 'Ben', standing: 'listed' },
    ]);
  }),
);
