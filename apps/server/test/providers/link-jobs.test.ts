import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@tracker/core';
import { afterEach, expect, it, vi } from 'vitest';
import { createLinkJobs, type LinkJobs } from '../../src/providers/link-jobs';
import { saveLink } from '../../src/providers/links';
import { providerLinks } from '../../src/providers/tables';
import { createTestServer } from '../test-server';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = await createTestServer();
const instances: LinkJobs[] = [];

afterEach(() => Promise.all(instances.splice(0).map((jobs) => jobs.stopWorkers())));

async function startInstance(syncLink = vi.fn(async () => undefined)) {
  const jobs = createLinkJobs(server.services.database);
  instances.push(jobs);
  await jobs.startWorkers({ syncLink, enqueueDueLinks: async () => undefined, reportError: vi.fn() });
  return jobs;
}

function waitUntilJobEnds(linkId: string) {
  return vi.waitUntil(async () => (await server.findTablesContaining(linkId)).length === 0, WAIT_OPTIONS);
}

it('runs one job for a link that another instance enqueues during the job', async () => {
  const linkId = randomUUID();
  const syncLink = vi.fn(() => second.enqueueJobs([linkId]));
  const [first, second] = await Promise.all([startInstance(syncLink), startInstance(syncLink)]);
  await first.enqueueJobs([linkId]);
  await waitUntilJobEnds(linkId);
  expect(syncLink.mock.calls).toEqual([[linkId]]);
});

it('accepts a new job for a link after one that threw', async () => {
  const linkId = randomUUID();
  const syncLink = vi.fn().mockRejectedValue(new Error('Connection lost'));
  const jobs = await startInstance(syncLink);
  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    await jobs.enqueueJobs([linkId]);
    await waitUntilJobEnds(linkId);
  }
  expect(syncLink).toHaveBeenCalledTimes(2);
});

it('finishes the running job before it stops', async () => {
  const linkId = randomUUID();
  let finishSync;
  const jobs = await startInstance(vi.fn(() => new Promise((resolve) => (finishSync = resolve))));
  await jobs.enqueueJobs([linkId]);
  await vi.waitUntil(() => finishSync, WAIT_OPTIONS);
  setTimeout(finishSync, 200);
  await jobs.stopWorkers();
  expect(await server.findTablesContaining(linkId)).toEqual([]);
});

it('leaves no link or job row after account deletion', async () => {
  server.services.linkJobs = await startInstance();
  await server.services.linkJobs.stopWorkers();
  const user = await server.signInUser();
  await saveLink(server.services, user.userId, 'oura', {
    accessToken: 'a1',
    refreshToken: null,
    expiresInSec: null,
  });
  const [link] = await server.services.database.select().from(providerLinks);
  expect(await server.findTablesContaining(link.id)).toContain('pgboss.job');
  await user.callEndpoint(deleteAccountEndpoint);
  expect(await server.findTablesContaining(link.id)).toEqual([]);
});
