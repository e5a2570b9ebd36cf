import Papa from 'papaparse';

import { layoutOf, missingFields, simplifyName, type ColumnChoice, type Layout } from './columns';
import { UnreadableFeed } from './parser';

export interface TableHeader {
  line: number;
  /** How many characters come before the first row. */
  length: number;
  delimiter: string;
  names: string[];
  layout: Layout;
}

const LINES_SEARCHED = 30;
const FEWEST_KNOWN_NAMES = 2;
const listing = new Intl.ListFormat('en-GB');

function candidates(head: string, choices: ColumnChoice[]): TableHeader[] {
  let length = 0;
  return head.split(/(?<=\n|\r(?!\n))/, LINES_SEARCHED).map((text, index) => {
    const { data, meta } = Papa.parse<string[]>(text.replace(/[\r\n]+$/, ''));
    const names = data[0] ?? [];
    length += text.length;
    const layout = layoutOf(names, choices);
    return { line: index + 1, length, delimiter: meta.delimiter, names, layout };
  });
}

/** The header is the line that names most columns, whatever title or notes stand above it. */
export function findHeader(head: string, choices: ColumnChoice[]): TableHeader {
  const [header] = candidates(head, choices).sort((a, b) => b.layout.length - a.layout.length);
  if (!header || header.layout.length < FEWEST_KNOWN_NAMES) {
    throw new UnreadableFeed(
      'is not a product feed: it is not XML, and none of its first lines names columns such as id, title, price, link and picture. Save a workbook as CSV, unpack a zip archive, or name the columns with --column.',
    );
  }

  const names = header.names.map(simplifyName);
  const absent = choices.find(([, name]) => !names.includes(simplifyName(name)));
  if (absent) throw new UnreadableFeed(`has no column "${absent[1]}", which --column names.`);

  const repeated = header.layout.find(([, index]) => names.includes(names[index] ?? '', index + 1));
  if (repeated) {
    throw new UnreadableFeed(
      `has two columns named "${header.names[repeated[1]]}". Rename or remove one.`,
    );
  }

  const missing = missingFields(header.layout);
  if (missing.length > 0) {
    throw new UnreadableFeed(
      `has no column for ${listing.format(missing)}. If one goes by another name, give it as --column ${missing[0]}=NAME. Line ${header.line} names: ${JSON.stringify(header.names)}`,
    );
  }
  return header;
}
