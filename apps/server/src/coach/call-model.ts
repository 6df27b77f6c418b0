import { WORKOUT_MODEL_TIMEOUT_MS } from '@tracker/core';
import type { z } from 'zod';
import { ApiError } from '../http/api-error';

const MAX_ATTEMPT_COUNT = 2;

type ModelCall = (signal: AbortSignal) => Promise<string>;

function parseOutput<TOutput>(text: string, schema: z.ZodType<TOutput>): TOutput | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function requestValidOutput<TOutput>(
  call: ModelCall,
  schema: z.ZodType<TOutput>,
  signal: AbortSignal,
): Promise<TOutput> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && !signal.aborted; attempt += 1) {
    const output = parseOutput(await call(signal), schema);
    if (output !== null) return output;
  }
  throw new ApiError(
    502,
    'model_invalid_output',
    `The model returned invalid JSON ${MAX_ATTEMPT_COUNT} times`,
  );
}

/** Returns the model's JSON output as `schema`. Invalid output gets one retry; the timeout covers both attempts. */
export async function callModel<TOutput>(call: ModelCall, schema: z.ZodType<TOutput>): Promise<TOutput> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(
        new ApiError(504, 'model_timeout', `The model did not answer within ${WORKOUT_MODEL_TIMEOUT_MS} ms`),
      );
      controller.abort();
    }, WORKOUT_MODEL_TIMEOUT_MS);
  });
  try {
    return await Promise.race([timeout, requestValidOutput(call, schema, controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
