import type { Credentials } from '@logbook/core/accounts';
import { useTranslation } from 'react-i18next';
import { askFirst } from '@/components/ui/question.store';
import { notify } from '@/components/ui/snackbar.store';
import { useOnce } from '@/components/ui/use-once.hook';
import { logbookFile } from '@/db/logbook-file.store';
import { useLogbook } from '@/db/use-logbook.hook';
import { eraseEverything } from '@/features/backup/erase';
import { sentences } from '@/lib/utils/list.utils';
import { useRegistry } from '@/sections/hooks/use-sections.hook';
import {
  apiOf,
  dropSignIn,
  keepSignIn,
  signedInAccount,
  signOut,
  type Account
} from '@/sync/account.store';
import { createApi } from '@/sync/api/api';
import { request } from '@/sync/api/request';
import { releaseLogbook } from '@/sync/keeper.repository';
import { fileFor, logbookOwners, setOwner } from '@/sync/logbook-owners.store';
import { syncNow } from '@/sync/sync.store';
import { useChangeLogbook } from './use-change-logbook.hook';

export function useSignIn() {
  const { t } = useTranslation();
  const change = useChangeLogbook();

  return async (
    how: 'login' | 'signup',
    { server, ...credentials }: Credentials & { server: string }
  ) => {
    const signedIn = await createApi(call => request({ server }, call))[how](
      credentials
    );
    const account = { ...signedIn.user, server };
    const file = fileFor(account);
    const before = logbookFile.get();
    const isNew = file !== before && !(file in logbookOwners.get());
    if (isNew && !(await change.mayStartAfresh())) return;
    if (file !== before) await change.putAway();
    // In this order, no account is ever signed in over another's logbook.
    setOwner(file, account);
    change.open(file);
    await keepSignIn(server, signedIn);
    if (file === before) return;
    const other = logbookOwners.get()[before];
    notify(
      sentences(
        t('account.ownLogbook', { email: account.email }),
        other !== undefined &&
          t(other ? 'account.otherKept' : 'account.setAside.kept')
      )
    );
  };
}

/** Opens a signed-out logbook that was set aside. Whoever is signed in signs out first. */
export function useOpenSetAside() {
  const { t } = useTranslation();
  const change = useChangeLogbook();

  return useOnce(async (file: string) => {
    const account = signedInAccount.get();
    const goesAhead = await askFirst({
      title: t('account.setAside.askTitle'),
      message: t(`account.setAside.${account ? 'askSignedIn' : 'ask'}`),
      action: t('account.setAside.open'),
      destructive: false
    });
    if (!goesAhead) return;
    if (account) await signOut(account);
    await change.putAway();
    change.open(file);
    notify(t('account.setAside.opened'));
  });
}

export function useDeleteAccount(account: Account) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const registry = useRegistry();

  return async ({ password, wipe }: { password: string; wipe: boolean }) => {
    // What is kept should include what other devices have logged.
    if (!wipe) await syncNow();
    await apiOf(account).deleteAccount(password);
    await dropSignIn();
    if (wipe) await eraseEverything(logbook, registry);
    else await logbook.write(releaseLogbook);
    setOwner(logbookFile.get(), null);
    notify(t(wipe ? 'account.deletion.wiped' : 'account.deletion.kept'));
  };
}
