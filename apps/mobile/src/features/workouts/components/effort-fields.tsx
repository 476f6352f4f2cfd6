import type { Unit } from '@logbook/core/units';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bound } from '@/components/ui/field-frame';
import { NumberField } from '@/components/ui/text-field';
import { unitName } from '@/lib/format/number.format';
import type { EffortField } from '../effort-input';

interface Props<Field> {
  fields: Field[];
  unit: Unit;
  bind: (field: Field) => Bound<string>;
  /** Whose fields they are, for screen readers, where a screen has several such rows. */
  owner?: string;
}

/** The labelled number fields of a set or a target, side by side. */
export function EffortFields<Field extends EffortField | 'sets'>({
  fields,
  unit,
  bind,
  owner
}: Props<Field>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {fields.map(field => {
        const label = t(`workouts.fields.${field as EffortField | 'sets'}`);
        const isWeight = field === 'weight';
        return (
          <NumberField
            key={field}
            label={label}
            aria-label={
              owner ? t('workouts.labelled', { label, text: owner }) : label
            }
            whole={!isWeight}
            unit={isWeight ? unitName(unit) : undefined}
            className={isWeight ? 'flex-[3]' : 'flex-[2]'}
            {...bind(field)}
          />
        );
      })}
    </View>
  );
}
