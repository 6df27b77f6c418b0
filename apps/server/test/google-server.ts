import { fastify } from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { afterAll, beforeEach } from 'vitest';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.tracker/purchases';
const ACCESS_TOKEN = 'access-token';

/** Serves Google's token endpoint, key set and Android Publisher API on loopback. Await it at the top level. */
export async function startGoogleServer() {
  const googleKeys = await generateKeyPair('RS256');
  const serviceAccountKeys = await generateKeyPair('RS256', { extractable: true });
  const variables = {
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.tracker',
    GOOGLE_PLAY_CLIENT_EMAIL: 'api@example.com',
    GOOGLE_PLAY_PRIVATE_KEY: (await exportPKCS8(serviceAccountKeys.privateKey)).replaceAll('\n', '\\n'),
    GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
    GOOGLE_PLAY_PUSH_AUDIENCE: 'tracker-events',
  };
  const purchases = new Map<string, object>();
  const acknowledgedTokens: string[] = [];
  const failingMethods = new Set<string>();

  const app = fastify();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: unknown, text: string) => new URLSearchParams(text),
  );
  app.addHook('onRequest', async ({ url, method, headers }, reply) => {
    if (!url.startsWith(PURCHASES_PATH)) return;
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.status(401).send();
    if (failingMethods.has(method)) return reply.status(503).send();
  });
  app.get('/certs', async () => ({ keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'key-1' }] }));
  app.post<{ Body: URLSearchParams }>('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion') ?? '', serviceAccountKeys.publicKey, {
      issuer: variables.GOOGLE_PLAY_CLIENT_EMAIL,
      audience: `${origin}/token`,
    });
    const isValidGrant =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValidGrant ? { access_token: ACCESS_TOKEN, expires_in: 3599 } : reply.status(400).send();
  });
  app.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => purchases.get(params.token) ?? reply.status(400).send(),
  );
  app.post<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    async ({ params }, reply) => {
      acknowledgedTokens.push(params.token);
      return reply.status(204).send();
    },
  );
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(() => failingMethods.clear());
  afterAll(() => app.close());

  function signPushToken(claims: JWTPayload = {}, privateKey = googleKeys.privateKey) {
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: variables.GOOGLE_PLAY_PUSH_AUDIENCE,
      email: variables.GOOGLE_PLAY_PUSH_EMAIL,
      email_verified: true,
      exp: Date.now() / 1000 + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
      .sign(privateKey);
  }

  const urls = { api: origin, token: `${origin}/token`, keySet: `${origin}/certs` };
  return { variables, urls, purchases, acknowledgedTokens, failingMethods, signPushToken };
}
