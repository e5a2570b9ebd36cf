import * as z from 'zod';

import { occasions } from '../occasions';
import { countries, relationships, retailers } from '../vocabulary';

export const productSchema = z.object({
  id: z.string(),
  title: z.string(),
  brand: z.string(),
  description: z.string(),
  imageUrl: z.string(),
  buyUrl: z.string(),
  priceCents: z.int(),
  retailer: z.enum(retailers),
  retailerName: z.string(),
  countries: z.array(z.enum(countries)),
  occasions: z.array(z.enum(occasions)),
  relationships: z.array(z.enum(relationships)),
  active: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;
