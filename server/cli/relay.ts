import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';

import type { Context } from '../context';
import { OperatorError } from '../operator-error';
import { operatorProgram, runProgram } from './program';
import type { Shell } from './shell';

// Only one process may open the embedded database, so the server that holds it carries out
// operators' commands. It listens on loopback, for callers who can read a secret in DATA_DIR.

interface Door {
  port: number;
  secret: string;
}
interface Order {
  args: string[];
  cwd: string;
  isTTY: boolean | undefined;
}
type Frame = { stream: 'out' | 'err'; text: string } | { exitCode: number };

const LOOPBACK = '127.0.0.1';
const doorFile = (dataDir: string): string => path.join(dataDir, 'operator.json');
const frameLine = (frame: Frame): string => `${JSON.stringify(frame)}\n`;

async function carryOut(context: Context, order: Order, response: ServerResponse): Promise<void> {
  const callerGone = new AbortController();
  response.on('close', () => callerGone.abort());
  const framed = (stream: 'out' | 'err'): Writable =>
    new Writable({
      write: (chunk: Buffer, _encoding, done) => {
        response.write(frameLine({ stream, text: String(chunk) }));
        done();
      },
    });
  const shell: Shell = {
    cwd: order.cwd,
    out: framed('out'),
    err: Object.assign(framed('err'), { isTTY: order.isTTY }),
    signal: callerGone.signal,
    withContext: (work) => work(context),
  };
  const exitCode = await runProgram(operatorProgram(shell), order.args, shell);
  response.end(frameLine({ exitCode }));
}

/** Gives the function that stops listening. */
export async function acceptCommands(context: Context): Promise<() => Promise<void>> {
  const secret = randomBytes(32).toString('hex');
  const server = createServer((incoming, response) => {
    if (incoming.headers.authorization !== secret) return void response.writeHead(403).end();
    json(incoming)
      .then((order) => carryOut(context, order as Order, response))
      .catch(() => response.destroy());
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const door: Door = { port: (server.address() as AddressInfo).port, secret };
  const file = doorFile(context.settings.dataDir);
  await writeFile(file, JSON.stringify(door), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await once(server.close(), 'close');
  };
}

async function placeOrder(dataDir: string, order: Order): Promise<IncomingMessage> {
  const { port, secret } = JSON.parse(await readFile(doorFile(dataDir), 'utf8')) as Door;
  const headers = { authorization: secret };
  const call = request({ host: LOOPBACK, port, method: 'POST', headers, agent: false });
  const [response] = (await once(call.end(JSON.stringify(order)), 'response')) as [IncomingMessage];
  return response;
}

/** Gives the command's exit code, or undefined when no server takes commands for this folder. */
export async function relayCommand(
  dataDir: string,
  args: string[],
  shell: Shell,
): Promise<number | undefined> {
  try {
    const response = await placeOrder(dataDir, { args, cwd: shell.cwd, isTTY: shell.err.isTTY });
    for await (const line of createInterface(response)) {
      const frame = JSON.parse(line) as Frame;
      if ('exitCode' in frame) return frame.exitCode;
      shell[frame.stream].write(frame.text);
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return undefined;
    if (code !== 'ECONNRESET') throw error;
  }
  throw new OperatorError('The server stopped before it finished the command.');
}
