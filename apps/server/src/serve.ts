import { fileURLToPath } from 'node:url';
import type { FastifyInstance, FastifyListenOptions } from 'fastify';
import { migrateDatabase } from './database/database';
import { startSyncWorkers } from './providers/sync-link';
import type { Services } from './services';

/** The same relative path holds from `src/` and from the bundle in `dist/`. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates, runs jobs and listens. On SIGINT or SIGTERM, finishes open requests and jobs, then closes the database. */
export async function serveApp(
  app: FastifyInstance,
  services: Services,
  address: FastifyListenOptions,
): Promise<void> {
  const { database, linkJobs } = services;
  await migrateDatabase(database, MIGRATIONS_DIRECTORY);
  await startSyncWorkers(services, app.log);
  await app.listen(address);
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  app.log.info({ signal }, 'Shutting down');
  await app.close();
  await linkJobs.stopWorkers();
  await database.$client.end();
}
