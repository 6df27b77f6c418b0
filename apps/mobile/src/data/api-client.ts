import { apiErrorSchema, SECOND_MS, type Endpoint } from '@tracker/core';
import ky from 'ky';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

/** The API refused the request. Any other rejection means that the API was not reached. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface ApiClient {
  callEndpoint<TInput extends z.ZodType, TOutput extends z.ZodType>(
    endpoint: Endpoint<TInput, TOutput>,
    input: z.input<TInput>,
    options?: { timeoutMs?: number },
  ): Promise<z.output<TOutput>>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  token?: string;
  /** After it aborts, every call rejects, so that a late response writes nothing to a closed account. */
  signal?: AbortSignal;
  onTokenRefused?: () => void;
}

export function createApiClient({
  apiUrl,
  fetch,
  token,
  signal,
  onTokenRefused,
}: ApiClientOptions): ApiClient {
  const client = ky.create({
    prefixUrl: apiUrl,
    headers: token === undefined ? {} : { authorization: `Bearer ${token}` },
    throwHttpErrors: false,
    retry: { limit: 1, methods: ['get'] },
  });
  return {
    async callEndpoint({ method, path, output }, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const payload =
        method === 'POST' ? { json: input } : { searchParams: input as Record<string, string | number> };
      let body: unknown;
      const response = await client(path.slice(1), {
        method,
        ...payload,
        timeout: timeoutMs,
        // ky's timeout ends when this resolves, so a body read after it could stall without limit.
        async fetch(request, init) {
          const fetchedResponse = await fetch(request, init);
          body = await fetchedResponse.json();
          return fetchedResponse;
        },
      });
      signal?.throwIfAborted();
      if (response.ok) return output.parse(body);
      // A 401 from a captive portal or a proxy fails this parse, so it does not sign the user out.
      const { code, message } = apiErrorSchema.parse(body);
      if (code === 'invalid_token') onTokenRefused?.();
      throw new ApiError(response.status, code, message);
    },
  };
}

/** Returns user-facing text for a failed request; `messagesByCode` covers the refusals that the caller expects. */
export function describeRequestError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (!(error instanceof ApiError)) return 'We couldn’t connect. Check your connection and try again.';
  return messagesByCode[error.code] ?? 'Something went wrong on our side. Try again in a moment.';
}
