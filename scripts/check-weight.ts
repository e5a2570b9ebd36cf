import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { packaged } from '../server/paths';
import { announce, run } from './support/run';
import { withScratch } from './support/scratch';
import { buildWebIfChanged } from './support/web-build';

const KB = 1000;
const web = packaged('dist/web');

interface Weight {
  what: string;
  bytes: number;
  limit?: number;
}

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string; assets: { path: string }[] }>;
}

const sum = (sizes: number[]): number => sizes.reduce((total, size) => total + size, 0);

function gzipped(files: string[]): number {
  return sum(
    files.map((file) => gzipSync(readFileSync(path.join(web, file)), { level: 9 }).length),
  );
}

function weighWeb(): Weight[] {
  const page = readFileSync(path.join(web, 'index.html'), 'utf8');
  const files = readdirSync(web, { recursive: true, encoding: 'utf8' });
  const scripts = files.filter((file) => file.endsWith('.js'));
  const first = scripts.filter((file) => page.includes(path.basename(file)));
  if (first.length === 0) throw new Error('The web page names none of the built scripts.');

  return [
    { what: 'Web script before the first screen, gzipped', bytes: gzipped(first), limit: 750 * KB },
    { what: 'All web script, gzipped', bytes: gzipped(scripts) },
    { what: 'Web fonts, gzipped', bytes: gzipped(files.filter((file) => file.endsWith('.ttf'))) },
  ];
}

async function weighPhones(folder: string): Promise<Weight[]> {
  announce('Bundling for Android and iOS');
  await run(`npx expo export --platform android --platform ios --output-dir "${folder}"`, {
    cwd: packaged('mobile'),
    env: { EXPO_OFFLINE: '1' },
  });
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;

  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const bytes = sum([...files].map((file) => statSync(path.join(folder, file)).size));
    return { what: `Bundle and assets, ${platform}`, bytes, limit: 7000 * KB };
  });
}

await buildWebIfChanged();
const weights = [...weighWeb(), ...(await withScratch(weighPhones))];

console.table(
  Object.fromEntries(
    weights.map(({ what, bytes, limit }) => [
      what,
      { KB: Math.round(bytes / KB), ...(limit && { limit: limit / KB }) },
    ]),
  ),
);
for (const { what, bytes, limit = Infinity } of weights) {
  if (bytes <= limit) continue;
  console.error(`Too heavy: ${what}`);
  process.exitCode = 1;
}
