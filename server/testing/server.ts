import { afterAll, afterEach, beforeAll } from 'vitest';

import { TestServer, type TestServerOptions } from './test-server';

/** One server for the whole test file. Tests keep apart by making their own users. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = new TestServer();
  beforeAll(async () => void (await server.start(options)));
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
