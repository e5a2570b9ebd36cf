import { limits } from '@gift-discovery/domain/limits';
import type { Occasion } from '@gift-discovery/domain/occasions';
import { foldText } from '@gift-discovery/domain/text';
import type { Custom } from '@gift-discovery/domain/vocabulary';
import type { TFunction } from 'i18next';

/** "in 12 days", "tomorrow", "today", "yesterday" or "3 days ago". */
export function countdownText(t: TFunction, days: number): string {
  if (days === 0) return t('events.countdown.today');
  return t(days > 0 ? 'events.countdown.ahead' : 'events.countdown.ago', { count: Math.abs(days) });
}

/** "Anniversaire d’Inès" or "Noël pour Léa" for one person, and otherwise the occasion's name. */
export function proposedTitle(
  t: TFunction,
  occasion: Occasion,
  people: readonly { name: string }[],
): string {
  const occasionName = t(`occasions.names.${occasion}`);
  const [person, ...others] = people;
  if (!person || others.length > 0) return occasionName;

  const { name } = person;
  // A `title_<occasion>` translation, where there is one, takes the place of the general pattern.
  const title = t('occasions.title', {
    context: occasion,
    occasion: occasionName,
    name,
    owner: ownerPhrase(t, name),
  });
  return title.length > limits.titleLength ? occasionName : title;
}

/** "Léa’s", "de Léa" or "d’Inès". */
export function ownerPhrase(t: TFunction, name: string): string {
  const startsWithVowel = /^([aeiou]|y[^aeiou])/.test(foldText(name));
  return t(startsWithVowel ? 'occasions.owner_vowel' : 'occasions.owner', { name });
}

export function customName(t: TFunction, custom: Custom): string {
  return t(custom === 'Antwerp' ? 'occasions.custom.Antwerp' : `common.countries.${custom}`);
}

/** French and Dutch write days and months in lower case, even where they start a line. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
