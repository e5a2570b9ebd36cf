import { OperatorError } from '../../operator-error';
import type { ColumnChoice, FeedRow } from './columns';
import { readText } from './decode';
import { UnreadableFeed, type FeedParser } from './parser';
import { tableParser } from './table-parser';
import { xmlParser } from './xml-parser';

export interface FeedFormat {
  columns?: ColumnChoice[];
  encoding?: string;
}

const LONGEST_ROW = 2_000_000;

function problemOf(error: unknown): string | undefined {
  if (error instanceof UnreadableFeed) return error.message;
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code?.startsWith('Z_')) return `is a cut-off or damaged gzip (${message}). Fetch it again.`;
  if (code === 'ERR_ENCODING_NOT_SUPPORTED') return `cannot be read. ${message}: save it as UTF-8.`;
  return syscall && `cannot be read (${message}).`;
}

async function* parseRows(
  texts: AsyncIterable<string>,
  columns: ColumnChoice[],
): AsyncGenerator<FeedRow[]> {
  let parser: FeedParser | undefined;
  let lastLine = 0;
  let sinceLastRow = 0;
  for await (const text of texts) {
    if (!parser && text.trim() === '') continue;
    parser ??= text.trimStart().startsWith('<') ? xmlParser(columns) : tableParser(text, columns);
    const rows = parser.write(text);
    lastLine = rows.at(-1)?.line ?? lastLine;
    sinceLastRow = rows.length > 0 ? 0 : sinceLastRow + text.length;
    if (sinceLastRow > LONGEST_ROW) {
      const where = lastLine > 0 ? `the row after line ${lastLine}` : 'its first row';
      throw new UnreadableFeed(
        `has a line that is too long: ${where} runs past 2 MB, or opens a quote that is never closed.`,
      );
    }
    yield rows;
  }
  if (!parser) throw new UnreadableFeed('is empty.');
  const lastRows = parser.end();
  if (lastLine === 0 && lastRows.length === 0) throw new UnreadableFeed('lists no product.');
  yield lastRows;
}

/** A feed's rows, a few hundred at a time, in constant memory. */
export async function* readFeed(
  file: string,
  format: FeedFormat = {},
  onRead?: (bytes: number) => void,
): AsyncGenerator<FeedRow[]> {
  try {
    yield* parseRows(readText(file, format.encoding, onRead), format.columns ?? []);
  } catch (error) {
    const problem = problemOf(error);
    throw problem ? new OperatorError(`${file} ${problem}`) : error;
  }
}
