import type { Endpoint } from '@tracker/core';
import type { z } from 'zod';
import { ApiError } from '../../src/data/api-client';

type Handler = (input: unknown, token: string) => unknown;

/** An in-memory API behind the app's real HTTP client. A handler refuses by throwing an `ApiError`. */
export class FakeServer {
  isReachable = true;
  private readonly handlers = new Map<string, Handler>();

  /** Adds or replaces the handler of `endpoint`. */
  setHandler<TInput extends z.ZodType, TOutput extends z.ZodType>(
    endpoint: Endpoint<TInput, TOutput>,
    handle: (input: z.output<TInput>, token: string) => z.output<TOutput> | Promise<z.output<TOutput>>,
  ) {
    this.handlers.set(`${endpoint.method} ${endpoint.path}`, (input, token) =>
      handle(endpoint.input.parse(input), token),
    );
  }

  readonly fetch: typeof fetch = async (info) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const request = info as Request;
    const { pathname, searchParams } = new URL(request.url);
    const input: unknown =
      request.method === 'POST' ? JSON.parse(await request.text()) : Object.fromEntries(searchParams);
    try {
      const handle = this.handlers.get(`${request.method} ${pathname}`);
      if (!handle) throw new ApiError(404, 'not_found', `No handler for ${pathname}`);
      return Response.json(
        await handle(input, request.headers.get('authorization')?.replace('Bearer ', '') ?? ''),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return Response.json({ code: error.code, message: error.message }, { status: error.status });
    }
  };
}
