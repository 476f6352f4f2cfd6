import type { Database } from './database';

/** For the queries of every request, which take longer to build and plan than to run. */
export function prepared<Query>(
  name: string,
  build: (db: Database) => { prepare(name: string): Query }
) {
  const built = new WeakMap<Database, Query>();
  return (db: Database) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}
