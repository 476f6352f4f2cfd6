import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Config } from '../config';
import { ensureEpoch, startNewEpoch } from './epoch.repository';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The database or a transaction in it, on either driver. */
export type Database = PgDatabase<RowsResult>;

export interface Connection {
  db: Database;
  /** True when the last run may have lost writes that it had acknowledged. */
  mayHaveLostWrites: boolean;
  close(): Promise<void>;
}

/** Opens PostgreSQL, or without DATABASE_URL the embedded database, fully migrated. */
export async function openDatabase(config: Config) {
  const connection = await connect(config);
  await ensureEpoch(connection.db);
  if (connection.mayHaveLostWrites) await startNewEpoch(connection.db);
  return connection;
}

async function connect(config: Config): Promise<Connection> {
  // Loaded on demand, so that a server pays for only the driver that it uses.
  if (config.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(config.DATABASE_URL);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(config.DATA_DIR);
}
