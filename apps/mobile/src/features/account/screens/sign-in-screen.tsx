import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCallForm } from '@/features/sharing/hooks/use-call-form.hook';
import { EMAIL_KEYBOARD } from '@/features/sharing/sharing.rules';
import { useStored } from '@/lib/storage/stored-value';
import { serverAddress } from '@/sync/server-address.store';
import { signInRules, signUpRules } from '../account.rules';
import { useSignIn } from '../hooks/use-account-actions.hook';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useCallForm({
    email: '',
    password: '',
    server: useStored(serverAddress)
  });
  const [isRevealed, setRevealed] = useState(false);
  const signInBy = useSignIn();
  const signIn = () =>
    form.submit(signInRules, fields => signInBy('login', fields));
  const signUp = () =>
    form.submit(signUpRules, fields => signInBy('signup', fields));

  return (
    <Screen
      back
      title={t('account.title')}
      footer={
        <>
          <ErrorLine error={form.failure} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              look="outlined"
              className="grow"
              label={t('account.signUp')}
              disabled={form.isBusy}
              onPress={signUp}
            />
            <Button
              className="grow"
              label={t('account.signIn')}
              disabled={form.isBusy}
              onPress={signIn}
            />
          </View>
        </>
      }
    >
      <View className="gap-4">
        <Text tone="soft">{t('account.pitch')}</Text>
        <TextField
          label={t('account.email')}
          autoComplete="email"
          {...EMAIL_KEYBOARD}
          {...form.bind('email')}
        />
        <View className="-mb-4">
          <TextField
            label={t('account.password')}
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
            {...form.bind('password')}
            onSubmitEditing={signIn}
          />
          <Button
            look="bare"
            className="self-end px-1"
            label={t(
              isRevealed ? 'account.hidePassword' : 'account.showPassword'
            )}
            onPress={() => setRevealed(!isRevealed)}
          />
        </View>
        <TextField
          label={t('account.server')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          {...form.bind('server')}
          onSubmitEditing={signIn}
        />
        <Text variant="small" tone="soft">
          {t('account.forgotten')}
        </Text>
      </View>
    </Screen>
  );
}
