import { serveUntilStopped } from './support/serve';
import { buildWebIfChanged } from './support/web-build';

await buildWebIfChanged();
await serveUntilStopped(process.env);
