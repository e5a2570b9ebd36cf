import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

import type { Language, Retailer } from '@gift-discovery/domain/vocabulary';

import type { Settings } from '../settings';

/** What decides how products read to one caller. */
export interface Viewer {
  language: Language;
  origin: string;
  retailerNames: Record<Retailer, string>;
}

const englishFirst: Language[] = ['en', 'fr', 'nl'];

export function viewerOf(request: FastifyRequest, settings: Settings): Viewer {
  const language = new Negotiator(request).language(englishFirst) as Language | undefined;
  return {
    language: language ?? 'en',
    origin: settings.publicUrl ?? `${request.protocol}://${request.host}`,
    retailerNames: settings.retailerNames,
  };
}
