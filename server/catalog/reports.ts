import { occasions } from '@gift-discovery/domain/occasions';
import { countries, relationships } from '@gift-discovery/domain/vocabulary';

import type { Shelf } from './coverage';
import type { ImportOrder, ImportSummary } from './import/import-feed';

const NAME_WIDTH = 18;
const COUNT_WIDTH = 11;

export function importReport(
  summary: ImportSummary,
  { dryRun }: Pick<ImportOrder, 'dryRun'> = {},
): string[] {
  const { rows, added, changed, unchanged, withdrawn, demoWithdrawn, skipped } = summary;
  return [
    ...skipped.describe(),
    `Rows: ${rows} read, ${skipped.count} skipped.`,
    `Products: ${added} added, ${changed} changed, ${unchanged} unchanged, ${withdrawn} withdrawn.`,
    ...(demoWithdrawn > 0 ? [`Demo catalog: ${demoWithdrawn} withdrawn.`] : []),
    ...(dryRun ? ['This was a dry run: the catalog is as it was.'] : []),
  ];
}

const tableRow = (name: string, cells: string[]): string =>
  (name.padEnd(NAME_WIDTH) + cells.map((cell) => cell.padStart(COUNT_WIDTH)).join('')).trimEnd();

/** A table for each country, in which a thin spot has a mark and an unsuited pair a dash. */
export function coverageReport(shelves: Shelf[], minimum: number): string[] {
  const cell = (shelf: Shelf | undefined): string =>
    shelf ? `${shelf.gifts}${shelf.gifts < minimum ? '!' : ' '}` : '- ';
  const tables = countries.flatMap((country) => [
    tableRow(
      country,
      relationships.map((relationship) => `${relationship} `),
    ),
    ...occasions.map((occasion) => {
      const row = shelves.filter((it) => it.country === country && it.occasion === occasion);
      const cells = relationships.map((name) => cell(row.find((it) => it.relationship === name)));
      return tableRow(occasion, cells);
    }),
    '',
  ]);
  const thin = shelves.filter((shelf) => shelf.gifts < minimum).length;
  return [
    ...tables,
    thin > 0
      ? `Thin spots, marked "!", with fewer than ${minimum} gifts: ${thin} of ${shelves.length}.`
      : `No thin spot: each has at least ${minimum} gifts.`,
  ];
}
