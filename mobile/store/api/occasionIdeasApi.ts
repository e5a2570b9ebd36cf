import type { DeckPage } from '@gift-discovery/domain/api/deck';
import type { Product } from '@gift-discovery/domain/api/products';
import { type Occasion, occasionTraits } from '@gift-discovery/domain/occasions';
import type { Relationship } from '@gift-discovery/domain/vocabulary';

import { api } from './api';

export const SAMPLE_SIZE = 3;

const occasionIdeasApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A glimpse of the deck that an event with the usual budget would open on. */
    occasionIdeas: build.query<Product[], { occasion: Occasion; relationship?: Relationship }>({
      query: ({ occasion, relationship }) => {
        const { usualEuros, suits } = occasionTraits[occasion];
        const [min, max] = usualEuros.map((euros) => euros * 100);
        return {
          url: '/products',
          params: {
            occasion,
            relationship: relationship ?? suits[0],
            min,
            max,
            limit: SAMPLE_SIZE,
          },
        };
      },
      transformResponse: ({ items }: DeckPage) => items,
      providesTags: ['product'],
    }),
  }),
});

export const { useOccasionIdeasQuery } = occasionIdeasApi;
