import * as z from 'zod';

import { LEAP_YEAR } from '../birthdays';
import { relationships } from '../vocabulary';
import { idSchema, nameSchema, rule } from './fields';

const calendarDay = z.iso.date();

const birthdaySchema = z
  .string()
  .refine(
    (day) => calendarDay.safeParse(`${LEAP_YEAR}-${day}`).success,
    rule('impossible_birthday'),
  );

const relationFields = z.object({
  name: nameSchema,
  relationship: z.enum(relationships),
  birthday: birthdaySchema.nullable().optional(),
});

export const relationInputSchema = relationFields.extend({ id: idSchema.optional() });
export type RelationInput = z.infer<typeof relationInputSchema>;

export const relationPatchSchema = relationFields.partial();
export type RelationPatch = z.infer<typeof relationPatchSchema>;

export const relationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  relationship: z.enum(relationships),
  birthday: z.string().nullable(),
});
export type Relation = z.infer<typeof relationSchema>;
