import { expect, test } from 'vitest';

import { foldText } from './text';

test.each([
  ['Théière', 'theiere'],
  ['IDEEËN', 'ideeen'],
  ['Cre\u0301maille\u0300re', 'cremaillere'],
  ['Sœur d’Inès', "soeur d'ines"],
])('"%s" compares as "%s"', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
