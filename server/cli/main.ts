#!/usr/bin/env node
import path from 'node:path';

import { CommanderError } from 'commander';
import { pino } from 'pino';

import { FolderInUseError } from '../db/folder-lock';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';
import { operatorProgram, runProgram } from './program';
import { relayCommand } from './relay';
import type { Shell } from './shell';
import type { StandInFlags } from './stand-in';

const args = process.argv.slice(2);
const now = (): Date => new Date();

async function relay(dataDir: string, inUse: FolderInUseError): Promise<void> {
  const exitCode = await relayCommand(dataDir, args, shell);
  if (exitCode === undefined) throw inUse;
  if (exitCode !== 0) throw new CommanderError(exitCode, 'relayed', '');
}

const shell: Shell = {
  // `npm run` moves to the package's root, and records where the operator was.
  cwd: process.env.npm_lifecycle_event === 'cli' ? (process.env.INIT_CWD ?? '.') : process.cwd(),
  out: process.stdout,
  err: process.stderr,
  signal: new AbortController().signal,
  async withContext(work) {
    const settings = readSettings(process.env);
    const database = await openDatabase(settings).catch((error: unknown) => {
      if (error instanceof FolderInUseError) return relay(settings.dataDir, error);
      throw error;
    });
    if (!database) return;
    const log = pino({ enabled: false });
    await work({ db: database.db, settings, log, now }).finally(database.close);
  },
};

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) =>
  process.exit(error.code === 'EPIPE' ? 0 : 1),
);

const program = operatorProgram(shell);
program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));
program
  .command('restore <file>')
  .description(
    'replace the database with a backup, less what was deleted since; stop the servers first',
  )
  .action(async (file: string) => {
    const { restore } = await import('../backups/restore');
    await restore({ settings: readSettings(process.env), now }, path.resolve(shell.cwd, file));
    shell.out.write('Restored. Everyone must sign in again.\n');
  });
program
  .command('stand-in')
  .description('serve from memory, with switches that delay or fail calls')
  .option('--delay <ms>', 'hold each call this long')
  .option('--fail <status>', 'answer each call with 401, 429, 500 or 503')
  .option('--only <path>', 'apply the switches to paths that start with this')
  .action(async (flags: StandInFlags) => (await import('./stand-in')).standIn(process.env, flags));

process.exitCode = await runProgram(program, args, shell);
