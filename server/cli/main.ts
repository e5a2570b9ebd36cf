#!/usr/bin/env node
import { CommanderError } from 'commander';
import { pino } from 'pino';

import { FolderInUseError } from '../db/folder-lock';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';
import { operatorProgram, runProgram } from './program';
import { relayCommand } from './relay';
import type { Shell } from './shell';

const args = process.argv.slice(2);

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
    await work({ db: database.db, settings, log, now: () => new Date() }).finally(database.close);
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

process.exitCode = await runProgram(program, args, shell);
