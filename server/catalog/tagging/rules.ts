import { readFile } from 'node:fs/promises';

import * as z from 'zod';

import { occasions } from '@gift-discovery/domain/occasions';
import { relationships } from '@gift-discovery/domain/vocabulary';

import { OperatorError } from '../../operator-error';
import { packaged } from '../../paths';
import { isPhrase } from './phrases';

export const standardRulesFile = packaged('server/catalog/tagging/rules.json');

const phrase = z.string().refine(isPhrase, 'needs a word, and three letters beside a star');
/** Comma-separated, in one text or several, so that each language can have its line. */
const phrases = z
  .union([z.string(), z.array(z.string())])
  .transform((texts) => [texts].flat().flatMap((text) => text.split(',')))
  .pipe(z.array(phrase))
  .default([]);

const ruleSchema = z.strictObject({
  name: z.string(),
  words: phrases,
  mentions: phrases,
  except: phrases,
  categories: z.array(z.string()).default([]),
  ageGroups: z.array(z.string().toLowerCase()).default([]),
  minEuros: z.number().default(0),
  maxEuros: z.number().default(Infinity),
  occasions: z.array(z.enum(occasions)).default([]),
  relationships: z.array(z.enum(relationships)).default([]),
  onlyOccasions: z.array(z.enum(occasions)).default([]),
  onlyRelationships: z.array(z.enum(relationships)).default([]),
  adultsOnly: z.boolean().default(false),
});
export type Rule = z.infer<typeof ruleSchema>;

export async function readRules(file: string = standardRulesFile): Promise<Rule[]> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return z.array(ruleSchema).parse(JSON.parse(text));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`The rules in ${file} cannot be used:\n${problem}`);
  }
}
