import type * as Native from './storage-access';

// The browser's file system has no shared memory, so its WAL needs an exclusive lock.
export const FILE_PRAGMAS: string =
  'pragma locking_mode = exclusive; pragma journal_mode = wal; pragma secure_delete = on; pragma cache_size = -65536;';

const LOCK_NAME = 'logbook';
// After a reload, the old page takes a moment to let go.
const PATIENCE_MS = 500;

let claim: Promise<void> | undefined;

/** Only one browser tab can open the files: this waits its turn, then holds them for life. */
export const claimStorage: typeof Native.claimStorage = onWait =>
  (claim ??= new Promise((resolve, reject) => {
    if (!isSecureContext) throw new Error('Storage needs HTTPS or localhost');
    const impatience = setTimeout(onWait, PATIENCE_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(impatience);
        void navigator.storage.persist();
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  }));
