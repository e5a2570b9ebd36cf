import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { packaged } from '../../server/paths';
import { announce, run } from './run';

const output = packaged('dist/web');
const stampFile = packaged('dist/web.stamp');
const notBundled = /^(\.|node_modules$|testing$|ios$|android$)|\.test\./;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !notBundled.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(file) : [file];
    });
}

function sourceStamp(): string {
  const hash = createHash('sha256');
  const sources = [...filesIn(packaged('mobile')), ...filesIn(packaged('domain'))];
  for (const file of [packaged('package-lock.json'), ...sources])
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function compressOutput(): void {
  const names = readdirSync(output, { recursive: true, encoding: 'utf8' });
  for (const name of names.filter((each) => /\.(js|css|ttf|ico)$/.test(each))) {
    const file = path.join(output, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

export async function buildWebIfChanged(): Promise<void> {
  const stamp = sourceStamp();
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;
  announce('Building the web app');
  rmSync(stampFile, { force: true });
  await run('npm run -s build:web', { cwd: packaged('mobile'), env: { EXPO_OFFLINE: '1' } });
  compressOutput();
  writeFileSync(stampFile, stamp);
}
