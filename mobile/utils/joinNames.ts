import type { TFunction } from 'i18next';

const MOST_NAMED = 4;

/** "Léa, Tom and Anne", or for a crowd "Léa, Tom, Anne and 17 others". */
export function joinNames(t: TFunction, names: readonly string[]): string {
  const crowd = names.length > MOST_NAMED;
  const first = names.slice(0, crowd ? MOST_NAMED - 1 : -1);
  const last = crowd
    ? t('sharing.names.others', { count: names.length - first.length })
    : (names.at(-1) ?? '');
  return first.length === 0 ? last : t('sharing.names.pair', { first: first.join(', '), last });
}
