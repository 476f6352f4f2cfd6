import { redeemSchema } from '@logbook/core/shares';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAccount, type Account } from '@/sync/account.store';
import { useCallForm } from '../hooks/use-call-form.hook';
import { useJoin } from '../hooks/use-join.hook';
import { SignInFirst } from './sign-in-first';

function JoinForm({
  account,
  onJoined
}: {
  account: Account;
  onJoined: () => void;
}) {
  const { t } = useTranslation();
  const form = useCallForm({ code: '' });
  const join = useJoin(account, onJoined);
  const submit = () => form.submit(redeemSchema, join);

  return (
    <>
      <Text tone="soft">{t('sharing.joinHint')}</Text>
      <TextField
        label={t('sharing.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.bind('code')}
        onSubmitEditing={submit}
      />
      <ErrorLine error={form.failure} />
      <Button
        label={t('sharing.joinAction')}
        disabled={form.isBusy}
        onPress={submit}
      />
    </>
  );
}

/** The row in More that takes an invite code. */
export function JoinRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <ListRow
        icon={UserPlus}
        title={t('sharing.join')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('sharing.join')} onClose={close}>
        {account ? (
          <JoinForm account={account} onJoined={close} />
        ) : (
          <SignInFirst />
        )}
      </Sheet>
    </>
  );
}
