import { LRUCache } from 'lru-cache';
import { SaxesParser } from 'saxes';

import { cellsOf, layoutOf, type ColumnChoice, type FeedRow, type Layout } from './columns';
import { UnreadableFeed, type FeedParser } from './parser';

interface Item {
  line: number;
  names: string[];
  values: string[];
}

const GOOGLE_NAMESPACE = /^https?:\/\/base\.google\.com\/ns\/1\.0/;
const SHELF_TAG = 'product_type';
const ITEM_TAGS = new Set(['item', 'entry']);

/** Google's prefix is the feed's to choose, but `media:title` and `c:price` are other things. */
function nameOf(tag: string, googlePrefix: string): string {
  return tag.startsWith(googlePrefix) ? tag.slice(googlePrefix.length) : tag;
}

/** A product may be on several shelves, and any of them may be the one that says "wine". */
function withAllShelves({ names, values }: Item): string[] {
  const first = names.indexOf(SHELF_TAG);
  if (first === names.lastIndexOf(SHELF_TAG)) return values;
  return values.with(first, values.filter((_, index) => names[index] === SHELF_TAG).join(', '));
}

/** Reads Google Merchant's RSS or Atom. Only an item's own children count, not its shipping's. */
export function xmlParser(choices: ColumnChoice[]): FeedParser {
  const parser = new SaxesParser();
  const layouts = new LRUCache<string, Layout>({
    max: 1000,
    memoMethod: (names) => layoutOf(names.split(' '), choices),
  });
  const rows: FeedRow[] = [];
  let item: Item | undefined;
  let googlePrefix = 'g:';
  let depthInItem = 0;
  let isEnding = false;

  function addText(text: string): void {
    if (item && depthInItem > 0) item.values[item.values.length - 1] += text;
  }

  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('attribute', ({ name, value }) => {
    if (name.startsWith('xmlns:') && GOOGLE_NAMESPACE.test(value)) {
      googlePrefix = `${name.slice('xmlns:'.length)}:`;
    }
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (!item) {
      if (ITEM_TAGS.has(name)) item = { line: parser.line, names: [], values: [] };
    } else if (++depthInItem === 1) {
      const isOtherLink = attributes.rel !== undefined && attributes.rel !== 'alternate';
      item.names.push(isOtherLink ? `${attributes.rel}_${name}` : nameOf(name, googlePrefix));
      item.values.push(attributes.href ?? attributes.currency ?? '');
    } else {
      addText(' ');
    }
  });
  parser.on('closetag', () => {
    if (depthInItem > 0) {
      depthInItem--;
    } else if (item) {
      const layout = layouts.memo(item.names.join(' '));
      rows.push({ line: item.line, cells: cellsOf(withAllShelves(item), layout) });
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
    write(text) {
      parser.write(hasBegun ? text : text.trimStart());
      hasBegun = true;
      return rows.splice(0);
    },
    end() {
      isEnding = true;
      parser.close();
      return rows;
    },
  };
}
