import { confirmationSchema } from '@logbook/core/accounts';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ToggleField } from '@/components/ui/toggle-row';
import { useRead } from '@/db/use-logbook.hook';
import { useCallForm } from '@/features/sharing/hooks/use-call-form.hook';
import type { Account } from '@/sync/account.store';
import { listScopes, SYNC_TOPIC } from '@/sync/scope.repository';
import { useDeleteAccount } from '../hooks/use-account-actions.hook';

const rules = confirmationSchema.extend({ wipe: z.boolean() });

export function DeleteAccountForm({ account }: { account: Account }) {
  const { t } = useTranslation();
  const form = useCallForm({ password: '', wipe: false });
  const deleteAccount = useDeleteAccount(account);
  const sharesAny = useRead(
    { key: ['shares-any'], topics: [SYNC_TOPIC] },
    async db =>
      (await listScopes(db)).some(
        ({ isJoined, members }) => isJoined || members.length > 0
      )
  );

  return (
    <>
      <Text tone="soft">{t('account.deletion.warning')}</Text>
      {sharesAny && <Text tone="soft">{t('account.deletion.shares')}</Text>}
      <TextField
        label={t('account.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        {...form.bind('password')}
      />
      <ToggleField label={t('account.deletion.wipe')} {...form.bind('wipe')} />
      <ErrorLine error={form.failure} />
      <Button
        look="danger"
        label={t('account.deletion.confirm')}
        disabled={form.isBusy}
        onPress={() => form.submit(rules, deleteAccount)}
      />
    </>
  );
}
