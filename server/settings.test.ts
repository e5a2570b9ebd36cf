import { expect, it } from 'vitest';

import { readSettings } from './settings';

it('defaults to loopback and the embedded database, and takes an empty value as unset', () => {
  expect(readSettings({ PORT: '', DATA_DIR: '/data' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    backupDir: '/data/backups',
    trustedProxies: [],
  });
});

it('names every setting that production lacks', () => {
  expect(() => readSettings({ NODE_ENV: 'production' })).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*SUPPORT_EMAIL/s,
  );
});

it('drops the trailing slash of the public address', () => {
  expect(readSettings({ PUBLIC_URL: 'https://Gifts.example/' }).publicUrl).toBe(
    'https://gifts.example',
  );
});

it.each([
  ['PORT', 'http'],
  ['PUBLIC_URL', 'gifts.example'],
  ['PUBLIC_URL', 'https://gifts.example/app'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['DATABASE_URL', 'postgres://gifts:p#ss@localhost/gifts'],
  ['TRUSTED_PROXIES', 'true'],
  ['ANDROID_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name}:`);
});
