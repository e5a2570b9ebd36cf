import { LRUCache } from 'lru-cache';
import { SaxesParser } from 'saxes';

import { cellsOf, layoutOf, type ColumnChoice, type FeedRow, type Layout } from './columns';
import { UnreadableFeed, type FeedParser } from './parser';

interface Item {
  line: number;
  names: string[];
  values: string[];
}

const ITEM_TAGS = new Set(['item', 'entry']);

/** Reads Google Merchant's RSS or Atom. Only an item's own children count, not its shipping's. */
export function xmlParser(choices: ColumnChoice[]): FeedParser {
  const parser = new SaxesParser();
  const layouts = new LRUCache<string, Layout>({
    max: 1000,
    memoMethod: (names) => layoutOf(names.split(' '), choices),
  });
  const rows: FeedRow[] = [];
  let item: Item | undefined;
  let depthInItem = 0;
  let isEnding = false;

  function addText(text: string): void {
    if (item && depthInItem > 0) item.values[item.values.length - 1] += text;
  }

  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    if (!item) {
      if (ITEM_TAGS.has(name)) item = { line: parser.line, names: [], values: [] };
    } else if (++depthInItem === 1) {
      item.names.push(name.slice(name.indexOf(':') + 1));
      item.values.push(attributes.href ?? '');
    } else {
      addText(' ');
    }
  });
  parser.on('closetag', () => {
    if (depthInItem > 0) {
      depthInItem--;
    } else if (item) {
      const layout = layouts.memo(item.names.join(' '));
      rows.push({ line: item.line, cells: cellsOf(item.values, layout) });
      item = undefined;
    }
  });
  parser.on('error', ({ message }) => {
    throw new UnreadableFeed(
      isEnding
        ? `is cut off at line ${parser.line}: its XML is never closed. Fetch it again.`
        : `is not well-formed XML, at line ${message}`,
    );
  });

  let hasBegun = false;
  return {
    async write(text) {
      parser.write(hasBegun ? text : text.trimStart());
      hasBegun = true;
      return rows.splice(0);
    },
    async end() {
      isEnding = true;
      parser.close();
      return rows;
    },
  };
}
