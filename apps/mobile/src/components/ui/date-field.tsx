import { dayOf, startOf } from '@logbook/core/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/lib/time/use-now.hook';
import { DatePicker } from './date-picker';
import {
  ErrorLine,
  FieldFrame,
  type Bound,
  type Labelled
} from './field-frame';

/** A calendar day. */
export function DayField({
  value,
  onChange,
  ...frame
}: Bound<string> & Labelled) {
  return (
    <FieldFrame {...frame}>
      <DatePicker
        label={frame.label}
        mode="date"
        value={startOf(value)}
        onChange={picked => onChange(dayOf(picked))}
      />
    </FieldFrame>
  );
}

/** A date and a time of day. Null shows the present, and keeps up with it. */
export function MomentField({ value, onChange, error }: Bound<string | null>) {
  const { t } = useTranslation();
  const now = useNow(60_000);

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        {(['date', 'time'] as const).map(mode => (
          <FieldFrame key={mode} label={t(`common.${mode}`)} className="flex-1">
            <DatePicker
              label={t(`common.${mode}`)}
              mode={mode}
              value={new Date(value ?? now)}
              onChange={picked => onChange(picked.toISOString())}
            />
          </FieldFrame>
        ))}
      </View>
      <ErrorLine error={error} />
    </View>
  );
}
