import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlValue } from './connection.types';
import { claimStorage, FILE_PRAGMAS } from './storage-access';

const CACHED_STATEMENTS = 200;

/** Opens a database file. `onWait` is called if another window holds the storage. */
export async function openConnection(
  file: string,
  onWait: () => void
): Promise<Connection> {
  await claimStorage(onWait);
  const database = await openDatabaseAsync(`${file}.db`);
  await database.execAsync(FILE_PRAGMAS);
  const statements = new Map<string, SQLiteStatement>();

  async function statementFor(sql: string) {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    // Setting it anew keeps the map in order of last use.
    statements.delete(sql);
    statements.set(sql, statement);
    for (const [staleSql, stale] of statements) {
      if (statements.size <= CACHED_STATEMENTS) break;
      statements.delete(staleSql);
      // Finalizing repeats the statement's last error, which was already reported.
      await stale.finalizeAsync().catch(() => {});
    }
    return statement;
  }

  return {
    async run(sql, params = []) {
      const statement = await statementFor(sql);
      const result = await statement.executeForRawResultAsync(params);
      return (await result.getAllAsync()) as SqlValue[][];
    },
    close: () => database.closeAsync()
  };
}
