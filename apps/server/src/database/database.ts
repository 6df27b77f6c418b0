import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** PostgreSQL then releases the locks of an instance that lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

type Connection = NodePgDatabase & { $client: pg.PoolClient };

/** A connection with an open transaction. */
export type Transaction = Omit<Connection, 'transaction'>;

export interface Database extends Omit<NodePgDatabase, 'transaction'> {
  $client: pg.Pool;
  transaction<TResult>(run: (transaction: Transaction) => Promise<TResult>): Promise<TResult>;
}

/** A pool client keeps its `Connection`, and so its prepared queries, across transactions. */
const connections = new WeakMap<pg.PoolClient, Connection>();

/** Replaces Drizzle's pool transaction, which never releases its client when `BEGIN` fails. */
async function runTransaction<TResult>(
  pool: pg.Pool,
  run: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  const client = await pool.connect();
  const connection = connections.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
  connections.set(client, connection);
  try {
    return await connection.transaction(() => run(connection));
  } finally {
    client.release();
  }
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A dropped connection emits `error`, which ends the process unless it has a listener.
  // The pool replaces the connection, and a query that was using it rejects.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  const transaction: Database['transaction'] = (run) => runTransaction(pool, run);
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), { transaction });
}

/** Calls `run` on one instance at a time. */
export async function runWithLock(
  database: Database,
  lockName: string,
  run: () => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    await run();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export function migrateDatabase(database: Database, migrationsDirectory: string): Promise<void> {
  return runWithLock(database, 'migrations', () =>
    migrate(drizzle(database.$client), { migrationsFolder: migrationsDirectory }),
  );
}
