import type { Credentials } from '@logbook/core/accounts';
import { useTranslation } from 'react-i18next';
import { notify } from '@/components/ui/snackbar.store';
import { logbookFile } from '@/db/logbook-file.store';
import { useLogbook } from '@/db/use-logbook.hook';
import { eraseEverything } from '@/features/backup/erase';
import { useRegistry } from '@/sections/hooks/use-sections.hook';
import {
  apiOf,
  dropSignIn,
  keepSignIn,
  type Account
} from '@/sync/account.store';
import { createApi } from '@/sync/api/api';
import { request } from '@/sync/api/request';
import { releaseLogbook } from '@/sync/keeper.repository';
import { reconcileLayout, unstampLayout } from '@/sync/layout-sync';
import { fileFor, setOwner } from '@/sync/logbook-owners.store';
import { syncNow } from '@/sync/sync.store';
import { layoutPortOf } from '../layout-port';

export function useSignIn() {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const layout = layoutPortOf(useRegistry());

  return async (
    how: 'login' | 'signup',
    { server, ...credentials }: Credentials & { server: string }
  ) => {
    const signedIn = await createApi(call => request({ server }, call))[how](
      credentials
    );
    const account = { ...signedIn.user, server };
    const file = fileFor(account);
    const isAnother = file !== logbookFile.get();
    if (isAnother) {
      // The layout belongs to the logbook that is being put away.
      await reconcileLayout(logbook, layout);
      unstampLayout(layout);
    }
    // In this order, no account is ever signed in over another's logbook.
    setOwner(file, account);
    logbookFile.set(file);
    await keepSignIn(server, signedIn);
    if (isAnother) notify(t('account.ownLogbook', { email: account.email }));
  };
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
