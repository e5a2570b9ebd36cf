import type { Command } from 'commander';

import type { Context } from '../context';
import { eraseAccount } from '../privacy/erase';
import { exportUser } from '../privacy/export';
import { correctAccount, findAccount, type Account, type Corrections } from '../privacy/support';
import type { Shell } from './shell';

export function addUserCommands(program: Command, shell: Shell): void {
  const user = program.command('user').description("answer a user's request to support");

  function command<Flags>(
    name: string,
    summary: string,
    work: (context: Context, account: Account, flags: Flags) => Promise<string>,
  ): Command {
    return user
      .command(`${name} <email-or-id>`)
      .description(summary)
      .action((emailOrId: string, flags: Flags) =>
        shell.withContext(async (context) => {
          const account = await findAccount(context.db, emailOrId);
          shell.out.write(`${await work(context, account, flags)}\n`);
        }),
      );
  }

  command('export', 'print all that is stored about a user, as JSON', async ({ db }, { id }) =>
    JSON.stringify(await exportUser(db, id), null, 2),
  );

  command(
    'correct',
    "change a user's email or profile",
    async (context, account, flags: Corrections) => {
      await correctAccount(context, account, flags);
      return 'Corrected.';
    },
  )
    .option('--email <address>')
    .option('--name <first-name>')
    .option('--country <FR|BE>')
    .option('--gender <female|male|other|undisclosed>')
    .option('--birth-date <YYYY-MM-DD>');

  command('delete', 'delete an account and all its data', async (context, { id, email }) => {
    await eraseAccount(context, id);
    return `Deleted ${email}.`;
  }).requiredOption('--yes', 'confirm: not even a restore brings it back');

  command(
    'reset-code',
    'print a single-use code for "Forgot password"',
    async (context, { id }) => {
      const { issueResetCode } = await import('../accounts/reset-codes');
      const { code, expiresAt } = await issueResetCode(context, id);
      shell.err.write(
        `Valid once, until ${expiresAt}. Send it only to the account's own address.\n`,
      );
      return code;
    },
  );
}
