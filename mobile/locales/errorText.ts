import type { TFunction } from 'i18next';
import type * as z from 'zod';

import { errors } from './en/errors';
import { i18n } from './i18n';

function isKeyOf<Table extends object>(table: Table, key: unknown): key is keyof Table {
  return typeof key === 'string' && Object.hasOwn(table, key);
}

/** What to tell the user about a failed call. Pass a component's own `t` to follow the language. */
export function errorText(error: unknown, t: TFunction = i18n.t): string {
  const code = typeof error === 'string' ? error : (error as { code?: unknown } | undefined)?.code;
  return t(`errors.codes.${isKeyOf(errors.codes, code) ? code : 'internal_error'}`);
}

/** What to tell the user about a field that breaks its schema. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.code === 'custom') {
    const rule: unknown = issue.params?.rule;
    return isKeyOf(errors.rules, rule) ? t(`errors.rules.${rule}`) : t('errors.fields.invalid');
  }
  if (issue.code === 'invalid_value') return t('errors.fields.choice');
  if (issue.code === 'invalid_format' && issue.format !== 'email') return t('errors.fields.date');
  if ((issue.input ?? '') === '') return t('errors.fields.required');
  if (issue.code === 'invalid_format') return t('errors.fields.email');
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('errors.fields.tooShort', { limit: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('errors.fields.tooLong', { limit: issue.maximum });
  }
  return t('errors.fields.invalid');
}
