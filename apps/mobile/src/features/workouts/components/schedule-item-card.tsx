import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MoveButtons } from '@/components/ui/move-buttons';
import { Text } from '@/components/ui/text';
import type { ItemDraft } from '../schedule-input';
import { EffortFields } from './effort-fields';

interface Props extends ComponentProps<typeof MoveButtons> {
  draft: ItemDraft;
  errorOf: (field: string) => string | undefined;
  onChange: (draft: ItemDraft) => void;
  onRemove: () => void;
}

/** One exercise of a schedule, with its targets. */
export function ScheduleItemCard({
  draft,
  errorOf,
  onChange,
  onRemove,
  ...place
}: Props) {
  const { t } = useTranslation();
  const { name } = place;

  return (
    <Card className="pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text
          variant="strong"
          role="heading"
          aria-level={3}
          className="flex-1 py-2"
        >
          {name}
        </Text>
        <MoveButtons {...place} />
        <IconButton
          icon={X}
          tone="soft"
          label={t('workouts.remove', { name })}
          onPress={onRemove}
        />
      </View>
      <EffortFields
        owner={name}
        unit={draft.unit}
        fields={
          draft.target.seconds === null
            ? ['sets', 'reps', 'weight']
            : ['sets', 'seconds']
        }
        bind={field => ({
          value: draft[field],
          error: errorOf(field),
          onChange: text => onChange({ ...draft, [field]: text })
        })}
      />
    </Card>
  );
}
