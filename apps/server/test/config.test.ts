import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { appleConfigSchema } from '../src/auth/apple-identity-verifier';
import { appStoreConfigSchema } from '../src/billing/app-store-verifier';
import { googlePlayConfigSchema } from '../src/billing/google-auth';
import { parseConfig, privateKeySchema, serverConfigSchema } from '../src/config';
import { intervalsConfigSchema } from '../src/providers/adapters/intervals';
import { ouraConfigSchema } from '../src/providers/adapters/oura';
import { stravaConfigSchema } from '../src/providers/adapters/strava';

const CONFIG_SCHEMAS = [
  serverConfigSchema,
  appleConfigSchema,
  appStoreConfigSchema,
  googlePlayConfigSchema,
  intervalsConfigSchema,
  ouraConfigSchema,
  stravaConfigSchema,
];

const exampleEnvironment = parseEnv(
  await readFile(new URL('../../../.env.example', import.meta.url), 'utf8'),
);

describe('.env.example', () => {
  it('lists every server variable', () => {
    const names = CONFIG_SCHEMAS.flatMap(({ shape }) => Object.keys(shape));
    expect(names.filter((name) => !(name in exampleEnvironment))).toEqual([]);
  });

  it('is refused unedited, with the name of each required variable', () => {
    expect(() => parseConfig(serverConfigSchema, exampleEnvironment)).toThrow(
      /DATABASE_URL: Required\s+SMTP_URL: Required\s+MAIL_FROM: Required\s+SECRET_KEY: Required$/,
    );
  });
});

describe('a private key', () => {
  it('can be written on one line', () => {
    expect(privateKeySchema.parse('-----BEGIN PRIVATE KEY-----\\nMIGH')).toBe(
      '-----BEGIN PRIVATE KEY-----\nMIGH',
    );
  });
});
