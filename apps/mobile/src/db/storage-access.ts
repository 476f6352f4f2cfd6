export const FILE_PRAGMAS =
  'pragma journal_mode = wal; pragma secure_delete = on;';

/** A phone runs one copy of the app, so the storage is always ours. */
export const claimStorage = (_onWait: () => void) => Promise.resolve();
