import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { OperatorError } from '../operator-error';
import type { Engine } from './engine';

interface Tool {
  child: ChildProcessWithoutNullStreams;
  /** Settles when the tool has ended: with what went wrong, if anything did. */
  failure: Promise<OperatorError | undefined>;
}

function startTool(name: string, args: string[], databaseUrl: string): Tool {
  // Arguments are visible to other users of the machine, so the password goes in the environment.
  const url = new URL(databaseUrl);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  const child = spawn(name, [...args, '--no-password', `--dbname=${url.href}`], {
    env: { ...process.env, ...password },
  });
  const failure = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], complaint]) =>
      exitCode === 0 ? undefined : new OperatorError(`${name} failed: ${complaint.trim()}`),
    () => new OperatorError(`Cannot run ${name}. Install the Postgres client tools.`),
  );
  return { child, failure };
}

export function postgresEngine(databaseUrl: string): Engine {
  return {
    async *dump() {
      const { child, failure } = startTool(
        'pg_dump',
        ['--no-owner', '--no-privileges'],
        databaseUrl,
      );
      yield* child.stdout;
      const error = await failure;
      if (error) throw error;
    },

    async load(before, file) {
      const { child, failure } = startTool(
        'psql',
        ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1'],
        databaseUrl,
      );
      child.stdout.resume();
      // The commit is sent last, so that a script cut short is rolled back.
      async function* inTransaction(script: AsyncIterable<Buffer>): AsyncIterable<Buffer | string> {
        yield `begin; ${before};\n`;
        yield* script;
        yield '\ncommit;\n';
      }
      await pipeline(createReadStream(file), createGunzip(), inTransaction, child.stdin).finally(
        async () => {
          const error = await failure;
          if (error) throw error;
        },
      );
    },
  };
}
