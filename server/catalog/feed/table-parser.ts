import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';

import { CsvError, parse } from 'csv-parse';

import { cellsOf, type ColumnChoice, type FeedRow } from './columns';
import { UnreadableFeed, type FeedParser } from './parser';
import { findHeader } from './table-header';

const isFilled = (value: string): boolean => value.trim() !== '';
const lineBreaks = (value: string): number =>
  value.includes('\n') ? value.split('\n').length - 1 : 0;

/** Reads CSV and TSV. `head` is the first piece of the file's text. */
export function tableParser(head: string, choices: ColumnChoice[]): FeedParser {
  const header = findHeader(head, choices);
  const width = header.names.findLastIndex(isFilled) + 1;
  const rows: FeedRow[] = [];
  let toSkip = header.length;
  let nextLine = header.line + 1;
  let endsInLineBreak = true;

  function take(values: string[]): null {
    const line = nextLine;
    nextLine += values.reduce((lines, value) => lines + lineBreaks(value), 1);
    if (!values.some(isFilled)) return null;
    if (values.length < width && !endsInLineBreak && parser.writableEnded) {
      throw new UnreadableFeed(
        `is cut off: line ${line} stops after ${values.length} of ${width} cells. Fetch it again.`,
      );
    }
    const overflows = values.slice(header.names.length).some(isFilled);
    rows.push({ line, cells: cellsOf(values, header.layout), overflows });
    return null;
  }

  function explain(error: unknown): never {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFeed(
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? `is cut off, or a quote that opens on line ${nextLine} is never closed.`
        : `cannot be read at line ${nextLine}: ${error.message}`,
    );
  }

  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: header.delimiter !== '\t',
    on_record: take,
  });
  const outcome = finished(parser.resume()).catch((error: unknown) => error);
  const write = promisify((text: string, done: (error?: Error | null) => void) =>
    parser.write(text, done),
  );

  return {
    async write(text) {
      const body = text.slice(toSkip);
      toSkip = 0;
      if (body) endsInLineBreak = /[\r\n]/.test(body.slice(-1));
      await write(body).catch(explain);
      return rows.splice(0);
    },
    async end() {
      parser.end();
      const error = await outcome;
      return error ? explain(error) : rows;
    },
  };
}
