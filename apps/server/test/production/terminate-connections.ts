import pg from 'pg';

/** Makes PostgreSQL close every connection to the database at `databaseUrl`, and to no other database. */
export async function terminateConnections(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
  } finally {
    await client.end();
  }
}
