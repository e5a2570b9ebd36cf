import { existsSync } from 'node:fs';
import path from 'node:path';

import envPaths from 'env-paths';
import * as z from 'zod';

import type { Retailer } from '@gift-discovery/domain/vocabulary';

import { OperatorError } from './operator-error';
import { packaged } from './paths';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  backupDir: string;
  webDir: string;
  databaseUrl: string | undefined;
  /** An origin with no trailing slash. Without it, links use the address that a request came to. */
  publicUrl: string | undefined;
  supportEmail: string;
  reauthSeconds: number;
  rateLimitScale: number;
  /** Addresses or ranges of the proxies whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  retailerNames: Record<Retailer, string>;
  appId: string;
  appleTeamId: string | undefined;
  androidFingerprints: string[];
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));
}

const origin = z
  .url({ protocol: /^https?$/, abort: true })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.href === `${url.origin}/`,
    'must be an origin, such as https://gifts.example',
  )
  .transform((url) => url.origin);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be addresses or ranges');

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
    .refine(
      (url) => URL.canParse(url),
      'is not an address: percent-encode any # / ? or @ in its password',
    )
    .optional(),
  PUBLIC_URL: origin.optional(),
  SUPPORT_EMAIL: z.email().optional(),
  REAUTH_SECONDS: z.coerce.number('must be a number').min(0).default(300),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive().default(1),
  TRUSTED_PROXIES: listOf(proxy).default([]),
  RETAILER_A_NAME: z.string().default('Boutique A'),
  RETAILER_B_NAME: z.string().default('Boutique B'),
  APP_ID: z.string().default('com.giftdiscovery.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals or digits')
    .optional(),
  ANDROID_FINGERPRINTS: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, as AB:CD:…'),
  ).default([]),
});

const requiredInProduction = ['DATABASE_URL', 'PUBLIC_URL', 'SUPPORT_EMAIL'] as const;

function defaultDataDir(): string {
  const isCheckout = existsSync(packaged('mobile'));
  return isCheckout ? packaged('.data') : envPaths('gift-discovery', { suffix: '' }).data;
}

function refuse(problems: string[]): never {
  throw new OperatorError(['These settings need mending:', ...problems].join('\n  '));
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) refuse(error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`));

  const missing =
    env.NODE_ENV === 'production' ? requiredInProduction.filter((name) => !env[name]) : [];
  if (missing.length > 0) refuse(missing.map((name) => `${name}: is required in production`));

  const dataDir = path.resolve(env.DATA_DIR ?? defaultDataDir());
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    backupDir: path.resolve(env.BACKUP_DIR ?? path.join(dataDir, 'backups')),
    webDir: packaged('dist/web'),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    supportEmail: env.SUPPORT_EMAIL ?? 'support@gift-discovery.example',
    reauthSeconds: env.REAUTH_SECONDS,
    rateLimitScale: env.RATE_LIMIT_SCALE,
    trustedProxies: env.TRUSTED_PROXIES,
    retailerNames: { retailerA: env.RETAILER_A_NAME, retailerB: env.RETAILER_B_NAME },
    appId: env.APP_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidFingerprints: env.ANDROID_FINGERPRINTS,
  };
}
