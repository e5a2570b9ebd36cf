import { occasions, type Occasion } from '@gift-discovery/domain/occasions';
import { relationships, type Relationship } from '@gift-discovery/domain/vocabulary';

import { phraseFinder, type Hit } from './phrases';
import type { Rule } from './rules';

export interface Gift {
  titles: string[];
  descriptions: string[];
  categories: string[];
  ageGroup?: string;
  priceCents: number;
}

export interface Tags {
  occasions: Occasion[];
  relationships: Relationship[];
  adultsOnly: boolean;
}

export type Tagger = (gift: Gift) => Tags;

interface Clue {
  rule: Rule;
  isException: boolean;
}

function clueFinder(rules: Rule[], wanted: (rule: Rule) => string[]): (text: string) => Rule[] {
  const find = phraseFinder(
    rules.flatMap((rule) => [
      ...wanted(rule).map((phrase): [string, Clue] => [phrase, { rule, isException: false }]),
      ...rule.except.map((phrase): [string, Clue] => [phrase, { rule, isException: true }]),
    ]),
  );
  const cancels = (exception: Hit<Clue>, hit: Hit<Clue>): boolean =>
    exception.label.isException &&
    exception.label.rule === hit.label.rule &&
    exception.start <= hit.start &&
    exception.end >= hit.end;

  return (text) => {
    const hits = text ? find(text) : [];
    return hits
      .filter((hit) => !hits.some((other) => cancels(other, hit)))
      .map((hit) => hit.label.rule);
  };
}

/** Any rule that says "only these" overrules those that merely add. */
function choose<Name>(vocabulary: readonly Name[], only: Name[][], added: Name[][]): Name[] {
  const lists = only.some((names) => names.length > 0) ? only : added;
  return vocabulary.filter((name) => lists.some((names) => names.includes(name)));
}

export function hasClues({ words, mentions, categories, ageGroups }: Rule): boolean {
  return [words, mentions, categories, ageGroups].some((clues) => clues.length > 0);
}

export function createTagger(rules: Rule[]): Tagger {
  const namedIn = clueFinder(rules, (rule) => [...rule.words, ...rule.mentions]);
  const mentionedIn = clueFinder(rules, (rule) => rule.mentions);
  const unconditional = rules.filter((rule) => !hasClues(rule));
  const classifying = rules.filter((rule) => rule.categories.length + rule.ageGroups.length > 0);

  return (gift) => {
    const ageGroup = gift.ageGroup?.toLowerCase() ?? '';
    const euros = gift.priceCents / 100;
    const candidates = new Set([
      ...unconditional,
      ...[...gift.titles, ...gift.categories].flatMap(namedIn),
      ...gift.descriptions.flatMap(mentionedIn),
      ...classifying.filter(
        (rule) =>
          rule.ageGroups.includes(ageGroup) ||
          gift.categories.some((category) => rule.categories.includes(category.toLowerCase())),
      ),
    ]);
    const applied = [...candidates].filter(
      (rule) => rule.minEuros <= euros && euros <= rule.maxEuros,
    );
    const all = <Key extends keyof Rule>(key: Key): Rule[Key][] => applied.map((rule) => rule[key]);
    return {
      occasions: choose(occasions, all('onlyOccasions'), all('occasions')),
      relationships: choose(relationships, all('onlyRelationships'), all('relationships')),
      adultsOnly: all('adultsOnly').includes(true),
    };
  };
}
