import { readFile } from 'node:fs/promises';

import { parse as parseYaml } from 'yaml';
import * as z from 'zod';

import { occasions } from '@gift-discovery/domain/occasions';
import { relationships } from '@gift-discovery/domain/vocabulary';

import { OperatorError } from '../../operator-error';
import { packaged } from '../../paths';
import { isPhrase } from './phrases';

export const standardRulesFile = packaged('server/catalog/tagging/rules.yaml');

const phrase = z.string().refine(isPhrase, {
  error: ({ input }) =>
    `"${String(input)}" needs a word, with at most one star beside three letters`,
});

/** Comma-separated text, or a YAML list. */
function listOf<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[]> {
  const split = (value: unknown): string[] =>
    String(value ?? '')
      .split(',')
      .map((part) => part.trim())
      .filter(Boolean);
  return z.preprocess(split, z.array(item)).default([]);
}

const ruleSchema = z.strictObject({
  name: z.string(),
  words: listOf(phrase),
  mentions: listOf(phrase),
  except: listOf(phrase),
  unless: listOf(phrase),
  categories: listOf(z.string().toLowerCase()),
  ageGroups: listOf(z.string().toLowerCase()),
  minEuros: z.number().default(0),
  maxEuros: z.number().default(Infinity),
  occasions: listOf(z.enum(occasions)),
  relationships: listOf(z.enum(relationships)),
  onlyOccasions: listOf(z.enum(occasions)),
  onlyRelationships: listOf(z.enum(relationships)),
  adultsOnly: z.boolean().default(false),
});
export type Rule = z.infer<typeof ruleSchema>;

export async function readRules(file: string = standardRulesFile): Promise<Rule[]> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return z.array(ruleSchema).min(1).parse(parseYaml(text));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`The rules in ${file} cannot be used:\n${problem}`);
  }
}
