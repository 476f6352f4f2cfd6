import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null;

/** Runs one statement. Rows are arrays, since joined columns of one name collapse in objects. */
export type RunSql = (
  sql: string,
  params?: SqlValue[]
) => Promise<SqlValue[][]>;

/** An open SQLite file. */
export interface Connection {
  run: RunSql;
  close(): Promise<void>;
}

/** What repositories query. Records are written through `Logbook.write`, never through this. */
export type Db = SqliteRemoteDatabase;
