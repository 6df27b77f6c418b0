import { randomUUID } from 'node:crypto';
import {
  coachThreadEndpoint,
  DAY_MS,
  deleteAccountEndpoint,
  deleteCoachMemoryEndpoint,
  sendCoachMessageEndpoint,
  startTrialEndpoint,
} from '@tracker/core';
import { describe, expect, it, vi } from 'vitest';
import { buildSnapshot } from '../../../packages/core/test/coach-conversation';
import { rulesWorkoutModel } from '../src/coach/workout-model';
import { createTestServer, type TestUser } from './test-server';

const server = await createTestServer();
const lifter = buildSnapshot();

function sendMessage(user: TestUser, text: string, id = randomUUID()) {
  return user.callEndpoint(sendCoachMessageEndpoint, { id, text, viaVoice: false, lifter });
}

async function signInSubscriber(...texts: string[]) {
  const user = await server.signInUser();
  await user.callEndpoint(startTrialEndpoint);
  for (const text of texts) await sendMessage(user, text);
  return user;
}

async function getThread(user: TestUser) {
  return (await user.callEndpoint(coachThreadEndpoint)).body;
}

describe('messages', () => {
  it('stores the message, its reply and the memory', async () => {
    expect(await getThread(await signInSubscriber('no lunges'))).toMatchObject({
      messages: [
        { role: 'user', text: 'no lunges' },
        { role: 'coach', text: 'I’m leaving lunges out of your plan.' },
      ],
      memories: [{ value: 'No lunges' }],
    });
  });

  it('stores concurrent retries of a message once', async () => {
    const user = await signInSubscriber();
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => sendMessage(user, 'hello', id)));
    expect(responses.map(({ body }) => body.messages.length)).toEqual([2, 2, 2]);
  });

  it('keeps text with a NUL character and SQL', async () => {
    const text = "a\u0000'); drop table users; --";
    expect((await getThread(await signInSubscriber(text))).messages[0].text).toBe(text);
  });

  it('refuses 2,001 characters', async () => {
    expect(await sendMessage(await signInSubscriber(), 'a'.repeat(2001))).toMatchObject({
      status: 400,
      body: { field: 'text' },
    });
  });

  it('refuses a user without an entitlement', async () => {
    expect(await sendMessage(await server.signInUser(), 'hello')).toMatchObject({
      status: 403,
      body: { code: 'entitlement_required' },
    });
  });

  it('gives the model the last 30 messages', async () => {
    const coachReply = vi.fn(rulesWorkoutModel.coachReply);
    server.services.workoutModel = { ...rulesWorkoutModel, coachReply };
    await signInSubscriber(...Array<string>(16).fill('hello'));
    expect(coachReply.mock.lastCall![0].messages).toHaveLength(30);
  });

  it('stores nothing when the model fails', async () => {
    server.services.workoutModel = { ...rulesWorkoutModel, coachReply: () => Promise.resolve('invalid') };
    expect(await getThread(await signInSubscriber('no lunges'))).toEqual({ messages: [], memories: [] });
  });
});

describe('memories', () => {
  it('replaces an earlier memory on the same subject', async () => {
    const user = await signInSubscriber('I have 30 minutes', 'make it 45 minutes');
    expect((await getThread(user)).memories).toMatchObject([{ fact: { minutes: 45 } }]);
  });

  it('lets a lapsed user delete a memory', async () => {
    const user = await signInSubscriber('no lunges', 'my knee hurts');
    server.clock.now += 8 * DAY_MS;
    const [deleted, kept] = (await getThread(user)).memories;
    expect((await user.callEndpoint(deleteCoachMemoryEndpoint, { key: deleted.key })).body.memories).toEqual([
      kept,
    ]);
  });

  it('keeps another user’s memory with the same key', async () => {
    const owner = await signInSubscriber('no lunges');
    const { memories } = await getThread(owner);
    await (await signInSubscriber()).callEndpoint(deleteCoachMemoryEndpoint, { key: memories[0].key });
    expect((await getThread(owner)).memories).toEqual(memories);
  });

  it('deletes the thread and the memories with the account', async () => {
    const user = await signInSubscriber('my groin hurts');
    expect(await server.findTablesContaining('groin')).toHaveLength(2);
    await user.callEndpoint(deleteAccountEndpoint);
    expect(await server.findTablesContaining('groin')).toEqual([]);
  });
});
