import { foldText } from '@gift-discovery/domain/text';

/** A phrase found in a text, from word `start` up to but without word `end`. */
export interface Hit<Label> {
  label: Label;
  start: number;
  end: number;
}

interface Phrase<Label> {
  label: Label;
  words: ((word: string) => boolean)[];
}

const WORD = /\d+\.\d+|[a-z0-9]+|[%+]/g;
const PATTERN_WORD = /\d+\.\d+|\*?[a-z0-9]+\*?|[%+]/g;
/** Phrases are filed under this many letters from the fixed end of their first word. */
const KEY_LENGTH = 3;

const patternWords = (phrase: string): string[] => foldText(phrase).match(PATTERN_WORD) ?? [];

/** A word may have one star, at either end, beside at least three letters. */
export function isPhrase(phrase: string): boolean {
  const words = patternWords(phrase);
  return words.length > 0 && words.every((word) => /^([^*]+|\*[^*]{3,}|[^*]{3,}\*)$/.test(word));
}

function wordTest(pattern: string): (word: string) => boolean {
  const letters = pattern.replace('*', '');
  if (pattern.startsWith('*')) return (word) => word.endsWith(letters);
  if (pattern.endsWith('*')) return (word) => word.startsWith(letters);
  const plural = `${letters}s`;
  return (word) => word === letters || word === plural;
}

/** Tells, in half the time of a search, whether a text may hold one of the phrases. Most do not. */
export function phraseSieve(phrases: string[]): (text: string) => boolean {
  const sourceOf = (phrase: string): string =>
    patternWords(phrase)
      .map((word) => word.replace('+', '\\+').replace('*', '\\w*'))
      .join('s?\\W*')
      .replace(/^(?=%|\\\+)/, '\\W*');
  const anyPhrase = new RegExp(`\\b(?:${phrases.map(sourceOf).sort().join('|')})`);
  return (text) => anyPhrase.test(foldText(text));
}

/** Finds any of many phrases in one pass over a text's words, whatever their case and accents. */
export function phraseFinder<Label>(
  entries: [phrase: string, label: Label][],
): (text: string) => Hit<Label>[] {
  const byStart = new Map<string, Phrase<Label>[]>();
  const byEnd = new Map<string, Phrase<Label>[]>();
  for (const [phrase, label] of entries) {
    const words = patternWords(phrase);
    const [first = ''] = words;
    const [index, key] = first.startsWith('*')
      ? [byEnd, first.slice(-KEY_LENGTH)]
      : [byStart, first.slice(0, KEY_LENGTH)];
    index.set(key, [...(index.get(key) ?? []), { label, words: words.map(wordTest) }]);
  }

  function collect(
    words: string[],
    start: number,
    phrases: Phrase<Label>[],
    hits: Hit<Label>[],
  ): void {
    for (const { label, words: tests } of phrases) {
      let end = start;
      while (tests[end - start]?.(words[end] ?? '')) end++;
      if (end - start === tests.length) hits.push({ label, start, end });
    }
  }

  return (text) => {
    const words = foldText(text).replaceAll(',', '.').match(WORD) ?? [];
    const hits: Hit<Label>[] = [];
    words.forEach((word, start) => {
      const begun = byStart.get(word.slice(0, KEY_LENGTH));
      if (begun) collect(words, start, begun, hits);
      const ended = byEnd.get(word.slice(-KEY_LENGTH));
      if (ended) collect(words, start, ended, hits);
    });
    return hits;
  };
}
