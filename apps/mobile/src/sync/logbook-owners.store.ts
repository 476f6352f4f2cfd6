import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { logbookFile } from '@/db/logbook-file.store';
import { storedValue, useStored } from '@/lib/storage/stored-value';
import { accountSchema, type Account } from './account.store';

/** The account of each database file on this device. A file without one is a signed-out logbook. */
export const logbookOwners = storedValue(
  'logbookOwners',
  z.record(z.string(), accountSchema.nullable()).catch({})
);

export const setOwner = (file: string, account: Account | null) =>
  logbookOwners.set({ ...logbookOwners.get(), [file]: account });

/** Stops listing a file that is no account's. */
export function forgetIfUnowned(file: string) {
  const { [file]: owner, ...others } = logbookOwners.get();
  if (!owner) logbookOwners.set(others);
}

/** Signed-out logbooks that another has taken the place of. No sign-in leads back to them. */
export function useSetAsideFiles() {
  const open = useStored(logbookFile);
  return Object.entries(useStored(logbookOwners)).flatMap(([file, owner]) =>
    owner || file === open ? [] : file
  );
}

/** The account's own file, else the signed-out one in view, else a new one. */
export function fileFor({ id, email, server }: Account) {
  const files = Object.entries({
    [logbookFile.get()]: null,
    ...logbookOwners.get()
  });
  const [file] =
    files.find(([, owner]) => owner?.id === id) ??
    // A restore can lose an account, whose holder then signs up again.
    files.find(
      ([, owner]) => owner?.email === email && owner.server === server
    ) ??
    files.find(([name, owner]) => !owner && name === logbookFile.get()) ??
    [];
  // Short, since the browser's storage limits the length of a name.
  return file ?? `logbook-${randomUUID().slice(0, 8)}`;
}

export const ownsOpenLogbook = ({ id }: Account) =>
  logbookOwners.get()[logbookFile.get()]?.id === id;
