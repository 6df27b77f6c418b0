import { SECOND_MS, type LinkError } from '@tracker/core';
import ky, { type Options } from 'ky';
import type { z } from 'zod';
import { ProviderError } from '../fitness-provider';

export const PROVIDER_TIMEOUT_MS = 20 * SECOND_MS;

const REASONS_BY_STATUS: Record<number, LinkError> = { 401: 'revoked', 403: 'forbidden', 429: 'rateLimited' };

export interface ProviderResponse extends Pick<Response, 'ok' | 'status' | 'headers'> {
  /** The URL without its query, which can contain a token. */
  endpoint: string;
  text: string;
}

interface RequestOptions extends Pick<Options, 'method' | 'searchParams' | 'body' | 'json'> {
  authorization?: string;
}

export type SendRequest = (endpoint: string, options: RequestOptions) => Promise<ProviderResponse>;

/** `timeoutMs` includes reading the body. There are no retries, because the link's backoff repeats the sync. */
export function createRequestSender(timeoutMs: number): SendRequest {
  return async (endpoint, { authorization, ...options }) => {
    try {
      const response = await ky(endpoint, {
        ...options,
        headers: { authorization, 'user-agent': 'StrengthTracker/1.0' },
        signal: AbortSignal.timeout(timeoutMs),
        timeout: timeoutMs,
        retry: 0,
        throwHttpErrors: false,
      });
      const { ok, status, headers } = response;
      return { endpoint, ok, status, headers, text: await response.text() };
    } catch (error) {
      throw new ProviderError('unavailable', `${endpoint} failed with ${(error as Error).name}`);
    }
  };
}

export function requireSuccess({ endpoint, ok, status, headers }: ProviderResponse): void {
  if (!ok)
    throw new ProviderError(
      REASONS_BY_STATUS[status] ?? 'unavailable',
      `${endpoint} returned ${status}`,
      headers,
    );
}

export function parseResponse<TBody>(response: ProviderResponse, schema: z.ZodType<TBody>): TBody {
  requireSuccess(response);
  try {
    return schema.parse(JSON.parse(response.text));
  } catch {
    // A parser's message quotes the body, which can contain a token.
    throw new ProviderError('unavailable', `${response.endpoint} returned an unexpected body`);
  }
}

/** True when sending the same content again would fail again. */
export function isContentRejected({ status }: ProviderResponse): boolean {
  return [400, 409, 413, 415, 422].includes(status);
}

/** Skips the records that do not match `schema`, so that one of them cannot block an import. */
export function parseRecords<TRecord>(records: readonly unknown[], schema: z.ZodType<TRecord>): TRecord[] {
  return records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
}
