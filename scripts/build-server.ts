import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import manifest from '../package.json';
import { packaged } from '../server/paths';

const output = packaged('dist');
mkdirSync(output, { recursive: true });
for (const name of readdirSync(output).filter((each) => each.startsWith('chunk-'))) {
  rmSync(path.join(output, name));
}

await build({
  entryPoints: {
    cli: packaged('server/cli/main.ts'),
    'ranker-thread': packaged('server/deck/thread/main.ts'),
  },
  outdir: output,
  chunkNames: 'chunk-[hash]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
