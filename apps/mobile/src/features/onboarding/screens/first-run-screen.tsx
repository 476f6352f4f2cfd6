import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/utils/classes.utils';
import { useSections } from '@/sections/hooks/use-sections.hook';
import { isOn, withSwitch } from '@/sections/layout';
import { firstRunDone, storedLayout } from '@/sections/layout.store';
import type { Section } from '@/sections/section.types';

function SectionChoice({ section }: { section: Section }) {
  const { layout } = useSections();
  const on = isOn(layout, section.key);

  return (
    <Tappable
      role="checkbox"
      aria-label={section.title()}
      aria-checked={on}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2"
      onPress={() =>
        storedLayout.set(withSwitch(layout, section.key, !on, null))
      }
    >
      <IconTile icon={section.icon} lit={on} />
      <View className="flex-1">
        <Text variant="strong">{section.title()}</Text>
        <Text variant="small" tone="soft">
          {section.blurb()}
        </Text>
      </View>
      <View
        className={classes(
          'size-6 items-center justify-center rounded-sm border-2',
          on ? 'border-action bg-action' : 'border-outline'
        )}
      >
        {on && <Icon as={Check} tone="snow" size={16} />}
      </View>
    </Tappable>
  );
}

export function FirstRunScreen() {
  const { t } = useTranslation();
  const { registry } = useSections();

  return (
    <Screen
      title={t('settings.welcome')}
      subtitle={t('common.appName')}
      footer={
        <>
          <View className="flex-row items-center gap-2 px-1 pb-1">
            <Icon as={Info} tone="soft" size={16} />
            <Text variant="small" tone="soft" className="flex-1">
              {t('settings.notice')}
            </Text>
          </View>
          <Button
            label={t('settings.continue')}
            onPress={() => firstRunDone.set(true)}
          />
        </>
      }
    >
      <View className="gap-4">
        <Text tone="soft">{t('settings.welcomeHint')}</Text>
        <RowCard>
          {registry.map(section => (
            <SectionChoice key={section.key} section={section} />
          ))}
        </RowCard>
        <Text variant="small" tone="soft" className="px-1">
          {t('settings.noAccount')}
        </Text>
      </View>
    </Screen>
  );
}
