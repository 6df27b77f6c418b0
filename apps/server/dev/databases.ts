import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';

const ROOT_URL = new URL('../../../', import.meta.url);
const CONNECTION_TIMEOUT_MS = 5000;

function readEnvironmentFile(fileName: string): NodeJS.ProcessEnv {
  const fileUrl = new URL(fileName, ROOT_URL);
  return existsSync(fileUrl) ? parseEnv(readFileSync(fileUrl, 'utf8')) : {};
}

/** Returns the first non-empty `DATABASE_URL` of the environment, `.env` and `.env.development`. */
function getServerUrl(): string {
  const environments = [process.env, ...['.env', '.env.development'].map(readEnvironmentFile)];
  return environments.map(({ DATABASE_URL }) => DATABASE_URL).find(Boolean) ?? '';
}

class DatabaseUnreachableError extends Error {}

async function runAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    const { message, code = 'unknown error' } = error as NodeJS.ErrnoException;
    throw new DatabaseUnreachableError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}).\n` +
        'Start it, or set DATABASE_URL in .env to a role with CREATEDB: postgres://user:password@localhost:5432/postgres',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await runAdminQuery(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  const url = new URL(getServerUrl());
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` fails for an ordinary role while autovacuum is connected.
  await runAdminQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

/** Exits with one message that says what to set when PostgreSQL is unreachable. */
export async function requireDatabaseServer(): Promise<void> {
  try {
    await runAdminQuery('select 1');
  } catch (error) {
    console.error(error instanceof DatabaseUnreachableError ? error.message : error);
    process.exit(1);
  }
}
