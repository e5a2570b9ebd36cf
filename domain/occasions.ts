import type { Country, Custom, Relationship } from './vocabulary';

export type DateRule =
  | { kind: 'fixed'; month: number; day: number }
  | { kind: 'nthSunday'; month: number; nth: number }
  | { kind: 'easter' }
  /** The last Sunday of May, or the one after when that is Pentecost. */
  | { kind: 'frenchMothersDay' };

type Tint = 'brand' | 'amber' | 'green' | 'slate';

export interface OccasionTraits {
  /** An Ionicons glyph. */
  icon: string;
  tint: Tint;
  /** Null where the user gives the date. */
  dates: Partial<Record<Custom, DateRule>> | null;
  customaryIn: readonly Country[];
  /** The likeliest recipient comes first. Grandparents count as `parent`. */
  suits: readonly Relationship[];
  usualEuros: readonly [min: number, max: number];
}

const fixed = (month: number, day: number): DateRule => ({ kind: 'fixed', month, day });
const sunday = (nth: number, month: number): DateRule => ({ kind: 'nthSunday', month, nth });
const everywhere = (rule: DateRule): Record<Custom, DateRule> => ({
  FR: rule,
  BE: rule,
  Antwerp: rule,
});

const both = ['FR', 'BE'] as const;
const anyone = ['friend', 'partner', 'parent', 'child', 'sibling', 'colleague', 'self'] as const;

// prettier-ignore
const table = {
  birthday:         { icon: 'balloon',   tint: 'amber', usualEuros: [20, 60],  customaryIn: both,   suits: anyone, dates: null },
  christmas:        { icon: 'snow',      tint: 'slate', usualEuros: [20, 80],  customaryIn: both,   suits: anyone, dates: everywhere(fixed(12, 25)) },
  wedding:          { icon: 'diamond',   tint: 'brand', usualEuros: [50, 200], customaryIn: both,   suits: ['friend', 'sibling', 'child', 'colleague', 'self'], dates: null },
  valentines:       { icon: 'heart',     tint: 'brand', usualEuros: [20, 80],  customaryIn: both,   suits: ['partner', 'self'], dates: everywhere(fixed(2, 14)) },
  mothers_day:      { icon: 'rose',      tint: 'brand', usualEuros: [20, 60],  customaryIn: both,   suits: ['parent', 'partner', 'self'], dates: { FR: { kind: 'frenchMothersDay' }, BE: sunday(2, 5), Antwerp: fixed(8, 15) } },
  fathers_day:      { icon: 'ribbon',    tint: 'slate', usualEuros: [20, 60],  customaryIn: both,   suits: ['parent', 'partner', 'self'], dates: { FR: sunday(3, 6), BE: sunday(2, 6), Antwerp: fixed(3, 19) } },
  grandmothers_day: { icon: 'cafe',      tint: 'slate', usualEuros: [15, 50],  customaryIn: ['FR'], suits: ['parent'], dates: { FR: sunday(1, 3) } },
  grandfathers_day: { icon: 'glasses',   tint: 'green', usualEuros: [15, 50],  customaryIn: ['FR'], suits: ['parent'], dates: { FR: sunday(1, 10) } },
  saint_nicholas:   { icon: 'boat',      tint: 'brand', usualEuros: [10, 60],  customaryIn: both,   suits: ['child'], dates: everywhere(fixed(12, 6)) },
  easter:           { icon: 'egg',       tint: 'green', usualEuros: [5, 35],   customaryIn: both,   suits: ['child', 'parent', 'friend'], dates: everywhere({ kind: 'easter' }) },
  new_year:         { icon: 'sparkles',  tint: 'amber', usualEuros: [10, 50],  customaryIn: both,   suits: ['friend', 'parent', 'child', 'colleague'], dates: everywhere(fixed(1, 1)) },
  eid:              { icon: 'moon',      tint: 'green', usualEuros: [15, 60],  customaryIn: both,   suits: ['child', 'parent', 'partner', 'sibling', 'friend'], dates: null },
  hanukkah:         { icon: 'flame',     tint: 'slate', usualEuros: [10, 50],  customaryIn: both,   suits: ['child', 'parent', 'partner', 'sibling', 'friend'], dates: null },
  birth:            { icon: 'happy',     tint: 'green', usualEuros: [20, 60],  customaryIn: both,   suits: ['friend', 'sibling', 'child', 'colleague', 'self'], dates: null },
  baptism:          { icon: 'water',     tint: 'slate', usualEuros: [25, 100], customaryIn: both,   suits: ['child', 'sibling', 'friend'], dates: null },
  communion:        { icon: 'flower',    tint: 'amber', usualEuros: [25, 100], customaryIn: both,   suits: ['child', 'sibling'], dates: null },
  anniversary:      { icon: 'infinite',  tint: 'brand', usualEuros: [40, 150], customaryIn: both,   suits: ['partner', 'parent', 'self'], dates: null },
  housewarming:     { icon: 'home',      tint: 'green', usualEuros: [20, 60],  customaryIn: both,   suits: ['friend', 'sibling', 'child', 'parent', 'colleague', 'self'], dates: null },
  graduation:       { icon: 'school',    tint: 'slate', usualEuros: [25, 100], customaryIn: both,   suits: ['child', 'sibling', 'friend', 'partner', 'self'], dates: null },
  retirement:       { icon: 'sunny',     tint: 'amber', usualEuros: [30, 150], customaryIn: both,   suits: ['colleague', 'parent', 'friend', 'partner'], dates: null },
  thank_you:        { icon: 'thumbs-up', tint: 'green', usualEuros: [10, 40],  customaryIn: both,   suits: ['friend', 'colleague', 'parent', 'sibling'], dates: null },
  just_because:     { icon: 'gift',      tint: 'brand', usualEuros: [10, 50],  customaryIn: both,   suits: anyone, dates: null },
} as const satisfies Record<string, OccasionTraits>;

export type Occasion = keyof typeof table;
export type OccasionIcon = (typeof table)[Occasion]['icon'];

export const occasionTraits: Record<Occasion, OccasionTraits & { icon: OccasionIcon }> = table;
export const occasions = Object.keys(table) as [Occasion, ...Occasion[]];

export function suits(occasion: Occasion, relationship: Relationship): boolean {
  return occasionTraits[occasion].suits.includes(relationship);
}
