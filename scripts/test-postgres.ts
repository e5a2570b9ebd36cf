import { startCluster } from './support/postgres-cluster';
import { succeeds } from './support/run';

const cluster = await startCluster();
const env = { TEST_DATABASE_URL: cluster.url };
const passed = await succeeds('npm run -s test:node -- server/', { env }).finally(cluster.remove);
process.exitCode = passed ? 0 : 1;
