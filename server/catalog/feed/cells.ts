import { LRUCache } from 'lru-cache';

import { simplifyName } from './columns';
import { Skip } from './skip';

const LONGEST_ID = 200;
const LONGEST_LINK = 2000;
const SPREADSHEET_ROUNDING = /^\d[.,]\d+E\+\d+$/i;

const YES =
  /^(\d+|y|yes|true|oui|vrai|ja|waar|(in|en|low)stock|available(fororder)?|disponible|(pre|sur)commande|leverbaar|(op|in)voorraad|(pre|back)order|presale|limitedavailability)$/;
const NO =
  /^(0+|n|no|false|non|faux|nee|onwaar|(outof|notin|no)stock|soldout|(un|not)available|discontinued|(in|non)disponible|horsstock|nietleverbaar|epuise|(en)?rupture(destock)?|uitverkocht|niet(op|in)voorraad)$/;

/** A feed has few statuses, and repeats them in every row. */
const statusWords = new LRUCache<string, string>({
  max: 50,
  memoMethod: (cell) => simplifyName(cell.replace(/^https?:\/\/schema\.org\//, '')),
});

/** A yes-or-no cell, which stock counts and stock statuses also are. Undefined when blank. */
export function readFlag(cell: string | undefined, what: string): boolean | undefined {
  if (cell === undefined) return undefined;
  const word = statusWords.memo(cell);
  if (NO.test(word) || /^-\d/.test(cell)) return false;
  if (YES.test(word)) return true;
  throw new Skip(`${what} is unclear: write yes or no`, cell);
}

export function readId(cell: string | undefined): string {
  if (!cell) throw new Skip('no id');
  if (SPREADSHEET_ROUNDING.test(cell)) {
    throw new Skip('a spreadsheet rounded the id: format its column as text', cell);
  }
  if (cell.length > LONGEST_ID || /[\p{Cc}\p{Cs}]/u.test(cell)) {
    throw new Skip('the id is too long or not printable', cell);
  }
  return cell;
}

export function readLink(cell: string | undefined, what: string, allowsOwn: boolean): string {
  if (!cell) throw new Skip(`no ${what}`);
  if (allowsOwn && cell.startsWith('/')) return cell;
  const url = /^https:\/\//i.test(cell) ? URL.parse(cell.replaceAll('&amp;', '&')) : null;
  if (!url || url.username || url.href.length > LONGEST_LINK) {
    throw new Skip(`the ${what} is not an https address`, cell);
  }
  return url.href;
}

/** Reads comma-separated names from a vocabulary, into its order. Undefined when there are none. */
export function listReader<Name extends string>(
  vocabulary: readonly Name[],
  what: string,
): (cell: string | undefined) => Name[] | undefined {
  const byName = new Map(vocabulary.map((name) => [simplifyName(name), name]));
  return (cell) => {
    const given = cell?.split(/[,;|]/).filter(simplifyName) ?? [];
    if (given.length === 0) return undefined;
    const names = given.map((text) => {
      const name = byName.get(simplifyName(text));
      if (!name) throw new Skip(`unknown ${what}`, text.trim());
      return name;
    });
    return vocabulary.filter((name) => names.includes(name));
  };
}
