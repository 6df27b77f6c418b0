import { fileURLToPath } from 'node:url';
import type { FastifyInstance, FastifyListenOptions } from 'fastify';
import { ConfigError } from './config';
import { migrateDatabase } from './database/database';
import { startSyncWorkers } from './providers/sync-link';
import type { Services } from './services';

/** The same relative path holds from `src/` and from the bundle in `dist/`. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

function describeError(error: unknown): string {
  // A failed connection to a host with several addresses has a code, but an empty message.
  const { message, code = 'unknown error' } = error as NodeJS.ErrnoException;
  return message || code;
}

/** Migrates, runs jobs and listens. On SIGINT or SIGTERM, finishes open requests and jobs, then closes the database. */
export async function serveApp(
  app: FastifyInstance,
  services: Services,
  address: FastifyListenOptions,
): Promise<void> {
  const { database, linkJobs } = services;
  await database.$client.query('select 1').catch((error: unknown) => {
    throw new ConfigError('Cannot connect to PostgreSQL', [`DATABASE_URL: ${describeError(error)}`]);
  });
  await migrateDatabase(database, MIGRATIONS_DIRECTORY);
  await startSyncWorkers(services, app.log);
  await app.ready();
  await app.listen(address).catch((error: unknown) => {
    throw new ConfigError('Cannot listen', [`HOST, PORT: ${describeError(error)}`]);
  });
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  app.log.info({ signal }, 'Shutting down');
  await app.close();
  await linkJobs.stopWorkers();
  await database.$client.end();
}
