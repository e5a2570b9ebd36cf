import { ensureBrowser } from './support/browser';
import { announce, succeeds } from './support/run';
import { buildWebIfChanged } from './support/web-build';

const suites = {
  'Domain, server and queue': 'npm run -s test:node',
  'Screens, as iOS and as Android': 'npm run -s test:mobile',
  'The web app in a browser': 'npm run -s test:e2e',
};

const env = { CHROMIUM_PATH: await ensureBrowser() };
await buildWebIfChanged();

const failed: string[] = [];
for (const [name, commandLine] of Object.entries(suites)) {
  announce(name);
  if (!(await succeeds(commandLine, { env }))) failed.push(name);
}
announce(failed.length > 0 ? `Failed: ${failed.join('; ')}` : 'Every suite passed');
process.exitCode = failed.length > 0 ? 1 : 0;
