import { pullEndpoint } from '@tracker/core';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../src/data/api-client';

describe('callEndpoint', () => {
  it('times out when the response body stalls', async () => {
    const api = createApiClient({
      apiUrl: 'http://localhost',
      fetch: () => Promise.resolve(new Response(new ReadableStream())),
    });
    await expect(api.callEndpoint(pullEndpoint, { cursor: 0 }, { timeoutMs: 10 })).rejects.toThrow(
      'timed out',
    );
  });
});
