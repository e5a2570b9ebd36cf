import { readFileSync } from 'node:fs';
import { occasions, occasionTraits, type Occasion } from '@gift-discovery/domain/occasions';
import {
  countries,
  relationships,
  retailers,
  type Relationship,
} from '@gift-discovery/domain/vocabulary';
import { icons } from '@iconify-json/noto';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

type Gift = Record<string, string>;

const gifts = parse<Gift>(readFileSync(new URL('gifts.csv', import.meta.url)), { columns: true });

const listed = (gift: Gift, column: string) => gift[column]?.split(',') ?? [];
const idsOf = (some: Gift[]) => some.map((gift) => gift.id);
const distinct = (column: string) => new Set(gifts.map((gift) => gift[column])).size;
const costing = (some: Gift[], minEuros: number, maxEuros: number) =>
  some.filter((gift) => {
    const euros = Number(gift.priceCents) / 100;
    return euros >= minEuros && euros <= maxEuros;
  });

describe('the demo catalog', () => {
  it('holds at least 300 gifts', () => {
    expect(gifts.length).toBeGreaterThanOrEqual(300);
  });

  it.each(['id', 'title', 'title_fr', 'title_nl'])('never repeats a gift’s %s', (column) => {
    expect(distinct(column)).toBe(gifts.length);
  });

  it('leaves no field empty, in any language', () => {
    expect(idsOf(gifts.filter((gift) => Object.values(gift).includes('')))).toEqual([]);
  });

  it('describes each gift in English, French and Dutch', () => {
    const untranslated = gifts.filter(
      (gift) => new Set([gift.description, gift.description_fr, gift.description_nl]).size < 3,
    );
    expect(idsOf(untranslated)).toEqual([]);
  });

  it.each(['title', 'title_fr', 'title_nl'])('keeps each %s short enough for a card', (column) => {
    expect(idsOf(gifts.filter((gift) => String(gift[column]).length > 32))).toEqual([]);
  });

  it('runs from €5 to €1000, mostly under €100', () => {
    expect(costing(gifts, 5, 1000)).toHaveLength(gifts.length);
    expect(costing(gifts, 5, 99.99).length).toBeGreaterThan(gifts.length * 0.75);
  });

  it.each<[string, readonly string[]]>([
    ['countries', countries],
    ['occasions', occasions],
    ['relationships', relationships],
    ['retailer', retailers],
  ])('uses every known value of %s, and no other', (column, known) => {
    expect(new Set(gifts.flatMap((gift) => listed(gift, column)))).toEqual(new Set(known));
  });

  it('draws each gift with a Noto icon', () => {
    const pictures = new Set(Object.keys(icons.icons).map((icon) => `/demo/pictures/${icon}.svg`));
    expect(idsOf(gifts.filter((gift) => !pictures.has(String(gift.imageUrl))))).toEqual([]);
  });

  it('shows no picture more than twice', () => {
    const overused = gifts.filter(
      ({ imageUrl }) => gifts.filter((other) => other.imageUrl === imageUrl).length > 2,
    );
    expect(idsOf(overused)).toEqual([]);
  });

  it('links each gift to its own sample page', () => {
    expect(idsOf(gifts.filter((gift) => gift.buyUrl !== `/demo/shop/${gift.id}`))).toEqual([]);
  });
});

describe.each(countries)('the demo catalog in %s', (country) => {
  const sold = gifts.filter((gift) => listed(gift, 'countries').includes(country));
  const suiting = (relationship: Relationship) =>
    sold.filter((gift) => listed(gift, 'relationships').includes(relationship));
  const fitting = (occasion: Occasion, relationship: Relationship) =>
    suiting(relationship).filter((gift) => listed(gift, 'occasions').includes(occasion));

  it('has gifts that are sold nowhere else', () => {
    expect(sold.filter((gift) => gift.countries === country).length).toBeGreaterThanOrEqual(10);
  });

  it('has 100 gifts for oneself, 45 of them at €25-60', () => {
    expect(suiting('self').length).toBeGreaterThanOrEqual(100);
    expect(costing(suiting('self'), 25, 60).length).toBeGreaterThanOrEqual(45);
  });

  it('has 40 birthday gifts for a sibling at €30-60', () => {
    expect(costing(fitting('birthday', 'sibling'), 30, 60).length).toBeGreaterThanOrEqual(40);
  });

  it.each(occasions)('has 20 %s gifts for everyone it suits, 10 in its budget', (occasion) => {
    const { suits, usualEuros } = occasionTraits[occasion];
    for (const relationship of suits) {
      const ideas = fitting(occasion, relationship);
      expect(ideas.length, relationship).toBeGreaterThanOrEqual(20);
      expect(costing(ideas, ...usualEuros).length, relationship).toBeGreaterThanOrEqual(10);
    }
  });
});
