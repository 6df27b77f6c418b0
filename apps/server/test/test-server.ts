import { randomInt, randomUUID } from 'node:crypto';
import { requestCodeEndpoint, verifyCodeEndpoint, type ApiErrorBody, type Endpoint } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { afterAll, beforeEach } from 'vitest';
import type { z } from 'zod';
import { dropDatabase, ensureDatabase } from '../dev/databases';
import { createFakeMailer } from '../dev/fake-mailer';
import { createDevServices } from '../dev/services';
import { buildApp } from '../src/app';
import { migrateDatabase } from '../src/database/database';
import { MIGRATIONS_DIRECTORY } from '../src/serve';
import type { Services } from '../src/services';

interface RequestOptions {
  token?: string;
  ipAddress?: string;
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

function createIpAddress() {
  return `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

/**
 * Builds the real app on a new database for one test file. Await it at the top level.
 * `clock.now` and changes to `services` are reset before each test.
 */
export async function createTestServer(overrides: Partial<Services> = {}) {
  const databaseName = `strength_tracker_test_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const mailer = createFakeMailer();
  const clock = { now: NOW };
  const logLines: string[] = [];
  const initialServices = {
    ...createDevServices(databaseUrl, mailer),
    getNow: () => clock.now,
    ...overrides,
  };
  const services: Services = { ...initialServices };
  await migrateDatabase(services.database, MIGRATIONS_DIRECTORY);
  const app = buildApp(services, { logger: { stream: { write: (line) => logLines.push(line) } } });

  beforeEach(() => {
    clock.now = NOW;
    Object.assign(services, initialServices);
  });
  afterAll(async () => {
    await app.close();
    await initialServices.database.$client.end();
    await dropDatabase(databaseName);
  });

  function injectRequest(
    { method, path }: Endpoint,
    input: object = {},
    { token, ipAddress = createIpAddress() }: RequestOptions = {},
  ) {
    return app.inject({
      method,
      url: path,
      remoteAddress: ipAddress,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      ...(method === 'POST' ? { body: input } : { query: input as Record<string, string> }),
    });
  }

  async function callEndpoint<TOutput extends z.ZodType>(
    endpoint: Endpoint<z.ZodType, TOutput>,
    input?: object,
    options?: RequestOptions,
  ) {
    const response = await injectRequest(endpoint, input, options);
    return { status: response.statusCode, body: response.json<z.output<TOutput> & Partial<ApiErrorBody>>() };
  }

  async function requestCode(email: string) {
    await callEndpoint(requestCodeEndpoint, { email });
    return mailer.getLatestCode(email) ?? '';
  }

  async function signInUser(email = createEmail()) {
    const { body } = await callEndpoint(verifyCodeEndpoint, { email, code: await requestCode(email) });
    const callAsUser: typeof callEndpoint = (endpoint, input) =>
      callEndpoint(endpoint, input, { token: body.token });
    return { email, userId: body.userId, token: body.token, callEndpoint: callAsUser };
  }

  /** Returns the rows that contain `text`, by the name of their table in any schema. */
  async function findRowsContaining(text: string) {
    const pool = services.database.$client;
    const { rows: tables } = await pool.query<{ name: string }>(
      `select format('%I.%I', schemaname, tablename) as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema') order by name`,
    );
    const rowsByTable: Record<string, unknown[]> = {};
    for (const { name } of tables) {
      const { rows } = await pool.query(
        `select entry::text from ${name} as entry where strpos(entry::text, $1) > 0 order by 1`,
        [text],
      );
      if (rows.length > 0) rowsByTable[name] = rows;
    }
    return rowsByTable;
  }

  return {
    app,
    services,
    databaseUrl,
    clock,
    mailer,
    logLines,
    injectRequest,
    callEndpoint,
    requestCode,
    signInUser,
    findRowsContaining,
    findTablesContaining: async (text: string) => Object.keys(await findRowsContaining(text)),
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signInUser']>>;
