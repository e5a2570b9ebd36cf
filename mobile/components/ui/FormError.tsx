import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { errorText } from '@/locales/errorText';
import { errorCodeOf } from '@/store/api/apiError';

import { Notice } from './Notice';

/** Why the server refused a form, or could not be reached. Shows nothing without an error. */
export function FormError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const text = error && errorCodeOf(error) !== 'cancelled' ? errorText(error, t) : undefined;
  useAnnouncement(text);
  return text ? <Notice role="alert" icon="alert-circle" tone="brand" title={text} /> : null;
}
