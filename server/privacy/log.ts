import path from 'node:path';

import { pino, type DestinationStream, type Logger, type LoggerOptions } from 'pino';
import roll from 'pino-roll';

import type { Settings } from '../settings';

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Messages are left out: a failed query's message quotes its parameters, which are users' data. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const afterMessage = error.stack?.slice(
    error.stack.indexOf(error.message) + error.message.length,
  );
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: afterMessage?.match(/(?<=^\s+at ).+/gm) ?? undefined,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Libraries log addresses and error messages as text, so only a fixed phrase of words is kept. */
function fixedPhrase(text: unknown, details: object): string {
  const echoesError =
    'err' in details && details.err instanceof Error && details.err.message === text;
  return typeof text === 'string' && /^[a-z ,'-]+$/i.test(text) && !echoesError ? text : '';
}

export function createLog(destination: DestinationStream): Logger {
  const omit = (): undefined => undefined;
  const options: LoggerOptions = {
    base: { pid: process.pid },
    serializers: { err: describeError, req: omit, res: omit },
    hooks: {
      logMethod([first, second], write) {
        const fields = typeof first === 'object' && first !== null ? first : {};
        const details = first instanceof Error ? { err: first } : fields;
        write.call(this, details, fixedPhrase(second ?? first, details));
      },
    },
  };
  return pino(options, destination);
}

export function logFolder({ dataDir }: Settings): string {
  return path.join(dataDir, 'logs');
}

/** One file a day, so that logs can be purged by age. */
export async function openLog(settings: Settings): Promise<Logger> {
  const file = path.join(logFolder(settings), 'server');
  return createLog(
    await roll({ file, frequency: 'daily', dateFormat: 'yyyy-MM-dd', mkdir: true, sync: true }),
  );
}
