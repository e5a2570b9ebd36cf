import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './ports';
import { installSystemPackage } from './system-package';

export interface Cluster {
  url: string;
  /** Stops Postgres with no checkpoint, as a crash would, and starts it again. */
  crashAndRestart: () => Promise<void>;
  remove: () => Promise<void>;
}

const DEBIAN_HOME = '/usr/lib/postgresql';

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  const folders = [
    ...versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  return folders.find((folder) => existsSync(path.join(folder, 'initdb')));
}

/** Postgres refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway Postgres server on loopback. */
export async function startCluster(): Promise<Cluster> {
  if (!findPrograms()) await installSystemPackage('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error('Install Postgres 15 or later, with initdb on PATH.');

  const folder = await mkdtemp(path.join(tmpdir(), 'gift-discovery-postgres-'));
  const account = unprivileged();
  if (account) await chown(folder, account.uid, account.gid);
  const call = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(path.join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...account,
    });
  };

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 -B 512MB`;
  const start = (): Promise<void> => call('pg_ctl', '-l', 'log', '-o', options, 'start');
  const halt = (): Promise<void> => call('pg_ctl', '-m', 'immediate', 'stop');
  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => halt().then(start),
    remove: () => halt().then(() => rm(folder, { recursive: true })),
  };
}
