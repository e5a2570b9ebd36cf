import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export function announce(step: string): void {
  console.log(`▸ ${step}`);
}

/** Starts a command line that this project wrote: it goes through the shell, as npm's scripts do. */
export function launch(commandLine: string, options: SpawnOptions = {}): ChildProcess {
  const env = { EXPO_NO_TELEMETRY: '1', ...process.env, ...options.env };
  return spawn(commandLine, { shell: true, stdio: 'inherit', ...options, env });
}

export async function succeeds(commandLine: string, options?: SpawnOptions): Promise<boolean> {
  const [exitCode] = (await once(launch(commandLine, options), 'exit')) as [number | null];
  return exitCode === 0;
}

export async function run(commandLine: string, options?: SpawnOptions): Promise<void> {
  if (!(await succeeds(commandLine, options))) throw new Error(`Failed: ${commandLine}`);
}
