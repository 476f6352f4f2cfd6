import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';

interface Props {
  form: {
    submit(): void;
    discard(): void;
    failure: string | null;
    hasErrors: boolean;
    resumed: boolean;
  };
  label?: string;
  /** In a screen's footer, where the field at fault may be scrolled out of sight. */
  pinned?: boolean;
}

/** The end of every form: why a save failed, a way out of an old draft, and Save. */
export function SaveBar({ form, label, pinned }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {form.resumed && (
        <View className="flex-row items-center">
          <Text variant="small" tone="soft" className="flex-1">
            {t('common.draftKept')}
          </Text>
          <Button
            look="bare"
            label={t('common.discard')}
            onPress={form.discard}
          />
        </View>
      )}
      <ErrorLine
        error={pinned && form.hasErrors ? t('common.notSaved') : form.failure}
      />
      <Button label={label ?? t('common.save')} onPress={form.submit} />
    </View>
  );
}
