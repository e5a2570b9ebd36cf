import path from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { productSchema } from '@gift-discovery/domain/api/products';

import { item, items, useFeedFiles } from '../catalog/testing/feeds';
import { useTestServer } from '../testing/server';
import { operatorProgram, runProgram } from './program';
import type { Shell } from './shell';

const server = useTestServer();
const save = useFeedFiles();
const forFrance = ['--retailer', 'retailerA', '--countries', 'fr', '--confirm'];

async function catalog(args: string[], cwd = '/') {
  const [out, err] = [new PassThrough(), Object.assign(new PassThrough(), { isTTY: true })];
  const printed = Promise.all([text(out), text(err)]);
  const { signal } = new AbortController();
  const shell: Shell = { cwd, out, err, signal, withContext: (work) => work(server.context) };
  const exitCode = await runProgram(operatorProgram(shell), ['catalog', ...args], shell);
  out.end();
  err.end();
  const [output, complaint] = await printed;
  return { exitCode, output, complaint };
}

describe('catalog import', () => {
  it('shows progress, sums up, and reaches a running server’s deck', async () => {
    const user = await server.newUser();
    expect(await user.list('/products')).toEqual([]);
    const file = await save([item('a', { Maker: 'Lueur' }), item('b', { price: '1.299' })]);
    const args = ['import', path.basename(file), ...forFrance, '--column', 'brand=maker'];
    const { exitCode, output, complaint } = await catalog(args, path.dirname(file));

    expect(exitCode).toBe(0);
    expect(complaint).toMatch(/\d+% reading/);
    expect(output).toMatch(/Skipped 1: the price is unclear.*\n {2}line 3 "1.299"/);
    expect(output).toContain('1 added, 0 changed, 0 unchanged, 0 withdrawn');
    await vi.waitFor(
      async () => expect(await user.list('/products')).toMatchObject([{ brand: 'Lueur' }]),
      { timeout: 60_000 },
    );
  });

  it.each([
    [['/no/such/feed.csv', ...forFrance], /no file at/],
    [['feed.csv', '--retailer', 'retailerC', '--countries', 'FR'], /retailerA, retailerB/],
    [['feed.csv', '--retailer', 'retailerA', '--countries', 'FR,NL'], /FR,BE/],
    [['feed.csv', ...forFrance, '--column', 'colour=Kleur'], /FIELD=NAME/],
    [['feed.csv', ...forFrance, '--encoding', 'morse'], /utf-8/],
  ])('refuses %j', async (args, message) => {
    const { exitCode, complaint } = await catalog(['import', ...args]);
    expect(exitCode).toBe(1);
    expect(complaint).toMatch(message);
  });

  it('tags with an edited copy of the rules that "catalog rules" prints', async () => {
    const { output } = await catalog(['rules']);
    const rules = await save(`${output}\n- name: Ours\n  words: gift\n  onlyOccasions: eid\n`);
    await catalog(['import', await save([item('a')]), ...forFrance, '--rules', rules]);
    expect(JSON.parse((await catalog(['export'])).output).occasions).toEqual(['eid']);
  });
});

it('tells of a failing database without its query or a stack', async () => {
  const { db } = server.context;
  await db.execute(sql`alter table products add constraint cheap check (title <> 'Gift dear')`);
  const { complaint } = await catalog(['import', await save([item('dear')]), ...forFrance]);
  expect(complaint).toMatch(/The database failed: .*"cheap"\n$/);
});

it('exports each active product as a line of JSON, sorted by id', async () => {
  await catalog(['import', await save(items(2100)), ...forFrance]);
  const lines = (await catalog(['export'])).output.trimEnd().split('\n');
  const ids = lines.map((line) => productSchema.parse(JSON.parse(line)).id);
  expect(ids).toHaveLength(2100);
  expect(ids).toEqual([...new Set(ids)].sort());
});

it('marks the thin spots of the catalog’s coverage', async () => {
  const tags = { occasions: 'valentines', relationships: 'partner' };
  await catalog(['import', await save([item('a', tags), item('b', tags)]), ...forFrance]);
  const { output } = await catalog(['coverage', '--minimum', '2']);
  expect(output.match(/^valentines.*/gm)?.map((line) => line.split(/ +/).join(' '))).toEqual([
    'valentines 2 - - - - - 0!',
    'valentines 0! - - - - - 0!',
  ]);
});
