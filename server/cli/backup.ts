import type { Command } from 'commander';

import { backUp } from '../backups/archive';
import type { Shell } from './shell';

export function addBackupCommand(program: Command, shell: Shell): void {
  program
    .command('backup')
    .description('write a backup to BACKUP_DIR, and print its path')
    .action(() =>
      shell.withContext(async (context) => void shell.out.write(`${await backUp(context)}\n`)),
    );
}
