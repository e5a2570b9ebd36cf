import { stat } from 'node:fs/promises';
import path from 'node:path';

import { SingleBar } from 'cli-progress';
import { InvalidArgumentError, Option, type Command } from 'commander';

import {
  countries,
  retailers,
  type Country,
  type Retailer,
} from '@gift-discovery/domain/vocabulary';

import { fields, simplifyName, type ColumnChoice } from '../catalog/feed/columns';
import type { ImportOrder, ImportSummary } from '../catalog/import/import-feed';
import { importReport } from '../catalog/reports';
import type { Db } from '../db/database';
import { OperatorError } from '../operator-error';
import type { Shell } from './shell';

interface ImportOptions {
  retailer: Retailer;
  countries: Country[];
  column?: ColumnChoice[];
  encoding?: string;
  rules?: string;
  dryRun?: boolean;
  confirm?: boolean;
}

function parseCountries(text: string): Country[] {
  const given = new Set(text.split(',').map((code) => code.trim().toUpperCase()));
  const known = countries.filter((country) => given.has(country));
  if (known.length === given.size) return known;
  throw new InvalidArgumentError(`Give one or more of ${countries.join()}.`);
}

function parseColumn(text: string, earlier: ColumnChoice[] = []): ColumnChoice[] {
  const [, wanted = '', name = ''] = /^([^=]*)=(.*)$/.exec(text) ?? [];
  const field = fields.find((known) => simplifyName(known) === simplifyName(wanted));
  if (field && simplifyName(name)) return [...earlier, [field, name]];
  throw new InvalidArgumentError(`Give FIELD=NAME, where FIELD is one of: ${fields.join(', ')}.`);
}

function parseEncoding(name: string): string {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError('Give a name such as utf-8, iso-8859-15 or macintosh.');
  }
}

async function sizeOf(file: string): Promise<number> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  return stats.size;
}

async function importWithProgress(
  db: Db,
  order: ImportOrder,
  shell: Shell,
): Promise<ImportSummary> {
  const { importFeed } = await import('../catalog/import/import-feed');
  const sizes = await Promise.all(order.files.map(sizeOf));
  const sizeOfFirst = (count: number): number =>
    sizes.slice(0, count).reduce((sum, size) => sum + size, 0);
  const total = sizeOfFirst(sizes.length);
  const bar = new SingleBar({
    stream: shell.err,
    format: '{bar} {percentage}% {step}',
    clearOnComplete: true,
  });
  bar.start(total, 0, { step: 'reading' });
  const onRead = (file: number, bytes: number): void => {
    const done = sizeOfFirst(file) + bytes;
    bar.update(done, { step: done < total ? 'reading' : 'comparing with the catalog' });
  };
  return importFeed(db, { ...order, onRead }).finally(() => bar.stop());
}

export function addImportCommand(catalog: Command, shell: Shell): void {
  catalog
    .command('import')
    .description("make a retailer's products those of its feed: all of it, or nothing")
    .argument('<files...>', 'Google Merchant, Awin or our own columns, as XML, CSV or TSV')
    .addOption(new Option('--retailer <id>').choices(retailers).makeOptionMandatory())
    .requiredOption('--countries <codes>', 'where this feed sells, such as FR,BE', parseCountries)
    .option('--column <field=name>', 'read a field from this column (repeatable)', parseColumn)
    .option(
      '--encoding <name>',
      'read the text so, in place of the encoding that is found',
      parseEncoding,
    )
    .option('--rules <file>', 'tag with these rules; "catalog rules" prints the standard ones')
    .option('--dry-run', 'say what would change, and change nothing')
    .option('--confirm', 'allow withdrawing over half of the products')
    .action((files: string[], options: ImportOptions) =>
      shell.withContext(async ({ db, now }) => {
        const order: ImportOrder = {
          files: files.map((file) => path.resolve(shell.cwd, file)),
          source: options.retailer,
          countries: options.countries,
          columns: options.column,
          encoding: options.encoding,
          rulesFile: options.rules && path.resolve(shell.cwd, options.rules),
          dryRun: options.dryRun,
          confirmed: options.confirm,
          signal: shell.signal,
          now: now(),
        };
        const summary = await importWithProgress(db, order, shell).catch((error: unknown) => {
          if (error instanceof OperatorError) error.message += '\nThe catalog is as it was.';
          throw error;
        });
        shell.out.write(`${importReport(summary, order).join('\n')}\n`);
      }),
    );
}
