import { inspect } from 'node:util';

import { Command, CommanderError } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm/errors';

import { Refusal } from '../http/refusal';
import { OperatorError } from '../operator-error';
import { addBackupCommand } from './backup';
import { addCatalogCommands } from './catalog';
import type { Shell } from './shell';
import { addUserCommands } from './user';

/** The commands that work on the database, wherever it is open. */
export function operatorProgram(shell: Shell): Command {
  const program = new Command('gift-discovery')
    .description('Serves Gift Discovery and looks after its catalog and data.')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => shell.out.write(text),
      writeErr: (text) => shell.err.write(text),
    });
  // Actions import their heavier modules themselves, so that each command starts quickly.
  addCatalogCommands(program, shell);
  addUserCommands(program, shell);
  addBackupCommand(program, shell);
  return program;
}

/** Only a fault of our own is shown with its stack. A query's parameters are never shown. */
function complaintAbout(error: unknown): string {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message;
  if (error instanceof DrizzleQueryError) return `The database failed: ${error.cause?.message}`;
  if (error instanceof Error && 'syscall' in error) return `The system refused: ${error.message}`;
  return inspect(error);
}

/** Gives the exit code. */
export async function runProgram(program: Command, args: string[], shell: Shell): Promise<number> {
  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    shell.err.write(`${complaintAbout(error)}\n`);
    return 1;
  }
}
