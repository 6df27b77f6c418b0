import { fastify } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

type Handler = (request: Request, query: Record<string, string>) => object | Promise<object>;

/** Serves handlers by `METHOD /path` on loopback, and resets them before each test. Await it at the top level. */
export async function startLoopbackServer() {
  const handlers = new Map<string, Handler>();
  const requests: Request[] = [];

  const app = fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: unknown, body: Buffer) => body);
  app.all('*', async ({ method, url, headers, body, query }) => {
    const request = new Request(origin + url, { method, headers, body });
    requests.push(request.clone());
    const result =
      (await handlers.get(`${method} ${url.split('?')[0]}`)?.(request, query)) ?? createResponse(404);
    return result instanceof Response ? result : Response.json(result);
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(() => {
    handlers.clear();
    requests.length = 0;
  });
  afterAll(() => app.close());

  return {
    /** Configures every provider, with each of its URLs on this server. */
    environment: {
      PUBLIC_URL: 'https://api.example.com/',
      STRAVA_CLIENT_ID: 'client',
      STRAVA_CLIENT_SECRET: 'secret',
      STRAVA_API_URL: `${origin}/api/v3`,
      STRAVA_OAUTH_URL: `${origin}/oauth`,
      OURA_CLIENT_ID: 'client',
      OURA_CLIENT_SECRET: 'secret',
      OURA_API_URL: origin,
      OURA_AUTHORIZE_URL: `${origin}/oauth/authorize`,
      OURA_TOKEN_URL: `${origin}/oauth/token`,
      INTERVALS_CLIENT_ID: 'client',
      INTERVALS_CLIENT_SECRET: 'secret',
      INTERVALS_URL: origin,
    },
    setHandler: (route: string, handle: Handler) => void handlers.set(route, handle),
    listRequests: (route: string) =>
      requests.filter(({ method, url }) => `${method} ${new URL(url).pathname}` === route),
  };
}

export function createResponse(status: number, body: object = {}, headers: Record<string, string> = {}) {
  return Response.json(body, { status, headers });
}

export async function readForm(request: Request) {
  return Object.fromEntries(await request.formData());
}

export function readQuery(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}
