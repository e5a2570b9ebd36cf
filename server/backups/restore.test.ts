import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { openDatabase } from '../db/open';
import { buildApp } from '../http/app';
import { ledgerFolder } from '../privacy/ledger';
import { everyRow, tablesMentioning, twoBusyUsers } from '../privacy/testing/family';
import type { Settings } from '../settings';
import { Client } from '../testing/client';
import { useTestServer } from '../testing/server';
import { PASSWORD } from '../testing/test-server';
import { backUp, backupName } from './archive';
import { restore } from './restore';

const server = useTestServer();

// Backups of the running server are restored into a second database, which shares its ledger.
const spareName = `spare_${process.pid}`;
let settings: Settings;
beforeAll(async () => {
  const { db, settings: running } = server.context;
  if (running.databaseUrl) await db.execute(sql.raw(`create database ${spareName}`));
  settings = {
    ...running,
    databaseUrl: running.databaseUrl && new URL(spareName, running.databaseUrl).href,
  };
});
afterAll(async () => {
  if (settings.databaseUrl) await server.context.db.execute(sql.raw(`drop database ${spareName}`));
});

const restoreFrom = (file: string) => restore({ settings, now: server.clock.now }, file);

async function restoredRows() {
  const { db, close } = await openDatabase(settings);
  return everyRow(db).finally(close);
}

it('brings every row back, whatever its text, and signs everyone out', async () => {
  await twoBusyUsers(server);
  await restoreFrom(await backUp(server.context));
  expect(await restoredRows()).toEqual({ ...(await everyRow(server.context.db)), logins: [] });
});

it('does not bring back what was deleted or revoked since', async () => {
  const [gone, kept] = [await twoBusyUsers(server), await twoBusyUsers(server)];
  const latecomer = await server.newUser();
  const file = await backUp(server.context);

  await gone.ana.ok('DELETE', '/me');
  await gone.ben.ok('DELETE', '/me/data');
  await kept.ana.ok('DELETE', `/invites/${kept.anas.wishlistToken}`);
  await kept.ana.ok('DELETE', `/events/${kept.anas.event.id}`);
  await kept.ana.ok('DELETE', `/relations/${kept.anas.relation.id}`);
  await kept.ana.ok('POST', `/invites/${kept.bens.eventToken}/leave`);
  await latecomer.ok('POST', `/invites/${kept.bens.wishlistToken}/join`);
  const link = (await kept.ben.list('/invites')).find(({ eventId }) => !eventId);
  for (const { id } of link.members)
    await kept.ben.ok('DELETE', `/invites/${link.token}/members/${id}`);
  await restoreFrom(file);

  const { db, close } = await openDatabase(settings);
  const app = await buildApp({ ...server.context, db });
  const signIn = async ({ email }) =>
    new Client(
      app,
      (await new Client(app).ok('POST', '/auth/signin', { email, password: PASSWORD })).token,
    );
  try {
    expect(await tablesMentioning(db, gone.ana.id)).toEqual([]);
    expect(await tablesMentioning(db, gone.ben.id)).toEqual(['users']);
    const [ana, ben] = [await signIn(kept.ana), await signIn(kept.ben)];
    for (const url of ['/events', '/relations', '/invites', '/memberships', '/reservations']) {
      expect(await ana.list(url), url).toEqual([]);
    }
    expect(await ana.list('/favorites')).toHaveLength(1);
    expect(await ben.list('/events')).toHaveLength(1);
    expect(await (await signIn(latecomer)).outcome('POST', `/invites/${link.token}/join`)).toBe(
      'invite_invalid',
    );
  } finally {
    await app.close().then(close);
  }

  const [ledgerFile = ''] = await readdir(ledgerFolder(settings));
  const ledger = await readFile(path.join(ledgerFolder(settings), ledgerFile), 'utf8');
  expect(ledger).not.toMatch(new RegExp(`${gone.ana.id}|${link.token}`));
});

it('refuses a backup that is cut short, renamed, parted from its ledger or too old, and changes nothing', async () => {
  const before = await restoredRows();
  const file = await backUp(server.context);
  const cut = path.join(settings.dataDir, backupName(new Date()));
  await writeFile(cut, (await readFile(file)).subarray(0, 2000));
  const renamed = path.join(settings.dataDir, 'latest.sql.gz');
  await copyFile(file, renamed);

  await expect(restoreFrom(cut)).rejects.toThrow('Cannot read');
  await expect(restoreFrom(renamed)).rejects.toThrow('keep its name');
  const moved = path.join(settings.dataDir, path.basename(file));
  await copyFile(file, moved);
  await expect(restoreFrom(moved)).rejects.toThrow('not in BACKUP_DIR');
  server.clock.advance(31 * 24 * 60 * 60 * 1000);
  await expect(restoreFrom(file)).rejects.toThrow('over 30 days old');
  expect(await restoredRows()).toEqual(before);
});

it('refuses while a server has the database open', async () => {
  const file = await backUp(server.context);
  const running = await openDatabase(settings);
  await everyRow(running.db);
  await expect(restoreFrom(file).finally(running.close)).rejects.toThrow('Stop');
});
