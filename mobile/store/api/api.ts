import { createApi } from '@reduxjs/toolkit/query/react';

import { listNames } from '../copies/lists';
import { baseQuery } from './baseQuery';

/** A list's tag is its name. */
export const tagTypes = [...listNames, 'me', 'product'] as const;
export type Tag = (typeof tagTypes)[number];

const FRESH_SECONDS = 10;

export const api = createApi({
  baseQuery,
  tagTypes,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  endpoints: () => ({}),
});

/** A template tag for paths, which escapes the ids and tokens put in them. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}
