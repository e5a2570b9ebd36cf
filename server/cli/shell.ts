import type { Writable } from 'node:stream';

import type { Context } from '../context';

/**
 * Where an operator's command runs: in their own process, or in the server that holds the embedded
 * database. Commands use this in place of `process`, so that they work the same in both.
 */
export interface Shell {
  cwd: string;
  out: Writable;
  err: Writable & { isTTY?: boolean };
  /** Aborted when the operator's process has gone. */
  signal: AbortSignal;
  withContext: (work: (context: Context) => Promise<void>) => Promise<void>;
}
