// npm runs `prepare` after every install in a checkout, which needs no build, and before it packs
// the release, whether for `npm pack` or for another project's install from git.
import { execSync } from 'node:child_process';

const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const isPacking =
  command === 'pack' || command === 'publish' || !startedIn.startsWith(process.cwd());

if (isPacking) {
  // `npm pack` prints the file's name on standard output, for scripts to read.
  const stdio = ['ignore', process.stderr, process.stderr];
  execSync('node scripts/install.js && npm run -s build:server && npm run -s build:web', { stdio });
}
