import { inspect } from 'node:util';

import { Command, CommanderError } from 'commander';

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
  addCatalogCommands(program, shell);
  addUserCommands(program, shell);
  addBackupCommand(program, shell);
  return program;
}

/** Gives the exit code. */
export async function runProgram(program: Command, args: string[], shell: Shell): Promise<number> {
  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const isExpected = error instanceof OperatorError || error instanceof Refusal;
    shell.err.write(`${isExpected ? error.message : inspect(error)}\n`);
    return 1;
  }
}
