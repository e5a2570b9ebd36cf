import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { packaged } from '../../server/paths';

type Program = [executable: string, ...args: string[]];

export interface ServerProcess {
  url: string;
  /** Gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Node itself, with no wrapper between, so that a signal reaches the server. */
const fromSource: Program = [process.execPath, '--import', 'tsx', packaged('server/cli/main.ts')];

/** The caller's own database and addresses are never inherited. */
function environment(settings: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
  return { PATH, HOME, TMPDIR, SystemRoot, PORT: '0', ...settings };
}

/** Gives what the command printed, or throws with its complaint. */
export async function runCommand(args: string[], settings: NodeJS.ProcessEnv): Promise<string> {
  const [node, ...start] = fromSource;
  const options = { cwd: packaged(), env: environment(settings), maxBuffer: Infinity };
  return (await promisify(execFile)(node, [...start, ...args], options)).stdout;
}

export async function startServer(
  settings: NodeJS.ProcessEnv,
  [executable, ...args]: Program = [...fromSource, 'serve'],
): Promise<ServerProcess> {
  const child = spawn(executable, args, {
    cwd: packaged(),
    env: environment(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  const stop: ServerProcess['stop'] = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) return { url, stop };
  }
  throw new Error('The server ended before it listened.');
}
