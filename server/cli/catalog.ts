import { once } from 'node:events';
import { readFile } from 'node:fs/promises';

import { InvalidArgumentError, type Command } from 'commander';

import { measureCoverage } from '../catalog/coverage';
import { exportProducts } from '../catalog/export';
import { coverageReport, importReport } from '../catalog/reports';
import type { Context } from '../context';
import { products } from '../db/schema/catalog';
import { addImportCommand } from './catalog-import';
import type { Shell } from './shell';

const FULL_SHELF = 20;

function parseCount(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number.');
}

export function addCatalogCommands(program: Command, shell: Shell): void {
  const print = async (lines: string[]): Promise<void> => {
    const hasRoom = shell.out.write(lines.map((line) => `${line}\n`).join(''));
    if (!hasRoom) await once(shell.out, 'drain', { signal: shell.signal });
  };
  const catalog = program.command('catalog').description('load and inspect the catalog');

  addImportCommand(catalog, shell);
  catalog
    .command('demo')
    .description('load the demo catalog')
    .action(() =>
      shell.withContext(async ({ db }) => {
        const { loadDemo } = await import('../catalog/demo/load');
        await print(importReport(await loadDemo(db)));
      }),
    );
  catalog
    .command('export')
    .description('print each active product as one line of JSON, sorted by id')
    .action(() =>
      shell.withContext((context) =>
        exportProducts(context, (page) => print(page.map((product) => JSON.stringify(product)))),
      ),
    );
  catalog
    .command('coverage')
    .description('count the gifts for each country, occasion and relationship')
    .option('--minimum <gifts>', 'fewer than this is a thin spot', parseCount, FULL_SHELF)
    .action(({ minimum }: { minimum: number }) =>
      shell.withContext(async ({ db }) =>
        print(coverageReport(await measureCoverage(db), minimum)),
      ),
    );
  catalog
    .command('rules')
    .description('print the standard tagging rules, to copy and edit')
    .action(async () => {
      const { standardRulesFile } = await import('../catalog/tagging/rules');
      shell.out.write(await readFile(standardRulesFile));
    });
}

export async function loadDemoIfEmpty({ db }: Context): Promise<void> {
  const [product] = await db.select({ id: products.id }).from(products).limit(1);
  if (!product) await (await import('../catalog/demo/load')).loadDemo(db);
}
