import { LRUCache } from 'lru-cache';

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

interface Tags {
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
function choose<Name>(vocabulary: readonly Name[], only: Name[], added: Name[]): Name[] {
  return vocabulary.filter((name) => (only.length > 0 ? only : added).includes(name));
}

function tagsOf(rules: Rule[]): Tags {
  return {
    occasions: choose(
      occasions,
      rules.flatMap((rule) => rule.onlyOccasions),
      rules.flatMap((rule) => rule.occasions),
    ),
    relationships: choose(
      relationships,
      rules.flatMap((rule) => rule.onlyRelationships),
      rules.flatMap((rule) => rule.relationships),
    ),
    adultsOnly: rules.some((rule) => rule.adultsOnly),
  };
}

export function hasClues({ words, mentions, categories, ageGroups }: Rule): boolean {
  return [words, mentions, categories, ageGroups].some((clues) => clues.length > 0);
}

export function createTagger(rules: Rule[]): Tagger {
  const namedIn = clueFinder(rules, (rule) => [...rule.words, ...rule.mentions]);
  const mentionedIn = clueFinder(rules, (rule) => rule.mentions);
  const unconditional = rules.filter((rule) => !hasClues(rule));
  const classifying = rules.filter((rule) => rule.categories.length + rule.ageGroups.length > 0);
  // A million products meet few combinations of rules.
  const combined = new LRUCache<string, Tags, Rule[]>({
    max: 10_000,
    memoMethod: (_key, _stale, { context }) => tagsOf(context),
  });

  return (gift) => {
    const ageGroup = gift.ageGroup?.toLowerCase() ?? '';
    const categories = gift.categories.map((category) => category.toLowerCase());
    const euros = gift.priceCents / 100;
    const applied = unconditional
      .concat(
        ...gift.titles.map(namedIn),
        ...categories.map(namedIn),
        ...gift.descriptions.map(mentionedIn),
        classifying.filter(
          (rule) =>
            rule.ageGroups.includes(ageGroup) ||
            categories.some((category) => rule.categories.includes(category)),
        ),
      )
      .filter((rule) => rule.minEuros <= euros && euros <= rule.maxEuros);
    return combined.memo(applied.map((rule) => rules.indexOf(rule)).join(), { context: applied });
  };
}
