import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Group, RowCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ToggleRow } from '@/components/ui/toggle-row';
import { usePreferences } from '@/lib/storage/preferences.store';
import { switchAi } from '../consent';

export function AiSettings() {
  const { t } = useTranslation();
  const { aiEnabled } = usePreferences();
  return (
    <Group title={t('ai.assistants')}>
      <RowCard>
        <ToggleRow
          icon={Sparkles}
          label={t('ai.title')}
          detail={t('ai.switchHint')}
          value={aiEnabled}
          onChange={switchAi}
        />
      </RowCard>
      <Text variant="small" tone="soft" className="px-1">
        {t('ai.about')}
      </Text>
    </Group>
  );
}
