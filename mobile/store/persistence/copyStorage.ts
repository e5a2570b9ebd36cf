import type { KeyValueStorage } from '@/services/services';

import type { Copy } from '../copies/copiesSlice';
import { listNames, parseListKey } from '../copies/lists';

const PREFIX = 'copy:';

/** Android reads back no entry over 2 MB. At three bytes a character, a part stays under 1.5 MB. */
const PART_CHARACTERS = 480_000;
/** Android holds 6 MB in all, and the queue must always find room. */
const ALL_CHARACTERS = 3_300_000;
const LONG_LIST_CHARACTERS = 1_000_000;

type Copies = Record<string, Copy>;

/** A list too long for its room loses its descriptions first, then its oldest items. */
function serialize(copy: Copy, room: number): string | null {
  const whole = JSON.stringify(copy);
  if (whole.length <= Math.min(room, LONG_LIST_CHARACTERS)) return whole;
  let { data } = copy;
  for (;;) {
    const text = JSON.stringify({ data }, (name, value) => (name === 'description' ? '' : value));
    if (text.length <= room) return text;
    if (!Array.isArray(data) || data.length <= 1) return null;
    const fitting = Math.floor((data.length * room) / text.length);
    data = data.slice(0, fitting) as Copy['data'];
  }
}

function split(text: string): string[] {
  if (text.length <= PART_CHARACTERS) return [text];
  const insideEmoji = (text.codePointAt(PART_CHARACTERS - 1) ?? 0) > 0xffff;
  const end = PART_CHARACTERS - Number(insideEmoji);
  return [text.slice(0, end), ...split(text.slice(end))];
}

const claim = (key: string): number => listNames.indexOf(parseListKey(key).name);

export interface CopyStorage {
  read(owner: string): Promise<Copies>;
  /** Writes the copies that changed, and removes every other entry, of whichever owner. */
  write(owner: string | null, copies: Copies): Promise<void>;
}

export function createCopyStorage(storage: KeyValueStorage): CopyStorage {
  let written = new Map<Copy, { names: string[]; length: number }>();
  const partName = (owner: string | null, key: string, part: number): string =>
    `${PREFIX}${owner}:${key}:${part}`;

  async function readCopy(names: string[]): Promise<Copy> {
    const text = (await Promise.all(names.map((name) => storage.getItem(name)))).join('');
    const copy = JSON.parse(text) as Copy;
    written.set(copy, { names, length: text.length });
    return copy;
  }

  return {
    async read(owner) {
      const stored = (await storage.getAllKeys()).filter((name) =>
        name.startsWith(`${PREFIX}${owner}:`),
      );
      const keys = stored.map((name) => name.split(':')[2] ?? '');
      const copies = await Promise.allSettled(
        [...new Set(keys)].map(async (key) => {
          const parts = keys.filter((other) => other === key);
          return [key, await readCopy(parts.map((_, part) => partName(owner, key, part)))] as const;
        }),
      );
      return Object.fromEntries(
        copies.flatMap((copy) => (copy.status === 'fulfilled' ? [copy.value] : [])),
      );
    },

    async write(owner, copies) {
      const kept: typeof written = new Map();
      const entries: [string, string][] = [];
      let room = ALL_CHARACTERS;

      for (const [key, copy] of Object.entries(copies).sort(([a], [b]) => claim(a) - claim(b))) {
        let place = written.get(copy);
        if (!place || place.length > room) {
          const text = serialize(copy, room);
          if (text === null) continue;
          const parts = split(text).map((part, index): [string, string] => [
            partName(owner, key, index),
            part,
          ]);
          entries.push(...parts);
          place = { names: parts.map(([name]) => name), length: text.length };
        }
        kept.set(copy, place);
        room -= place.length;
      }

      const inUse = new Set([...kept.values()].flatMap(({ names }) => names));
      const unused = (await storage.getAllKeys()).filter(
        (name) => name.startsWith(PREFIX) && !inUse.has(name),
      );
      if (unused.length > 0) await storage.multiRemove(unused);
      if (entries.length > 0) await storage.multiSet(entries);
      written = kept;
    },
  };
}
