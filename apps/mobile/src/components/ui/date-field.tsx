import { dayOf, startOf } from '@logbook/core/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { momentMeant } from '@/lib/time/moment.utils';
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
  const [onlyTimePicked, setOnlyTimePicked] = useState(false);

  // Until a date is given, it follows from the time.
  function pick(mode: 'date' | 'time', picked: Date) {
    const follows = mode === 'time' && (value === null || onlyTimePicked);
    setOnlyTimePicked(follows);
    onChange((follows ? momentMeant(picked, now) : picked).toISOString());
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3 web:max-[359px]:gap-x-2">
        {(['date', 'time'] as const).map(mode => (
          <FieldFrame
            key={mode}
            label={t(`common.${mode}`)}
            className="min-w-[47%] grow web:max-[359px]:min-w-0"
          >
            <DatePicker
              label={t(`common.${mode}`)}
              mode={mode}
              value={new Date(value ?? now)}
              onChange={picked => pick(mode, picked)}
            />
          </FieldFrame>
        ))}
      </View>
      <ErrorLine error={error} />
    </View>
  );
}
