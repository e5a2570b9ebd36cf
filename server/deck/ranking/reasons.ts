import type { Content } from '../index/content';
import type { Slot } from '../slots';
import type { Candidate } from './lineup';

export type Why = { kind: 'similar'; to: Slot } | { kind: 'popular' } | null;

const LEAST_SIMILARITY = 0.2;

export function whyDealt(content: Content, { product, lift }: Candidate, ownLikes: Slot[]): Why {
  let why: Why = product.standing.isPopular ? { kind: 'popular' } : null;
  if (lift <= 0) return why;
  let closest = LEAST_SIMILARITY;
  for (const liked of ownLikes) {
    const similarity = liked === product.slot ? 0 : content.similarity(product.slot, liked);
    if (similarity < closest) continue;
    closest = similarity;
    why = { kind: 'similar', to: liked };
  }
  return why;
}
