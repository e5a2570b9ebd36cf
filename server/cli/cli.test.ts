import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, it } from 'vitest';

import { RemoteUser } from '../../scripts/support/remote-user';
import { withScratch } from '../../scripts/support/scratch';
import { runCommand, startServer } from '../../scripts/support/server-process';

it('lets one process hold the embedded database, and has it carry out commands', () =>
  withScratch(async (DATA_DIR, defer) => {
    const server = await startServer({ DATA_DIR });
    defer(server.stop);
    const { email } = await (
      await RemoteUser.signUp(server.url)
    ).call<{ email: string }>('GET', '/me');
    const command = (...args: string[]) => runCommand(args, { DATA_DIR });

    await expect(command('serve')).rejects.toThrow('Another process is using the database');
    await expect(command('user', 'export', 'nobody@example.org')).rejects.toThrow(
      'There is no account',
    );
    expect(await command('user', 'correct', email, '--name', 'Zoé')).toBe('Corrected.\n');
    expect(existsSync((await command('backup')).trim())).toBe(true);

    expect(await server.stop()).toBe(0);
    expect(JSON.parse(await command('user', 'export', email)).user.name).toBe('Zoé');
  }));

it('does not start on a backup folder that it cannot write, and says so in one line', () =>
  withScratch(async (DATA_DIR) => {
    const BACKUP_DIR = path.join(fileURLToPath(import.meta.url), 'backups');
    await expect(runCommand(['serve'], { DATA_DIR, BACKUP_DIR })).rejects.toMatchObject({
      stderr: expect.stringMatching(/^The system refused: .*backups.*\n$/),
    });
  }));
