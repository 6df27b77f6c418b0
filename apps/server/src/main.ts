// Compiles the schemas of the modules imported after it, which validates a session about three times as fast.
import 'zod/compile';
import { buildApp } from './app';
import { appleConfigSchema, createAppleIdentityVerifier } from './auth/apple-identity-verifier';
import { createSmtpMailer } from './auth/mailer';
import { appStoreConfigSchema, createAppStoreVerifier } from './billing/app-store-verifier';
import { googlePlayConfigSchema } from './billing/google-auth';
import { createGooglePlayVerifier } from './billing/google-play-verifier';
import { rulesWorkoutModel } from './coach/workout-model';
import { ConfigError, parseConfig, serverConfigSchema } from './config';
import { connectDatabase } from './database/database';
import { createKeyring } from './keyring';
import { createConfiguredProviders } from './providers/adapters/configured-providers';
import { createLinkJobs } from './providers/link-jobs';
import { serveApp } from './serve';
import type { Services } from './services';

async function runServer(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const database = connectDatabase(config.DATABASE_URL);
  const services: Services = {
    database,
    getNow: Date.now,
    keyring: createKeyring(config.SECRET_KEY),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityVerifier: process.env.APPLE_SIGN_IN_KEY_ID
      ? createAppleIdentityVerifier(parseConfig(appleConfigSchema, process.env))
      : null,
    receiptVerifiers: {
      appStore: process.env.APP_STORE_APP_ID
        ? createAppStoreVerifier(parseConfig(appStoreConfigSchema, process.env))
        : null,
      googlePlay: process.env.GOOGLE_PLAY_PACKAGE_NAME
        ? createGooglePlayVerifier(parseConfig(googlePlayConfigSchema, process.env))
        : null,
    },
    workoutModel: rulesWorkoutModel,
    providers: createConfiguredProviders(process.env),
    linkJobs: createLinkJobs(database),
  };
  const app = buildApp(services, {
    logger: { level: config.LOG_LEVEL },
    trustedProxies: config.TRUSTED_PROXIES,
  });
  await serveApp(app, services, { host: config.HOST, port: config.PORT });
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
