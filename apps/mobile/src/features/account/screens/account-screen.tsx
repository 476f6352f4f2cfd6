import CircleUser from 'lucide-react-native/icons/circle-user';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ErrorLine } from '@/components/ui/field-frame';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOnce } from '@/components/ui/use-once.hook';
import { signOut, useAccount, type Account } from '@/sync/account.store';
import { explainCallFailure } from '@/sync/explain-failure';
import { useSync } from '@/sync/sync.store';
import { DeleteAccountForm } from '../components/delete-account-form';
import { useSyncStatus } from '../hooks/use-sync-status.hook';
import { SignInScreen } from './sign-in-screen';

function SignedInScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { isSyncing, failure, syncNow } = useSync();
  const [isDeleting, setDeleting] = useState(false);
  const signOutOnce = useOnce(signOut);

  return (
    <Screen back title={t('account.title')}>
      <View className="gap-3">
        <RowCard>
          <ListRow
            icon={CircleUser}
            title={account.email}
            detail={account.server}
          />
          <ListRow
            icon={failure ? CloudOff : Cloud}
            title={status?.waiting ?? ''}
            detail={status?.last}
          />
        </RowCard>
        <ErrorLine error={failure ? explainCallFailure(failure) : null} />
        <Button
          label={t(isSyncing ? 'account.sync.running' : 'account.sync.now')}
          disabled={isSyncing}
          // A failure shows in the line above.
          onPress={() => void syncNow().catch(() => {})}
        />
      </View>
      <View className="gap-2">
        <Button
          look="outlined"
          label={t('account.signOut')}
          onPress={() => signOutOnce(account)}
        />
        <Text variant="small" tone="soft" className="text-center">
          {t('account.signOutHint')}
        </Text>
      </View>
      <Button
        look="danger"
        className="mt-auto"
        label={t('account.deletion.title')}
        onPress={() => setDeleting(true)}
      />
      <Sheet
        open={isDeleting}
        title={t('account.deletion.title')}
        onClose={() => setDeleting(false)}
      >
        <DeleteAccountForm account={account} />
      </Sheet>
    </Screen>
  );
}

export function AccountScreen() {
  const account = useAccount();
  return account ? <SignedInScreen account={account} /> : <SignInScreen />;
}
