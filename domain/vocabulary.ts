export const countries = ['FR', 'BE'] as const;
export type Country = (typeof countries)[number];

export const languages = ['fr', 'nl', 'en'] as const;
export type Language = (typeof languages)[number];

export const genders = ['female', 'male', 'other', 'undisclosed'] as const;
export type Gender = (typeof genders)[number];

export const relationships = [
  'partner',
  'parent',
  'child',
  'sibling',
  'friend',
  'colleague',
  'self',
] as const;
export type Relationship = (typeof relationships)[number];

export const retailers = ['retailerA', 'retailerB'] as const;
export type Retailer = (typeof retailers)[number];

export const reactionKinds = ['pass', 'like', 'superlike'] as const;
export type ReactionKind = (typeof reactionKinds)[number];

export const wishSources = ['superlike', 'manual'] as const;
export type WishSource = (typeof wishSources)[number];

/** Whose calendar dates Mother's and Father's Day. */
export const customs = ['FR', 'BE', 'Antwerp'] as const;
export type Custom = (typeof customs)[number];
