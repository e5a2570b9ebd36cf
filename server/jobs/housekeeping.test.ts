import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, vi } from 'vitest';

import { ledgerFolder, recordErasure } from '../privacy/ledger';
import { logFolder, openLog } from '../privacy/log';
import { purgeOldFiles } from '../privacy/retention';
import { useTestServer } from '../testing/server';
import { keepHouse } from './housekeeping';
import { onceADay } from './once-a-day';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = useTestServer();

it('does a daily job once, however many processes try', async () => {
  const job = vi.fn(async () => undefined);
  const everyProcessTries = () =>
    Promise.all([1, 2, 3].map(() => onceADay(server.context, 'sweep', job)));
  server.clock.set('2030-03-01T01:00Z');
  await everyProcessTries();
  server.clock.set('2030-03-01T23:00Z');
  await everyProcessTries();
  expect(job).toHaveBeenCalledTimes(1);

  server.clock.set('2030-03-02T00:30Z');
  await everyProcessTries();
  expect(job).toHaveBeenCalledTimes(2);
});

it('tries a failed job again later that day', async () => {
  const job = vi.fn().mockRejectedValueOnce(new Error('disk full'));
  server.clock.set('2030-03-01T01:00Z');
  await expect(onceADay(server.context, 'shaky', job)).rejects.toThrow('disk full');
  server.clock.set('2030-03-01T04:00Z');
  await onceADay(server.context, 'shaky', job);
  expect(job).toHaveBeenCalledTimes(2);
});

it('keeps a backup, a log and the ledger for 30 days, even when backups fail', async () => {
  const { settings } = server.context;
  await keepHouse(server.context);
  (await openLog(settings)).info('started');
  await recordErasure(server.context, { kind: 'link', id: 'a token' });
  await mkdir(settings.backupDir, { recursive: true });
  await writeFile(path.join(settings.backupDir, 'notes.txt'), "the operator's own");
  const stored = async () => {
    const folders = [settings.backupDir, logFolder(settings), ledgerFolder(settings)];
    const names = await Promise.all(folders.map((folder) => readdir(folder)));
    return names
      .flat()
      .map((name) => path.extname(name))
      .filter(Boolean);
  };

  server.clock.advance(28 * DAY_MS);
  await purgeOldFiles(server.context);
  expect(await stored()).toEqual(['.gz', '.txt', '.log', '.jsonl']);

  server.clock.advance(3 * DAY_MS);
  const complain = vi.spyOn(console, 'error').mockReturnValue();
  await keepHouse({
    ...server.context,
    settings: { ...settings, databaseUrl: 'postgres://nobody@%2Fnowhere/none' },
  });
  expect(await stored()).toEqual(['.txt']);
  expect(server.logLines.join('')).toContain('"chore":"backup"');
  expect(complain).toHaveBeenCalledWith(expect.stringContaining('The daily backup failed'));
});
