/** The wording as Hermes loads it: with no Intl.PluralRules of its own. */
function loadWithoutPluralRules(language) {
  delete Intl.PluralRules;
  jest.resetModules();
  const { i18n } = jest.requireActual('@/locales/i18n');
  return { t: i18n.getFixedT(language), ...jest.requireActual('./eventWording') };
}

test.each([
  ['fr', ['il y a 2 jours', 'hier', 'aujourd’hui', 'demain', 'dans 2 jours'], '0 idée'],
  ['nl', ['2 dagen geleden', 'gisteren', 'vandaag', 'morgen', 'over 2 dagen'], '0 ideeën'],
  ['en', ['2 days ago', 'yesterday', 'today', 'tomorrow', 'in 2 days'], '0 ideas'],
])('plurals in %s are right without Intl.PluralRules', (language, countdowns, noIdeas) => {
  const { t, countdownText } = loadWithoutPluralRules(language);
  expect([-2, -1, 0, 1, 2].map((days) => countdownText(t, days))).toEqual(countdowns);
  expect(t('events.relations.ideas', { count: 0 })).toBe(noIdeas);
});

test.each([
  ['birthday', ['Léa'], 'Anniversaire de Léa'],
  ['housewarming', ['Émile'], 'Crémaillère d’Émile'],
  ['birthday', ['Yasmine'], 'Anniversaire de Yasmine'],
  ['christmas', ['Léa'], 'Noël pour Léa'],
  ['christmas', ['Léa', 'Tom'], 'Noël'],
  ['anniversary', ['x'.repeat(40)], 'Anniversaire de mariage'],
])('%s for %j is titled "%s"', (occasion, names, title) => {
  const { t, proposedTitle } = loadWithoutPluralRules('fr');
  const people = names.map((name) => ({ name }));
  expect(proposedTitle(t, occasion, people)).toBe(title);
});
