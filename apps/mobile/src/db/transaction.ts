import type { RunSql } from './connection.types';

/** Commits all that `work` runs, or none of it. */
export async function atomically<Result>(
  run: RunSql,
  work: () => Promise<Result>
) {
  await run('begin immediate');
  try {
    const result = await work();
    await run('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the cause.
    await run('rollback').catch(() => {});
    throw error;
  }
}
