import Papa from 'papaparse';

import { cellsOf, type ColumnChoice, type FeedRow } from './columns';
import { UnreadableFeed, type FeedParser } from './parser';
import { findHeader, type TableHeader } from './table-header';

/** A last carriage return is left, since its line feed may open the next piece. */
const LINE_BREAK = /\r\n|\r(?!$)/g;

interface TableRecord {
  values: string[];
  /** The text that it was read from, with its line break. */
  source: string;
}

const isFilled = (value: string): boolean => value.trim() !== '';

/**
 * Many feeds quote nothing, so a title such as `"Love" mug` opens a quote that would swallow the
 * rows below. Such a line is a whole row as it stands, and its quotes are text.
 */
function withStrayQuote(
  source: string,
  isMalformed: boolean,
  { delimiter, names, layout }: TableHeader,
): TableRecord | undefined {
  if (!isMalformed && source.indexOf('\n') === source.length - 1) return undefined;
  const isRow = (line: string): boolean => {
    const values = line.split(delimiter);
    const hasLink = layout.some(
      ([field, index]) => field === 'link' && values[index]?.startsWith('https://'),
    );
    return hasLink && values.length === names.length;
  };
  const [first = '', second = ''] = source.split('\n', 2);
  return isRow(first) && (isMalformed || isRow(second))
    ? { values: first.split(delimiter), source: `${first}\n` }
    : undefined;
}

/** The records with which some lines start. One whose quote is still open is left for later. */
function leadingRecords(lines: string, header: TableHeader): TableRecord[] {
  const records: TableRecord[] = [];
  let start = 0;
  Papa.parse<string[]>(lines, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const source = lines.slice(start, meta.cursor);
      start = meta.cursor;
      if (!source) return;
      const stray = withStrayQuote(source, errors[0]?.code === 'InvalidQuotes', header);
      if (stray) {
        records.push(stray);
        parser.abort();
      } else if (errors.at(-1)?.code !== 'MissingQuotes') {
        records.push({ values: data, source });
      }
    },
  });
  return records;
}

/** Reads CSV and TSV. `head` is the first piece of the file's text. */
export function tableParser(head: string, choices: ColumnChoice[]): FeedParser {
  const header = findHeader(head, choices);
  const namedCells = header.names.findLastIndex(isFilled) + 1;
  /** Some programs end each row, but not the header, with a separator. */
  let usualCells: number | undefined;
  let toSkip = header.length;
  let nextLine = header.line + 1;
  let unread = '';
  let latest: string[] = [];

  function rowsOf({ values, source }: TableRecord): FeedRow[] {
    const line = nextLine;
    nextLine += source.split('\n').length - 1;
    unread = unread.slice(source.length);
    latest = values;
    if (!values.some(isFilled)) return [];
    usualCells ??= Math.max(values.length, header.names.length);
    const overflows =
      values.length > usualCells || values.slice(header.names.length).some(isFilled);
    return [{ line, cells: cellsOf(values, header.layout), overflows }];
  }

  function write(text: string): FeedRow[] {
    unread = (unread + text.slice(toSkip)).replace(LINE_BREAK, '\n');
    toSkip = 0;
    const rows: FeedRow[] = [];
    for (;;) {
      const records = leadingRecords(unread.slice(0, unread.lastIndexOf('\n') + 1), header);
      if (records.length === 0) return rows;
      for (const record of records) rows.push(...rowsOf(record));
    }
  }

  function end(): FeedRow[] {
    const stopsInLine = /[^\r]$/.test(unread);
    const rows = write('\n');
    const last = rows.at(-1);
    if (unread) {
      throw new UnreadableFeed(
        `is cut off, or a quote that opens on line ${nextLine} is never closed.`,
      );
    }
    if (last && stopsInLine && latest.length < namedCells) {
      throw new UnreadableFeed(
        `is cut off: line ${last.line} stops after ${latest.length} of ${namedCells} cells. Fetch it again.`,
      );
    }
    return rows;
  }

  return { write, end };
}
