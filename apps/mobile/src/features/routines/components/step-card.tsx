import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MoveButtons } from '@/components/ui/move-buttons';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { NumberField } from '@/components/ui/text-field';
import type { StepValues } from '../editor-rules';

const MODES = ['time', 'reps'] as const;

interface Props {
  step: StepValues;
  name: string;
  index: number;
  count: number;
  error: string | undefined;
  onChange: (step: StepValues) => void;
  onMove: (from: number, to: number) => void;
  onRemove: () => void;
}

export function StepCard({ step, error, onChange, onRemove, ...place }: Props) {
  const { t } = useTranslation();
  const { mode } = step;
  const number = place.index + 1;
  const name = t('routines.stepName', { number, name: place.name });
  const labelOf = (field: string) => t('routines.ofStep', { field, number });

  return (
    <Card className="gap-1 p-0">
      <View className="flex-row items-center pl-3 pt-1">
        <Text variant="strong" className="flex-1 py-1">
          {name}
        </Text>
        <MoveButtons {...place} name={name} />
        <IconButton
          icon={X}
          tone="soft"
          label={t('routines.removeStep', { name })}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row items-start gap-3 px-3 pb-3">
        <Segments
          hideLabel
          className="flex-1"
          label={labelOf(t('routines.mode'))}
          options={MODES}
          nameOf={option => t(`routines.modes.${option}`)}
          value={mode}
          onChange={chosen => onChange({ ...step, mode: chosen })}
        />
        <NumberField
          whole
          hideLabel
          className="flex-1"
          label={labelOf(t(`routines.amounts.${mode}`))}
          unit={t(`routines.units.${mode}`)}
          value={step[mode]}
          error={error}
          onChange={text => onChange({ ...step, [mode]: text })}
        />
      </View>
    </Card>
  );
}
