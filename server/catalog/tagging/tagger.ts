import { occasions, type Occasion } from '@gift-discovery/domain/occasions';
import { relationships, type Relationship } from '@gift-discovery/domain/vocabulary';

import { phraseFinder, phraseSieve, type Hit } from './phrases';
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
  kind: 'words' | 'mentions' | 'except' | 'unless';
}

function clueFinder(rules: Rule[], kinds: Clue['kind'][]): (text: string) => Clue[] {
  const find = phraseFinder(
    rules.flatMap((rule) =>
      kinds.flatMap((kind) => rule[kind].map((phrase): [string, Clue] => [phrase, { rule, kind }])),
    ),
  );
  const cancels = (exception: Hit<Clue>, hit: Hit<Clue>): boolean =>
    exception.label.kind === 'except' &&
    exception.label.rule === hit.label.rule &&
    exception.start < hit.end &&
    exception.end > hit.start;

  return (text) => {
    const hits = text ? find(text) : [];
    return hits
      .filter((hit) => hit.label.kind === 'unless' || !hits.some((other) => cancels(other, hit)))
      .map((hit) => hit.label);
  };
}

/** Gives the names that some rules choose. Any that says "only these" overrules those that add. */
function chooser<Name>(
  vocabulary: readonly Name[],
  only: (rule: Rule) => Name[],
  added: (rule: Rule) => Name[],
): (rules: Rule[]) => Name[] {
  return (rules) => {
    const listed = rules.some((rule) => only(rule).length > 0) ? only : added;
    const chosen = new Set<Name>();
    for (const rule of rules) for (const name of listed(rule)) chosen.add(name);
    return vocabulary.filter((name) => chosen.has(name));
  };
}

const occasionsOf = chooser(
  occasions,
  (rule) => rule.onlyOccasions,
  (rule) => rule.occasions,
);
const relationshipsOf = chooser(
  relationships,
  (rule) => rule.onlyRelationships,
  (rule) => rule.relationships,
);

export function hasClues({ words, mentions, categories, ageGroups }: Rule): boolean {
  return [words, mentions, categories, ageGroups].some((clues) => clues.length > 0);
}

export function createTagger(rules: Rule[]): Tagger {
  const inTitle = clueFinder(rules, ['words', 'mentions', 'except', 'unless']);
  const inCategory = clueFinder(rules, ['words', 'mentions', 'except']);
  const inDescription = clueFinder(rules, ['mentions', 'except']);
  const mayMention = phraseSieve(rules.flatMap((rule) => rule.mentions));
  const unconditional = rules.filter((rule) => !hasClues(rule));
  const classifying = rules.filter((rule) => rule.categories.length + rule.ageGroups.length > 0);

  return (gift) => {
    const ageGroup = gift.ageGroup?.toLowerCase() ?? '';
    const categories = gift.categories.map((category) => category.toLowerCase());
    const clues = ([] as Clue[]).concat(
      ...gift.titles.map(inTitle),
      ...categories.map(inCategory),
      ...gift.descriptions.filter(mayMention).map(inDescription),
    );
    const classified = classifying.filter(
      (rule) =>
        rule.ageGroups.includes(ageGroup) ||
        categories.some((category) => rule.categories.includes(category)),
    );
    const euros = gift.priceCents / 100;
    const applied = [...unconditional, ...classified, ...clues.map((clue) => clue.rule)].filter(
      (rule) =>
        rule.minEuros <= euros &&
        euros <= rule.maxEuros &&
        !clues.some((clue) => clue.rule === rule && clue.kind === 'unless'),
    );
    return {
      occasions: occasionsOf(applied),
      relationships: relationshipsOf(applied),
      adultsOnly: applied.some((rule) => rule.adultsOnly),
    };
  };
}
