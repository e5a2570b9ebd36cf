import { en } from './en';
import { fr } from './fr';
import { i18n } from './i18n';
import { nl } from './nl';

function sentences(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : sentences(value, `${prefix}${key}.`),
  );
}

/** Each key with the values that its sentence takes. A language may spell out a count of one. */
function outline(tree) {
  return Object.fromEntries(
    sentences(tree).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort(),
    ]),
  );
}

test.each([
  ['French', fr],
  ['Dutch', nl],
])('%s has the same keys and placeholders as English', (_name, language) => {
  expect(outline(language)).toEqual(outline(en));
});

test('no sentence is blank', () => {
  expect(sentences({ en, fr, nl }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('French has typographic apostrophes, and no line breaks before its punctuation', () => {
  expect(sentences(fr).filter(([, text]) => /'| [?!:;»]|« /.test(text))).toEqual([]);
});

test('French counts zero as singular', () => {
  expect(i18n.t('common.tabNews', { lng: 'fr', tab: 'Favoris', count: 0 })).toBe(
    'Favoris, 0 nouveauté',
  );
});

test('a name that looks like a placeholder stays as it was typed', () => {
  expect(i18n.t('common.tabNews', { lng: 'en', tab: '$t(common.back) <b>', count: 2 })).toBe(
    '$t(common.back) <b>, 2 new',
  );
});
