import * as z from 'zod';

import { limits } from '../limits';

/**
 * Rules that zod has no check for. A broken one is a `custom` issue whose `params.rule` is the key:
 * the server answers with this sentence, and the app translates by the key.
 */
export const inputRules = {
  nul_character: 'must not hold a NUL character',
  budget_order: 'must not be below the minimum',
  impossible_birthday: 'must be a day of the year, as MM-DD',
  repeated_id: 'must not name the same id twice',
} as const;
export type InputRule = keyof typeof inputRules;

export function rule(name: InputRule, path?: string[]): z.core.$ZodCustomParams {
  return { params: { rule: name }, path };
}

const hasNoNul = (text: string): boolean => !text.includes('\0');

const plainText = z.string().trim().refine(hasNoNul, rule('nul_character'));

/** Text of which nothing shows, such as a pasted zero-width space, counts as empty. */
const label = plainText.overwrite((text) => (/^[\s\p{Cf}]+$/u.test(text) ? '' : text));

export const nameSchema = label.min(1).max(limits.nameLength);
export const titleSchema = label.min(1).max(limits.titleLength);
/** An empty note is stored as null. */
export const noteSchema = plainText
  .max(limits.noteLength)
  .nullable()
  .overwrite((note) => note || null);

export const idSchema = z.uuid().toLowerCase();
export const productIdSchema = z.string().min(1).max(64);
export const tokenSchema = plainText.min(1).max(128);
export const daySchema = z.iso.date().regex(/^(19|2\d)/);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(/^(19|2).*(Z|[+-](0\d|1[0-4]):\d\d)$/);
export const budgetSchema = z.int().min(0).max(limits.budgetCents);

export const relationIdsSchema = z
  .array(idSchema)
  .max(limits.relations)
  .refine((ids) => new Set(ids).size === ids.length, rule('repeated_id'));

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
