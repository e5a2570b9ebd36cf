import { build } from 'esbuild';

import manifest from '../package.json';
import { packaged } from '../server/paths';

await build({
  entryPoints: { cli: packaged('server/cli/main.ts') },
  outdir: packaged('dist'),
  chunkNames: 'chunk-[hash]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
