import type { DeckPage, DeckQuery } from '@gift-discovery/domain/api/deck';
import type { Page } from '@gift-discovery/domain/api/fields';
import type { Product } from '@gift-discovery/domain/api/products';

import { api, path } from './api';

export const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A mutation, so that no page is ever cached, shared between callers or fetched again. */
    dealCards: build.mutation<DeckPage, DeckQuery>({
      query: (params) => ({ url: '/products', params }),
    }),
    forgetPasses: build.mutation<null, string | null>({
      query: (eventId) => ({ method: 'DELETE', url: '/passes', params: { eventId } }),
    }),
    sampleProducts: build.query<Product[], DeckQuery>({
      query: (params) => ({ url: '/products', params }),
      transformResponse: ({ items }: DeckPage) => items,
      providesTags: ['product'],
    }),
    getProduct: build.query<Product, string>({
      query: (id) => ({ url: path`/products/${id}` }),
      providesTags: ['product'],
    }),
    getSimilarProducts: build.query<Product[], string>({
      query: (id) => ({ url: path`/products/${id}/similar` }),
      transformResponse: ({ items }: Page<Product>) => items,
      providesTags: ['product'],
    }),
  }),
});

export const { useSampleProductsQuery, useGetProductQuery, useGetSimilarProductsQuery } =
  productsApi;
