import type { Db } from './connect';

/** Memoizes `prepare` per `db`. For the hottest queries, where Drizzle takes longer to build the SQL than PostgreSQL to run it. */
export function definePreparedQuery<Query extends object>(prepare: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
