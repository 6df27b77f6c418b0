import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { isBuiltin } from 'node:module';
import { createServer, type AddressInfo } from 'node:net';
import { pullEndpoint, pushEndpoint } from '@tracker/core';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import corePackage from '../../../../packages/core/package.json';
import { createApiClient } from '../../../mobile/src/data/api-client';
import serverPackage from '../../package.json';
import { createDeployment } from './deployment';

const deployment = await createDeployment();
afterAll(deployment.close);

/** Returns the port of a loopback listener that closes every connection. */
async function occupyPort() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return (listener.address() as AddressInfo).port;
}

describe('the bundle', () => {
  const { inputs, outputs } = deployment.bundle.metafile;

  it('contains no module from dev/ or test/', () => {
    expect(Object.keys(inputs).filter((path) => /(^|\/)(dev|test)\//.test(path))).toEqual([]);
  });

  it('imports only production dependencies', () => {
    const importedPackages = Object.values(outputs)
      .flatMap(({ imports }) => imports)
      .filter(({ path }) => !isBuiltin(path))
      .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)![0]);
    const dependencies = { ...corePackage.dependencies, ...serverPackage.dependencies };
    expect(importedPackages.filter((name) => !(name in dependencies))).toEqual([]);
  });

  it('signs a user in with only PostgreSQL and SMTP', async () => {
    const apiUrl = await deployment.startServer().waitForUrl();
    const { token } = await deployment.signInUser(apiUrl);
    const page = await createApiClient({ apiUrl, fetch, token }).callEndpoint(pullEndpoint, { cursor: 0 });
    expect(page.documents).toEqual([]);
  });
});

describe('a failed start', () => {
  async function expectOneMessage(variableName: string, value: string) {
    expect(await deployment.startServer({ [variableName]: value }).waitForExit()).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(new RegExp(`^.*\\n.*${variableName}.*\\n$`)),
    });
  }

  it.each([
    ['SECRET_KEY', ''],
    ['PORT', 'http'],
    ['TRUSTED_PROXIES', 'true'],
  ])('names %s when its value is "%s"', expectOneMessage);

  it('names DATABASE_URL when the database is unreachable', async () => {
    await expectOneMessage('DATABASE_URL', `postgres://tracker@127.0.0.1:${await occupyPort()}/tracker`);
  });

  it('names PORT when the port is in use', async () => {
    await expectOneMessage('PORT', String(await occupyPort()));
  });

  it('prints no database password', async () => {
    const DATABASE_URL = `postgres://tracker:hunter2@127.0.0.1:${await occupyPort()}/tracker`;
    const { errorOutput } = await deployment.startServer({ DATABASE_URL }).waitForExit();
    expect(errorOutput).not.toContain('hunter2');
  });
});

describe('SIGTERM during a request', () => {
  /** Sends the body of a push after the server has stopped listening, and keeps the connection open. */
  async function terminateDuringPush() {
    const server = deployment.startServer();
    const apiUrl = await server.waitForUrl();
    const { token } = await deployment.signInUser(apiUrl);
    const pushRequest = request(apiUrl + pushEndpoint.path, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(pushRequest, 'continue');

    const exit = server.stopServer('SIGTERM');
    await vi.waitFor(() => expect(fetch(apiUrl)).rejects.toThrow(), { timeout: 10_000 });
    const [response] = await once(pushRequest.end(JSON.stringify({ documents: [] })), 'response');
    return { status: response.resume().statusCode, exit };
  }

  it('lets the request finish', async () => {
    expect((await terminateDuringPush()).status).toBe(200);
  });

  it('ends the process without waiting for the keep-alive timeout', async () => {
    const { exit } = await terminateDuringPush();
    expect(await exit).toEqual({ exitCode: 0, errorOutput: '' });
  });
});
