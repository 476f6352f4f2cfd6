import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyHint } from '@/components/ui/empty-hint';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyHint
        icon={Compass}
        title={t('common.failure.notFound')}
        hint={t('common.failure.untouched')}
      >
        <Button
          label={t('common.failure.home')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyHint>
    </Screen>
  );
}
