import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the release bundle, dist/cli.js, both sit one folder below the package's root.
const packageRoot = fileURLToPath(new URL('..', import.meta.url));

/** A file that ships with the package, by its path from the package's root. */
export function packaged(...segments: string[]): string {
  return path.join(packageRoot, ...segments);
}
