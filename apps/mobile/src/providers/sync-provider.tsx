import { addNetworkStateListener } from 'expo-network';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { reportFailure } from '@/components/ui/failure.utils';
import { PullToRefreshContext } from '@/components/ui/pull-to-refresh';
import { notify } from '@/components/ui/snackbar.store';
import { useLogbook } from '@/db/use-logbook.hook';
import { layoutPortOf } from '@/features/account/layout-port';
import { storedLayout } from '@/sections/layout.store';
import { useAccount } from '@/sync/account.store';
import { adoptNewerRecords } from '@/sync/downloads';
import { explainCallFailure } from '@/sync/explain-failure';
import { ownsOpenLogbook } from '@/sync/logbook-owners.store';
import { startSync, syncNow } from '@/sync/sync.store';
import { REGISTRY } from './registry';

const isInView = () => AppState.currentState === 'active';

const refresh = () =>
  syncNow().catch(error => notify(explainCallFailure(error)));

/** While someone is signed in: syncs after changes, on foreground, on reconnect and on a pull. */
export function SyncProvider({ children }: PropsWithChildren) {
  const logbook = useLogbook();
  const account = useAccount();

  useEffect(
    () => void adoptNewerRecords(logbook).catch(reportFailure),
    [logbook]
  );

  useEffect(() => {
    if (!account || !ownsOpenLogbook(account)) return;
    const sync = startSync(logbook, account, layoutPortOf(REGISTRY), isInView);
    const stopWatchingLayout = storedLayout.subscribe(sync.soon);
    const listeners = [
      // On leaving too, since a phone may suspend the app before a pending sync starts.
      AppState.addEventListener(
        'change',
        state => state !== 'inactive' && sync.wake()
      ),
      addNetworkStateListener(({ isConnected }) => isConnected && sync.wake())
    ];
    return () => {
      listeners.forEach(listener => listener.remove());
      stopWatchingLayout();
      sync.stop();
    };
  }, [logbook, account]);

  return (
    <PullToRefreshContext value={account && refresh}>
      {children}
    </PullToRefreshContext>
  );
}
