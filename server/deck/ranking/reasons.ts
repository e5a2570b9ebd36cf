import type { Slot } from '../slots';
import { dot } from '../vectors';
import type { Knowledge, Traits } from './likeness';

export type Why = { kind: 'similar'; to: Slot } | { kind: 'popular' } | null;

const LEAST_SIMILARITY = 0.2;
const LEAST_CORRELATION = 0.3;

function resemblance({ index }: Knowledge, one: Traits, other: Traits): number {
  const byWords = index.content.similarity(one.slot, other.slot) / LEAST_SIMILARITY;
  if (one.embedding.length === 0 || other.embedding.length === 0) return byWords;
  const correlation = dot(one.embedding, other.embedding) / (one.spread * other.spread);
  return Math.max(byWords, correlation / LEAST_CORRELATION);
}

/** `citable` holds the caller's own likes, and only if their reactions did raise this product. */
export function whyDealt(knowledge: Knowledge, product: Traits, citable: Traits[]): Why {
  let why: Why = product.isPopular ? { kind: 'popular' } : null;
  let strongest = 1;
  for (const liked of citable) {
    const strength = liked.slot === product.slot ? 0 : resemblance(knowledge, product, liked);
    if (strength < strongest) continue;
    strongest = strength;
    why = { kind: 'similar', to: liked.slot };
  }
  return why;
}
