import type { Product } from '@gift-discovery/domain/api/products';
import type { Reservation } from '@gift-discovery/domain/api/reservations';
import type { Suggestion } from '@gift-discovery/domain/api/suggestions';

/** One product, with the suggestion of each friend who proposed it. */
export interface SuggestedGift {
  product: Product;
  reservation: Reservation | null;
  suggestions: [Suggestion, ...Suggestion[]];
}

export function groupSuggestions(suggestions: readonly Suggestion[]): SuggestedGift[] {
  const byProduct = new Map<string, SuggestedGift>();
  for (const suggestion of suggestions) {
    const { product, reservation } = suggestion;
    const gift = byProduct.get(product.id);
    if (gift) gift.suggestions.push(suggestion);
    else byProduct.set(product.id, { product, reservation, suggestions: [suggestion] });
  }
  return [...byProduct.values()];
}
