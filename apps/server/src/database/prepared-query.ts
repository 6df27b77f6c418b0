import type { Database, Transaction } from './database';

/**
 * Returns a function that calls `prepareQuery` once per pool or connection.
 * It is for the queries of every push, where building the SQL costs more than running it.
 */
export function cachePreparedQuery<TQuery>(
  prepareQuery: (database: Database | Transaction) => TQuery,
): (database: Database | Transaction) => TQuery {
  const queries = new WeakMap<Database | Transaction, TQuery>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
