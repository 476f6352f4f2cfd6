import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { Connection } from './database';

const MIGRATION_LOCK = 7_461_001;

export async function openPostgres(url: string): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // A frozen process must not hold a scope's lock against all the others.
    idle_in_transaction_session_timeout: 30_000
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }

  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    mayHaveLostWrites: false,
    close: () => pool.end()
  };
}

function ignore() {}
