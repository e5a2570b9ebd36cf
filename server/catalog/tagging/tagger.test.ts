import { describe, expect, it } from 'vitest';

import { useFeedFiles } from '../testing/feeds';
import { readRules } from './rules';
import { createTagger, type Gift } from './tagger';

const save = useFeedFiles();
const standard = createTagger(await readRules());

const gift = (title: string, more: Partial<Gift> = {}): Gift => ({
  titles: [title],
  descriptions: [],
  categories: [],
  priceCents: 3000,
  ...more,
});
const tagsOf = (title: string, more?: Partial<Gift>) => standard(gift(title, more));

describe('the standard rules', () => {
  it('offer a general gift for birthdays and Christmas, and to colleagues only if modest', () => {
    expect(tagsOf('Umbrella').occasions).toEqual(expect.arrayContaining(['birthday', 'christmas']));
    expect(tagsOf('Umbrella').occasions).not.toContain('valentines');
    expect(tagsOf('Umbrella').relationships).toContain('colleague');
    expect(tagsOf('Umbrella', { priceCents: 20_000 }).relationships).not.toContain('colleague');
  });

  it.each([
    ['Pendentif CŒUR', 'valentines'],
    ['Valentijnskaart', 'valentines'],
    ['Bride and groom aprons', 'wedding'],
    ['Coffret Fête des Mères', 'mothers_day'],
    ['Mok voor opa', 'grandfathers_day'],
    ['Bougies parfumées', 'mothers_day'],
  ])('find that "%s" suits %s', (title, occasion) => {
    expect(tagsOf(title).occasions).toContain(occasion);
  });

  it('read an occasion in a description, but not a passing word', () => {
    const described = (text: string) => tagsOf('Plaque', { descriptions: [text] }).occasions;
    expect(described('Idéal pour un mariage.')).toContain('wedding');
    expect(described('Le mariage du bois et du cuir, au cœur du Jura.')).toEqual(described(''));
  });

  it('keep baubles for Christmas, rattles for births and toys for children', () => {
    expect(tagsOf('Kerstballen').occasions).toEqual(['christmas']);
    expect(tagsOf('Hochet').occasions).toEqual(['birth', 'baptism']);
    expect(tagsOf('Scooter', { ageGroup: 'Kids' }).relationships).toEqual(['child']);
  });

  it('offer a board game to grown-ups too, though Google files it under toys', () => {
    const categories = ['Toys & Games > Games > Board Games'];
    expect(tagsOf('Catan', { categories }).relationships).toContain('friend');
  });

  it.each<[string, Partial<Gift>?]>([
    ['Coffret de bières belges'],
    ['Mousserende schuimwijn'],
    ['Whisky et deux verres à whisky'],
    ['Domaine des Trois Chênes', { descriptions: ['75 cl, 13,5% vol.'] }],
    ['Domaine des Trois Chênes', { categories: ['421'] }],
    ['Tripel', { categories: ['Food, Beverages & Tobacco > Beverages > Alcoholic Beverages'] }],
    ['Cigares cubains'],
    ['Couteau de chasse'],
    ['Airsoft rifle'],
    ['Erotisch dobbelspel'],
    ['Château Margaux 2015'],
    ['Moët & Chandon Impérial'],
    ["Jack Daniel's Honey 70 cl"],
    ['Cognac XO'],
    ['Peluche et champagne'],
    ['Speciaalbier met glas'],
    ['Belgian beer hamper'],
    ['Coffret 2 verres à vin', { descriptions: ['Et sa bouteille, 40,0 % vol.'] }],
    ['Panier gourmand', { descriptions: ['Foie gras et une bouteille de vin.'] }],
    ['Satisfyer Pro 2'],
    ['Zakmes met gravure'],
    ['Cigarette électronique'],
  ])('hide "%s" from minors', (title, more) => {
    expect(tagsOf(title, more).adultsOnly).toBe(true);
  });

  it.each<[string, Partial<Gift>?]>([
    ['Ginger biscuits', { categories: ['Food, Beverages & Tobacco > Food Items'] }],
    ['Cocktails sans alcool'],
    ['Écharpe lie-de-vin'],
    ['Waterpistool'],
    ['Knuffel beer'],
    ['Nachtlampje beer'],
    ['Verres à vin rouge', { descriptions: ['Pour tout vin rouge et chaque cépage.'] }],
    ['Wijnglazen, set van 6', { descriptions: ['Voor rode wijn.'] }],
    ['Red wine glasses'],
    ['Wijn decanteerkaraf'],
    ['Tire-bouchon', { descriptions: ['Ouvre une bouteille de vin sans effort.'] }],
    ['Bière sans alcool', { descriptions: ['0,0 % vol.'], categories: ['Bières'] }],
    ['Alcoholvrije gin'],
    ['Non-alcoholic wine'],
    ['Coffret du barbier'],
    ['Terrine de gibier'],
    ['Chocolats grand cru'],
    ['Sac en cuir cognac'],
    ['Couteau de cuisine'],
    ['Koksmes 20 cm'],
    ['Kitchen knife'],
    ['LEGO Bouquet de fleurs 18+'],
    ['Pistolet Nerf'],
    ['Tobacco Vanille eau de parfum'],
    ['Gun jezelf rust'],
    ['Doudou petit coquin'],
    ['Thee', { categories: ['Eten, drinken en tabak > Dranken'] }],
    ['Unisex vintage sneakers', { ageGroup: 'adult' }],
  ])('leave "%s" to everyone', (title, more) => {
    expect(tagsOf(title, more).adultsOnly).toBe(false);
  });
});

describe('an operator’s rules', () => {
  it('apply within their price range', async () => {
    const file = await save(
      '- name: Golf\n  words: golf*\n  minEuros: 25\n  occasions: retirement',
    );
    const tag = createTagger(await readRules(file));
    expect(tag(gift('Golfballen')).occasions).toEqual(['retirement']);
    expect(tag(gift('Golfballen', { priceCents: 2499 })).occasions).toEqual([]);
  });

  it.each([
    ['- name: A\n  occasions: halloween', /\[0\]\.occasions/],
    ['- name: A\n  word: golf', /"word"/],
    ['- name: A\n  words: go*', /"go\*"/],
    ['- name: [A', /line 1/],
  ])('are refused, with the place, for %j', async (text, message) => {
    await expect(readRules(await save(text))).rejects.toThrow(message);
  });
});
