import type { Unit } from '@logbook/core/units';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorLine } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { NumberField } from '@/components/ui/text-field';
import { unitName } from '@/lib/format/number.format';
import { classes } from '@/lib/utils/classes.utils';
import { fieldsOf } from '../effort-input';
import { useSetRow } from '../hooks/use-set-row.hook';
import { showEffort, type Effort, type LoggedSet } from '../workout.utils';

const LINE = 'flex-row items-center gap-1.5';
const COLUMNS = {
  number: 'min-w-6 text-center',
  previous: 'flex-[3]',
  weight: 'min-w-[72px] flex-[3]',
  reps: 'min-w-14 flex-[2]',
  seconds: 'min-w-32 flex-[5]'
};

/** The column titles above rows like `set`. Each field also carries its own for screen readers. */
export function SetColumns({ set, unit }: { set: Effort; unit: Unit }) {
  const { t } = useTranslation();
  const title = (column: keyof typeof COLUMNS, text: string) => (
    <Text
      key={column}
      variant="caption"
      tone="soft"
      numberOfLines={1}
      className={classes('text-center', COLUMNS[column])}
    >
      {text}
    </Text>
  );

  return (
    <View aria-hidden className={LINE}>
      {title('number', t('workouts.set.column'))}
      {title('previous', t('workouts.set.previous'))}
      {fieldsOf(set).map(field =>
        title(
          field,
          field === 'weight' ? unitName(unit) : t(`workouts.fields.${field}`)
        )
      )}
      <View className="w-12" />
    </View>
  );
}

interface Props {
  set: LoggedSet;
  number: number;
  exercise: string;
  previous?: Effort;
  unit: Unit;
}

export function SetRow({ set, number, exercise, previous, unit }: Props) {
  const { t } = useTranslation();
  const row = useSetRow(set);
  const name = t('workouts.set.name', { exercise, number });
  const fields = fieldsOf(set).map(field => ({
    field,
    label: t(`workouts.fields.${field}`),
    error: row.errorOf(field)
  }));

  return (
    <View className="gap-1">
      <View className={LINE}>
        <Text
          variant="strong"
          tone={set.done ? 'good' : 'ink'}
          tabular
          className={COLUMNS.number}
        >
          {number}
        </Text>
        <Text
          variant="caption"
          tone="soft"
          className={classes('text-center', COLUMNS.previous)}
        >
          {previous ? showEffort(previous, unit) : '–'}
        </Text>
        {fields.map(({ field, label }) => (
          <NumberField
            key={field}
            hideLabel
            hideError
            whole={field !== 'weight'}
            label={t('workouts.labelled', { label, text: name })}
            accessibilityHint={field === 'weight' ? unitName(unit) : undefined}
            className={COLUMNS[field]}
            style={{ textAlign: 'center' }}
            maxFontSizeMultiplier={1.2}
            {...row.bind(field)}
          />
        ))}
        <Tappable
          role="checkbox"
          aria-label={name}
          aria-checked={set.done}
          onPress={row.toggle}
          className={classes(
            'size-12 items-center justify-center rounded-md border',
            set.done ? 'border-good bg-good' : 'border-outline bg-quiet'
          )}
        >
          <Icon as={Check} tone={set.done ? 'surface' : 'soft'} size={22} />
        </Tappable>
      </View>
      {fields.map(({ field, label, error }) => (
        <ErrorLine
          key={field}
          error={error && t('workouts.labelled', { label, text: error })}
        />
      ))}
    </View>
  );
}
