import { freePort } from '../support/ports';
import { startCluster } from '../support/postgres-cluster';
import { announce } from '../support/run';
import type { Defer } from '../support/scratch';
import { runCommand, startServer } from '../support/server-process';
import { waitUntil } from '../support/wait-until';
import { Crowd, type Audit } from './crowd';
import { startNginx } from './nginx';

type Scenario = (folder: string, defer: Defer) => Promise<Audit>;

function writesFlow(crowd: Crowd, writes: number): Promise<void> {
  const goal = crowd.acknowledged + writes;
  return waitUntil(`${writes} more writes are acknowledged`, () => crowd.acknowledged >= goal);
}

export const behindProxy: Scenario = async (folder, defer) => {
  const cluster = await startCluster();
  defer(cluster.remove);
  const settings = {
    DATABASE_URL: cluster.url,
    DATA_DIR: folder,
    RATE_LIMIT_SCALE: '1000',
    TRUSTED_PROXIES: '127.0.0.1',
  };

  announce('Starting two servers at once on an empty database');
  const [doomed, survivor] = await Promise.all([startServer(settings), startServer(settings)]);
  defer(doomed.stop);
  defer(survivor.stop);
  await runCommand(['catalog', 'demo'], settings);
  const proxy = await startNginx(folder, [doomed.url, survivor.url]);
  defer(proxy.stop);
  await waitUntil('nginx answers', () =>
    fetch(`${proxy.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
  );

  const crowd = await new Crowd().gather(proxy.url, 200);
  await crowd.playDuring(async () => {
    await writesFlow(crowd, 1000);
    announce('Killing one server');
    await doomed.stop('SIGKILL');
    await writesFlow(crowd, 1000);
    announce('Crashing Postgres');
    await cluster.crashAndRestart();
    await writesFlow(crowd, 1000);
  });
  return crowd.audit();
};

export const embedded: Scenario = async (folder, defer) => {
  const settings = { DATA_DIR: folder, RATE_LIMIT_SCALE: '1000', PORT: String(await freePort()) };
  let server = await startServer(settings);
  defer(() => server.stop());

  const crowd = await new Crowd().gather(server.url, 40);
  await crowd.playDuring(async () => {
    await writesFlow(crowd, 200);
    for (let round = 0; round < 3; round += 1) {
      announce('Killing the embedded server');
      await server.stop('SIGKILL');
      server = await startServer(settings);
      await writesFlow(crowd, 200);
    }
  });
  return crowd.audit();
};
