import {
  buildWorkoutRequest,
  generateWorkout,
  generateWorkoutEndpoint,
  startTrialEndpoint,
} from '@tracker/core';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildLifter } from '../../../packages/core/test/plan-builders';
import { callModel } from '../src/coach/call-model';
import { createFakeWorkoutModel } from './fake-workout-model';
import { createTestServer } from './test-server';

const server = await createTestServer();
const request = buildWorkoutRequest(buildLifter());

async function generateAsSubscriber(input: object = request) {
  const user = await server.signInUser();
  await user.callEndpoint(startTrialEndpoint);
  return user.callEndpoint(generateWorkoutEndpoint, input);
}

afterEach(() => vi.useRealTimers());

describe('workout generation', () => {
  it('returns the plan of the rules engine', async () => {
    expect(await generateAsSubscriber()).toEqual({ status: 200, body: generateWorkout(request) });
  });

  it('refuses a user without an entitlement', async () => {
    const user = await server.signInUser();
    expect(await user.callEndpoint(generateWorkoutEndpoint, request)).toMatchObject({
      status: 403,
      body: { code: 'entitlement_required' },
    });
  });

  it('names an invalid field', async () => {
    const response = await generateAsSubscriber({
      ...request,
      constraints: { ...request.constraints, timeLimitMin: 0 },
    });
    expect(response).toMatchObject({ status: 400, body: { field: 'constraints.timeLimitMin' } });
  });

  it.each(['{"exercises": [', '{"exercises": "squats"}'])('retries after the output %s', async (output) => {
    server.services.workoutModel = createFakeWorkoutModel(output);
    expect((await generateAsSubscriber()).body).toEqual(generateWorkout(request));
  });

  it('does not retry a second time', async () => {
    server.services.workoutModel = createFakeWorkoutModel('invalid', 'invalid');
    expect(await generateAsSubscriber()).toMatchObject({
      status: 502,
      body: { code: 'model_invalid_output' },
    });
  });
});

describe('callModel', () => {
  it('aborts the model and rejects with a 504 after 20 s', async () => {
    vi.useFakeTimers();
    const call = vi.fn(
      (signal: AbortSignal) => new Promise<string>((resolve) => (signal.onabort = () => resolve(''))),
    );
    const result = callModel(call, generateWorkoutEndpoint.output).catch((error: unknown) => error);
    const [signal] = call.mock.calls[0];
    await vi.advanceTimersByTimeAsync(19_999);
    expect(signal.aborted).toBe(false);
    await vi.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
    expect(await result).toMatchObject({ statusCode: 504, code: 'model_timeout' });
  });
});
