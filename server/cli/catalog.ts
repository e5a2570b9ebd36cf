import type { Command } from 'commander';

import type { Context } from '../context';
import type { Shell } from './shell';

export function addCatalogCommands(program: Command, _shell: Shell): void {
  program.command('catalog').description('load and inspect the catalog');
}

export async function loadDemoIfEmpty(_context: Context): Promise<void> {
  return undefined;
}
