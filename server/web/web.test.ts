import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { useTestServer } from '../testing/server';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = useTestServer({
  env: {
    PUBLIC_URL: 'https://gifts.example',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
  async seed({ context: { settings } }) {
    settings.webDir = path.join(settings.dataDir, 'web');
    const script = path.join(settings.webDir, '_expo/app-123.js');
    await mkdir(path.dirname(script), { recursive: true });
    await writeFile(path.join(settings.webDir, 'index.html'), '<head></head><div id="root"></div>');
    await writeFile(script, 'start()');
    await writeFile(`${script}.gz`, gzipSync('start()'));
    await writeFile(path.join(settings.dataDir, 'private.txt'), 'not for the web');
  },
});

const get = (url: string, headers = {}) => server.client().send('GET', url, undefined, headers);

it('sends the root to the app, and gives its page for any screen', async () => {
  expect(await get('/')).toMatchObject({ status: 302, headers: { location: '/app/' } });
  for (const url of ['/app/', '/app/events/12']) {
    expect(await get(url)).toMatchObject({
      body: expect.stringContaining('id="root"'),
      headers: { 'cache-control': 'no-cache' },
    });
  }
});

it('serves scripts compressed, to be cached for good', async () => {
  expect((await get('/app/_expo/app-123.js', { 'accept-encoding': 'gzip' })).headers).toMatchObject(
    {
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    },
  );
});

it.each(['/app/_expo/gone.js', '/app/..%2Fprivate.txt', '/app/a%00.js'])(
  'has no file at %s',
  async (url) => {
    expect([400, 403, 404]).toContain((await get(url)).status);
  },
);

it('gives every link the same preview, out of search engines and referrers', async () => {
  const owner = await server.newUser();
  const token = await owner.share((await owner.addEvent({ title: 'Surprise for Léa' })).id);
  const page = await get(`/app/invite/${token}`, { 'accept-language': 'nl-BE' });

  expect(page.body).toContain('og:title" content="Een uitnodiging');
  expect(page.body).toBe((await get('/app/invite/unknown.link', { 'accept-language': 'nl' })).body);
  expect(page.headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
  });
});

it('tells both phone systems which app opens invite links', async () => {
  expect((await get('/.well-known/apple-app-site-association')).body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.giftdiscovery.app'], components: [{ '/': '/app/invite/*' }] },
  ]);
  expect((await get('/.well-known/assetlinks.json')).body).toMatchObject([
    { target: { package_name: 'com.giftdiscovery.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

it("has none of the stand-in's switches", async () => {
  expect((await server.client().send('PUT', '/stand-in', { failWith: 500 })).status).toBe(404);
});
