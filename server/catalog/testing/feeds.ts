import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';
import { afterAll } from 'vitest';

export type Cells = Record<string, string>;

/** A row of a Google Merchant feed. */
export function item(id: string, cells: Cells = {}): Cells {
  return {
    id,
    title: `Gift ${id}`,
    price: '20.00 EUR',
    link: `https://shop.example/${id}`,
    image_link: `https://shop.example/${id}.jpg`,
    ...cells,
  };
}

export const items = (count: number): Cells[] =>
  Array.from({ length: count }, (_, index) => item(`n${index}`));

export function table(rows: Cells[], delimiter = ','): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return `${Papa.unparse(rows, { columns, delimiter, newline: '\n' })}\n`;
}

/** Gives a function that saves rows, text or bytes as a new file, which is gone after the tests. */
export function useFeedFiles(): (content: Cells[] | string | Buffer) => Promise<string> {
  const folder = mkdtempSync(path.join(tmpdir(), 'gift-discovery-feeds-'));
  afterAll(() => rm(folder, { recursive: true }));
  let count = 0;
  return async (content) => {
    const file = path.join(folder, `feed-${++count}`);
    await writeFile(file, Array.isArray(content) ? table(content) : content);
    return file;
  };
}
