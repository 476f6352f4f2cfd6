import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Stands with every result of an assistant. */
export function AiNotice() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Icon as={Sparkles} tone="caution" size={14} />
      <Text variant="caption" tone="caution" className="shrink">
        {t('ai.mayBeWrong')}
      </Text>
    </View>
  );
}
