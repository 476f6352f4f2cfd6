import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { classes } from '@/lib/utils/classes.utils';
import { dotted } from '@/lib/utils/list.utils';
import { useKeptLine } from '@/sections/hooks/use-kept.hook';
import { useSwitch } from '@/sections/hooks/use-switch.hook';
import type { Section, Switchable } from '@/sections/section.types';

interface RowProps {
  item: Switchable;
  on: boolean;
  /** For a part: whether its section is on. */
  sectionOn?: boolean;
}

function SwitchRow({ item, on, sectionOn }: RowProps) {
  const { t } = useTranslation();
  const flip = useSwitch();
  const isPart = sectionOn !== undefined;
  const visible = on && sectionOn !== false;
  const kept = useKeptLine(item, visible ? 'entries' : 'kept');

  return (
    <View
      className={classes(
        'flex-row items-center gap-3 px-3',
        isPart ? 'py-0.5' : 'py-2'
      )}
    >
      {isPart ? (
        <View className="w-10 items-center">
          <Icon as={item.icon} tone={visible ? 'ember' : 'soft'} size={18} />
        </View>
      ) : (
        <IconTile icon={item.icon} lit={visible} />
      )}
      <View className="flex-1">
        <Text
          variant="strong"
          tone={visible ? 'ink' : 'soft'}
          className={classes(isPart && 'font-medium')}
        >
          {item.title()}
        </Text>
        <Text variant="small" tone="soft" className="min-h-[18px]">
          {dotted(!visible && t('sections.off'), kept)}
        </Text>
      </View>
      <Toggle
        label={item.title()}
        value={on}
        dimmed={!visible}
        onChange={enabled => flip(item, enabled)}
      />
    </View>
  );
}

/** A section's switch over its parts'. Switched off, the card sinks into the page but stays. */
export function SwitchCard({
  section,
  isOn
}: {
  section: Section;
  isOn: (key: string) => boolean;
}) {
  const on = isOn(section.key);

  return (
    <View
      className={classes(
        'rounded-lg border',
        on ? 'border-hairline bg-surface' : 'border-dashed border-outline'
      )}
    >
      <SwitchRow item={section} on={on} />
      {section.parts.length > 0 && (
        <View className="pb-1">
          <View className="mb-1 ml-16 mr-3 h-px bg-hairline" />
          {section.parts.map(part => (
            <SwitchRow
              key={part.key}
              item={part}
              on={isOn(part.key)}
              sectionOn={on}
            />
          ))}
        </View>
      )}
    </View>
  );
}
