import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';

/** Stands beside the title of an editor. */
export function DeleteButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Trash}
      tone="alarm"
      label={t('common.delete')}
      onPress={onPress}
    />
  );
}
