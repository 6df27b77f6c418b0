import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { requestCodeEndpoint, verifyCodeEndpoint } from '@tracker/core';
import { createApiClient } from '../../../mobile/src/data/api-client';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { startSmtpInbox } from '../smtp-inbox';
import { buildBundle } from './bundle';
import { spawnServer, type ServerProcess } from './server-process';

/** Builds the production bundle and gives it a new database and an SMTP server on loopback. */
export async function createDeployment() {
  const bundle = await buildBundle();
  const databaseName = `strength_tracker_test_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startSmtpInbox();
  const servers: ServerProcess[] = [];
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'codes@example.com',
    SECRET_KEY: randomUUID(),
    HOST: '127.0.0.1',
    PORT: '0',
  };

  function startServer(overrides: NodeJS.ProcessEnv = {}) {
    const server = spawnServer(bundle.path, { ...environment, ...overrides });
    servers.push(server);
    return server;
  }

  async function requestCode(apiUrl: string, email: string) {
    await createApiClient({ apiUrl, fetch }).callEndpoint(requestCodeEndpoint, { email });
    return /^Subject: (\d+)/m.exec(inbox.getLatestMessage(email))?.[1] ?? '';
  }

  async function signInUser(apiUrl: string) {
    const email = `${randomUUID()}@example.com`;
    const code = await requestCode(apiUrl, email);
    return createApiClient({ apiUrl, fetch }).callEndpoint(verifyCodeEndpoint, { email, code });
  }

  async function close() {
    await Promise.all(servers.map((server) => server.stopServer('SIGKILL')));
    await Promise.all([inbox.close(), dropDatabase(databaseName), rm(bundle.path)]);
  }

  return { bundle, databaseUrl, startServer, requestCode, signInUser, close };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
