import { randomUUID } from 'node:crypto';
import {
  createTrackChunks,
  pushEndpoint,
  sendCoachMessageEndpoint,
  startTrialEndpoint,
  type SyncDocument,
} from '@tracker/core';
import { buildDocument, buildLiftSession, buildSession, NOW } from '@tracker/core/test';
import { buildSnapshot } from '@tracker/core/test/coach-conversation';
import { describe, expect, it } from 'vitest';
import { createTestServer } from './test-server';

const user = await (await createTestServer()).signInUser();
await user.callEndpoint(startTrialEndpoint);

// Each of these returns the message of the refusal, or undefined when the server accepts the input.

async function pushDocuments(documents: SyncDocument[], padding = '') {
  const { body } = await user.callEndpoint(pushEndpoint, { documents, padding });
  return body.message ?? body.results.find((result) => result.status === 'rejected')?.error;
}

function pushBytes(byteCount: number) {
  return pushDocuments([], 'x'.repeat(byteCount - JSON.stringify({ documents: [], padding: '' }).length));
}

function pushSessions(sessionCount: number) {
  return pushDocuments(Array.from({ length: sessionCount }, () => buildDocument('session', buildSession())));
}

function pushSets(setCount: number) {
  return pushDocuments([buildDocument('session', buildLiftSession('back-squat', Array(setCount).fill({})))]);
}

function pushNote(length: number) {
  return pushDocuments([buildDocument('session', buildSession({ notes: 'x'.repeat(length) }))]);
}

async function sendCoachMessage(length: number) {
  const message = { id: randomUUID(), text: 'x'.repeat(length), viaVoice: false, lifter: buildSnapshot() };
  return (await user.callEndpoint(sendCoachMessageEndpoint, message)).body.message;
}

describe.each([
  [5 * 1024 * 1024, 'bytes per request', pushBytes],
  [200, 'documents per push', pushSessions],
  [1000, 'sets per session', pushSets],
  [10_000, 'characters per note', pushNote],
  [2000, 'characters per coach message', sendCoachMessage],
])('the limit of %i %s', (limit, _unit, sendInput) => {
  it('can be reached', async () => {
    expect(await sendInput(limit)).toBeUndefined();
  });

  it('is named in the refusal of one more', async () => {
    expect(await sendInput(limit + 1)).toContain(String(limit));
  });
});

it('accepts every chunk of a 48-hour track', async () => {
  const samples = Array.from({ length: 48 * 3600 }, (_, second) => ({
    t: NOW + second * 1000,
    distanceM: second * 7,
  }));
  const chunks = createTrackChunks(randomUUID(), [samples]);
  const refusals = await Promise.all(chunks.map((chunk) => pushDocuments([buildDocument('track', chunk)])));
  expect(new Set(refusals)).toEqual(new Set([undefined]));
});
