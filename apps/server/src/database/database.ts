import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A dropped connection emits `error`, which ends the process unless it has a listener.
  // The pool replaces the connection, and a query that was using it rejects.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Holds an advisory lock, so that instances that start together migrate once. */
export async function migrateDatabase(database: Database, migrationsDirectory: string): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
