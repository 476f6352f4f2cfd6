import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';

interface Props {
  name: string;
  detail: string;
  onPlay: () => void;
  onEdit: () => void;
}

/** A row that opens its editor, behind a button that starts it. */
export function PlayRow({ name, detail, onPlay, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pl-3">
      <IconButton
        icon={Play}
        tone="ember"
        className="rounded-full bg-glow"
        label={t('routines.play', { name })}
        onPress={onPlay}
      />
      <View className="-ml-1 flex-1">
        <ListRow title={name} detail={detail} onPress={onEdit} />
      </View>
    </View>
  );
}
