import type { Db } from './connection.types';

/** Builds a query once for each database, since building takes longer than running it. */
export function prepared<Query>(build: (db: Db) => { prepare(): Query }) {
  const built = new WeakMap<Db, Query>();
  return (db: Db) => {
    const query = built.get(db) ?? build(db).prepare();
    built.set(db, query);
    return query;
  };
}
