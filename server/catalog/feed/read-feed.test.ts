import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { item, items, table, useFeedFiles } from '../testing/feeds';
import type { FeedRow } from './columns';
import { readFeed, type FeedFormat } from './read-feed';

const save = useFeedFiles();

async function rowsOf(content: string | Buffer, format?: FeedFormat) {
  const rows: FeedRow[] = [];
  for await (const batch of readFeed(await save(content), format)) rows.push(...batch);
  return rows;
}
const cellsOf = async (content: string | Buffer, format?: FeedFormat) =>
  (await rowsOf(content, format)).map((row) => row.cells);

const gifts = [
  item('a', { title: 'Théière « Cœur », 1 l; l’émail | bleu', price: '19,99 €' }),
  item('b', { title: 'Plaid 50" "Noël"', price: '1 299,00' }),
];
const expected = gifts.map(({ image_link: picture, ...rest }) => ({ ...rest, picture }));
const clean = table(gifts);

const rss = (body: string) =>
  `<?xml version="1.0"?>\n<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>\n${body}\n</channel></rss>`;

describe('a table as people save it', () => {
  it.each<[string, string | Buffer]>([
    ['clean', clean],
    ['with semicolons', table(gifts, ';')],
    ['with tabs', table(gifts, '\t')],
    ['with pipes', table(gifts, '|')],
    ['gzipped', gzipSync(clean)],
    ['with a byte-order mark', `\uFEFF${clean}`],
    ['in Windows-1252', iconv.encode(table(gifts, ';'), 'windows-1252')],
    ['in UTF-16', iconv.encode(table(gifts, '\t'), 'utf-16le', { addBOM: true })],
    ['in UTF-16 with no mark', iconv.encode(clean, 'utf-16be')],
    ['with CRLF', clean.replaceAll('\n', '\r\n')],
    ['with no last line break', clean.trimEnd()],
    ['with empty rows', clean.replaceAll('\n', '\n\n,,,,\n')],
    ['under a title', `Catalogue "hiver, prix, stock\nsep=;\n\n${table(gifts, ';')}`],
    ['with a loose header', clean.replace(/.*/, '"ID", Title ,PRICE,Link,Image Link')],
  ])('gives the same rows %s', async (_form, content) => {
    expect(await cellsOf(content)).toEqual(expected);
  });

  it.each(['utf-8', 'windows-1252'])('reads %s whose only accent comes late', async (encoding) => {
    const text = table([...items(3000), item('z', { title: 'Café' })]);
    expect((await cellsOf(iconv.encode(text, encoding))).at(-1)?.title).toBe('Café');
  });

  it('reads Windows-1252 whose first euro sign comes long after its first accent', async () => {
    const text = table([item('a', { title: 'Café' }), ...items(3000), item('z', { price: '9 €' })]);
    expect((await cellsOf(iconv.encode(text, 'windows-1252'))).at(-1)?.price).toBe('9 €');
  });

  it('reads any text back, whatever separates the cells', async () => {
    const unit = fc.constantFrom(...'aé€ ,;|\t"\n');
    const titles = fc.array(fc.string({ unit }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(titles, fc.constantFrom(...',;|\t'), async (texts, delimiter) => {
        const rows = texts.map((title) => item('a', { title }));
        const read = await cellsOf(table(rows, delimiter));
        expect(read.map((cells) => cells.title ?? '')).toEqual(texts.map((text) => text.trim()));
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  it('numbers rows by the line on which they start', async () => {
    const text = `Title\n${table([item('a', { title: 'two\nlines' }), item('b')])}`;
    const rows = await rowsOf(text.replaceAll('\n', '\r\n'));
    expect(rows.map((row) => row.line)).toEqual([3, 5]);
  });

  it('marks a row whose unquoted comma shifts its cells', async () => {
    const rows = await rowsOf(`${clean}c,Mug,19,99,https://a.example,https://b.example\n`);
    expect(rows.map((row) => row.overflows)).toEqual([false, false, true]);
  });

  it('marks a shifted row also when its last cell is empty', async () => {
    const rows = await rowsOf('id,title,link,image,price,brand\na,A,l,i,19,\nb,B,l,i,19,99,\n');
    expect(rows.map((row) => row.overflows)).toEqual([false, true]);
  });

  it.each([
    [['"Love" mug', 'Plate', '"Best" "dad"']],
    [['"Best dad', 'Plate', 'Pizza stone 12"']],
    [['"Best dad', 'Plate', 'Bowl']],
  ])('keeps the quotes of %j in a feed that quotes nothing', async (titles) => {
    const lines = titles.map((title) => Object.values(item('a', { title })).join('\t'));
    const text = ['id\ttitle\tprice\tlink\timage_link', ...lines].join('\n');
    expect((await cellsOf(text)).map((cells) => cells.title)).toEqual(titles);
  });

  it('reads long quoted descriptions of many lines, wherever the pieces of the file end', async () => {
    const description = `Un "grand", beau texte ;\n`.repeat(400).trim();
    const text = table(items(60).map((row) => ({ ...row, description })));
    const rows = await rowsOf(text.replaceAll('\n', '\r\n'));
    expect(rows.map((row) => row.cells.description)).toEqual(Array(60).fill(description));
    expect(rows.at(-1)?.line).toBe(2 + 59 * 400);
  });

  it.each(['NULL', '\\N', '#N/A', '-'])('takes %s for an empty cell', async (blank) => {
    const [cells] = await cellsOf(table([item('a', { item_group_id: blank })]));
    expect(cells?.group).toBeUndefined();
  });

  it('takes another encoding and other column names when told', async () => {
    const text = iconv.encode(clean.replace('id,title', 'Réf,Libellé'), 'macintosh');
    const columns: FeedFormat['columns'] = [
      ['id', 'réf'],
      ['title', 'libelle'],
    ];
    const [cells] = await cellsOf(text, { columns, encoding: 'macintosh' });
    expect(cells).toMatchObject({ id: 'a', title: gifts[0]?.title });
  });
});

describe('networks’ formats', () => {
  it('takes Awin’s tracking link and the merchant’s large picture', async () => {
    const row = {
      merchant_deep_link: 'direct',
      aw_deep_link: 'tracked',
      aw_product_id: '1',
      product_name: 'Shoe',
      aw_image_url: 'small',
      merchant_image_url: 'large',
      delivery_cost: '4.95',
      search_price: '90.00',
    };
    expect(await cellsOf(table([row]))).toEqual([
      { id: '1', title: 'Shoe', link: 'tracked', picture: 'large', price: '90.00' },
    ]);
  });

  it('reads an RSS item’s own price, never its shipping’s', async () => {
    const text = rss(`<item><g:id>1</g:id><title><![CDATA[Thé & café]]></title>
      <g:shipping><g:price>4.95 EUR</g:price></g:shipping><g:price>30 EUR</g:price></item>`);
    expect(await rowsOf(text)).toEqual([
      { line: 3, cells: { id: '1', title: 'Thé & café', price: '30 EUR' } },
    ]);
  });

  it('reads all of an item’s product types', async () => {
    const types = '<g:product_type>Gifts</g:product_type><g:product_type>Wine</g:product_type>';
    expect(await cellsOf(rss(`<item>${types}</item>`))).toEqual([{ category: 'Gifts, Wine' }]);
  });

  it('knows Google’s fields under any prefix, and no other namespace’s', async () => {
    const text = `<rss xmlns:gs="http://base.google.com/ns/1.0"><item>
      <c:price>8 EUR</c:price><gs:price currency="GBP">30</gs:price></item></rss>`;
    expect(await cellsOf(text)).toEqual([{ price: 'GBP30' }]);
  });

  it('reads Atom’s link to the page', async () => {
    const text = `\n<feed><entry><g:id>1</g:id><link rel="self" href="https://a.example/1.xml"/>
      <link href="https://a.example/1"/></entry></feed>`;
    expect(await cellsOf(text)).toEqual([{ id: '1', link: 'https://a.example/1' }]);
  });
});

describe('a file that cannot be read', () => {
  const picture = Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108060000', 'hex');
  const endless = 'x'.repeat(3_000_000);

  it.each<[string, string | Buffer, RegExp]>([
    ['cut off within a row', clean.slice(0, -45), /cut off: line 3 stops after 4 of 5/],
    ['cut off within quotes', clean.slice(0, clean.indexOf('Plaid')), /cut off.*line 3/],
    ['cut-off XML', rss('<item><g:id>1</g:id></item>').slice(0, -10), /cut off at line 4/],
    ['a cut-off gzip', gzipSync(clean).subarray(0, -6), /cut-off or damaged gzip/],
    ['broken XML', rss('<item><title>A</item>'), /not well-formed XML, at line 3/],
    ['a picture', picture, /not a product feed/],
    ['one endless line', endless, /not a product feed/],
    ['an endless cell', clean + endless, /too long: the row after line 3/],
    ['endless separators', clean + ','.repeat(3_000_000), /too long/],
    ['an endless element', rss(`<item><title>${endless}</title></item>`), /too long/],
    ['empty', '', /is empty/],
    ['a header alone', 'id,title,price,link,image_link\n', /lists no product/],
    ['short of columns', 'sku;Titel;Prijs\n1;Vaas;9,50\n', /no column for link and picture/],
    ['priced in pounds', clean.replace('price', 'Price (£)'), /no column for price/],
    ['unsure of its price', clean.replace('price', 'price,Price'), /two columns named "price"/],
  ])('is refused when it is %s', async (_fault, content, message) => {
    await expect(rowsOf(content)).rejects.toThrow(message);
  });

  it('is refused when it lacks a column that the operator names', async () => {
    await expect(rowsOf(clean, { columns: [['brand', 'Maker']] })).rejects.toThrow(/"Maker"/);
  });
});
