import { fastifyCors } from '@fastify/cors';
import { buildApp } from '../src/app';
import { serveApp } from '../src/serve';
import { ensureDatabase } from './databases';
import { addDemoAccounts } from './demo/seed-demo-account';
import { createFakeMailer } from './fake-mailer';
import { createDevServices } from './services';

const mailer = createFakeMailer((mail) => {
  console.log(`\nMail to ${mail.to}: ${mail.subject}\n`);
});
const databaseUrl = await ensureDatabase(process.env.DEV_DATABASE_NAME ?? 'strength_tracker_dev');
const services = addDemoAccounts(createDevServices(databaseUrl, mailer));

// Trusting loopback lets each end-to-end test present its own IP address to the sign-in limits.
const app = buildApp(services, { logger: { level: 'warn' }, trustedProxies: 'loopback' });

// The browser preview is served from Metro's origin.
await app.register(fastifyCors, {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ['GET', 'POST', 'DELETE'],
});

// End-to-end tests read the sign-in code here. Other machines on the network cannot.
app.get<{ Params: { email: string } }>('/dev/sign-in-codes/:email', (request) => ({
  code: request.socket.remoteAddress === '127.0.0.1' ? mailer.getLatestCode(request.params.email) : undefined,
}));

await serveApp(app, services, { host: '0.0.0.0', port: Number(process.env.DEV_API_PORT ?? 3000) });
