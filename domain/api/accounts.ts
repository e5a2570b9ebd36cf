import * as z from 'zod';

import { limits } from '../limits';
import { countries, genders } from '../vocabulary';
import { daySchema, nameSchema } from './fields';

export const emailSchema = z.string().trim().toLowerCase().max(limits.emailLength).pipe(z.email());
const newPasswordSchema = z.string().min(limits.shortestPassword).max(limits.longestPassword);
const passwordSchema = z.string().min(1).max(limits.longestPassword);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const reauthSchema = z.object({ password: passwordSchema });

export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1).max(32),
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const profileSchema = z.object({
  name: nameSchema,
  country: z.enum(countries),
  gender: z.enum(genders).default('undisclosed'),
  birthDate: daySchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  country: z.enum(countries).nullable(),
  gender: z.enum(genders).nullable(),
  birthDate: z.string().nullable(),
  dataEpoch: z.int(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const supportContactSchema = z.object({ email: z.string() });
export type SupportContact = z.infer<typeof supportContactSchema>;
