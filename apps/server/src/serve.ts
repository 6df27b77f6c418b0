import { fileURLToPath } from 'node:url';
import type { FastifyInstance, FastifyListenOptions } from 'fastify';
import { migrateDatabase, type Database } from './database/database';

/** The same relative path holds from `src/` and from the bundle in `dist/`. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates and listens. On SIGINT or SIGTERM, finishes open requests and then closes the database. */
export async function serveApp(
  app: FastifyInstance,
  database: Database,
  address: FastifyListenOptions,
): Promise<void> {
  await migrateDatabase(database, MIGRATIONS_DIRECTORY);
  await app.listen(address);
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  app.log.info({ signal }, 'Shutting down');
  await app.close();
  await database.$client.end();
}
