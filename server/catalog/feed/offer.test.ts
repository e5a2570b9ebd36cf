import { describe, expect, it } from 'vitest';

import { readRules } from '../tagging/rules';
import { createTagger } from '../tagging/tagger';
import type { FeedRow } from './columns';
import { readOffer } from './offer';
import { Skip } from './skip';

type Cells = FeedRow['cells'];

const tag = createTagger(await readRules());
const usual = {
  id: '1',
  title: 'Thing',
  price: '20',
  link: 'https://shop.example/1',
  picture: 'https://shop.example/1.jpg',
};

const offerOf = (cells: Cells) =>
  readOffer(
    { line: 2, cells: { ...usual, ...cells } },
    { source: 'retailerA', countries: ['FR'] },
    tag,
    new Date('2027-02-14T12:00:00Z'),
  );

function reasonToSkip(cells: Cells) {
  try {
    offerOf(cells);
    return 'none';
  } catch (error) {
    if (error instanceof Skip) return error.reason;
    throw error;
  }
}

describe('a price', () => {
  it.each([
    ['19,99 €', 1999],
    ['EUR19.99', 1999],
    ['19.99 EUR', 1999],
    ['19€99', 1999],
    ['19,99 € TTC', 1999],
    ['19.990000', 1999],
    ['19.9', 1990],
    ['1 299,00', 129_900],
    ['1.299,00', 129_900],
    ['1,299.00', 129_900],
  ])('written %s is %i cents', (price, cents) => {
    expect(offerOf({ price }).priceCents).toBe(cents);
  });

  it.each([
    [undefined, 1500],
    ['2027-02-01T00:00+0100/2027-02-20T23:59+0100', 1500],
    ['2027-02-01/2027-02-14', 1500],
    ['2027-01-01T00:00Z/2027-02-14T11:00Z', 2000],
    ['2027-03-01/2027-03-31', 2000],
  ])('with a sale dated %s is %i cents', (dates, cents) => {
    expect(offerOf({ sale_price: '15.00 EUR', sale_dates: dates }).priceCents).toBe(cents);
  });

  it.each(['0.00', '25.00'])('ignores a sale price of %s, which is no discount', (sale) => {
    expect(offerOf({ sale_price: sale }).priceCents).toBe(2000);
  });
});

describe('a row is skipped, with its reason,', () => {
  it.each<[Cells, RegExp]>([
    [{ price: '370 DKK' }, /not in euros/],
    [{ price: '£12.00' }, /not in euros/],
    [{ currency: 'GBP' }, /not in euros/],
    [{ price: '1.299' }, /price is unclear/],
    [{ price: '-5' }, /price is unclear/],
    [{ price: '0,00' }, /zero/],
    [{ price: '99999999999' }, /over a million/],
    [{ price_cents: '19.99' }, /not a whole number/],
    [{ sale_price: '15', sale_dates: '01/02/2027' }, /sale dates are unclear/],
    [{ stock: 'out_of_stock' }, /out of stock/],
    [{ stock: '0' }, /out of stock/],
    [{ stock: 'Épuisé' }, /out of stock/],
    [{ stock: 'ask us' }, /stock is unclear/],
    [{ active: 'FALSE' }, /not for sale/],
    [{ link: 'http://shop.example/1' }, /link is not an https/],
    [{ link: 'javascript:alert(1)' }, /link is not an https/],
    [{ link: 'https://shop.example@other.example/' }, /link is not an https/],
    [{ picture: '/demo/pictures/candle.svg' }, /picture is not an https/],
    [{ picture: undefined }, /no picture/],
    [{ title: '<br>' }, /no title/],
    [{ title: 'Caf\uFFFD' }, /garbled/],
    [{ description: 'CafÃ©' }, /garbled/],
    [{ title: 'CafŽ' }, /garbled/],
    [{ id: '5,06011E+12' }, /spreadsheet rounded/],
    [{ occasions: 'birthday, halloween' }, /unknown occasion/],
    [{ countries: 'BE' }, /not sold in these countries/],
    [{ retailer: 'retailerB' }, /another retailer/],
  ])('for %o', (cells, reason) => {
    expect(reasonToSkip(cells)).toMatch(reason);
  });
});

describe('text', () => {
  it.each([
    ['r&eacute;siste &agrave; l&amp;#039;eau', "résiste à l'eau"],
    ['<h2>Soft</h2><p>Pure <a href="https://a.example">wool</a></p>', 'Soft\nPure wool'],
    ['&lt;b&gt;Bold&lt;/b&gt;<script>alert(1)</script>', 'Bold'],
    ['<![CDATA[Pure <b>wool</b>]]>', 'Pure wool'],
    ['Ages < 3 and > 1, R&D', 'Ages < 3 and > 1, R&D'],
    ['Two  \r\n\r\n lines\0', 'Two\nlines'],
  ])('turns %j into %j', (description, plain) => {
    expect(offerOf({ description }).description).toBe(plain);
  });

  it('is shortened without leaving half a character', () => {
    expect(offerOf({ title: '🎁'.repeat(150) }).title).toBe(`${'🎁'.repeat(99)}…`);
  });

  it('may lack a brand and a description, and may have translations', () => {
    expect(offerOf({ title_nl: 'Ding' })).toMatchObject({
      brand: '',
      description: '',
      translations: { nl: { title: 'Ding' } },
    });
  });
});

describe('tags', () => {
  it('are taken as given, but never lift the age limit', () => {
    const given = { occasions: "Mother's Day, wedding", relationships: 'Parent', adult: 'no' };
    expect(offerOf({ title: 'Whisky', ...given })).toMatchObject({
      occasions: ['wedding', 'mothers_day'],
      relationships: ['parent'],
      adultsOnly: true,
    });
  });

  it('keep what a feed marks as adult from children', () => {
    const offer = offerOf({ title: 'Party game', adult: 'yes' });
    expect(offer.adultsOnly).toBe(true);
    expect(offer.relationships).not.toContain('child');
  });
});
