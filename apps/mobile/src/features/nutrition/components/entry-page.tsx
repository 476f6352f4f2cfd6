import { dayField } from '@logbook/core/fields';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';
import { DayField } from '@/components/ui/date-field';
import type { Bound } from '@/components/ui/field-frame';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showDay } from '@/lib/format/date.format';
import { useToday } from '@/lib/time/use-now.hook';
import { dotted } from '@/lib/utils/list.utils';
import { SaveBar } from '@/sections/components/save-bar';
import { portionRules, type entryRules } from '../food-input';
import { portionOf, showKcal, showMacros, type Meal } from '../food.utils';
import type { Eater } from '../hooks/use-eater.hook';
import { FoodFields, MealField } from './food-fields';

type Values = z.input<typeof entryRules>;

interface Props extends PropsWithChildren {
  title: string;
  eater: Eater;
  form: ComponentProps<typeof SaveBar>['form'] & {
    values: Values;
    bind(name: 'meal'): Bound<Meal>;
    bind(name: Exclude<keyof Values, 'meal'>): Bound<string>;
  };
  actions?: ReactNode;
  /** Stands above the fields: where their values came from. */
  lead?: ReactNode;
}

/** The page on which a food entry is made or changed. */
export function EntryPage({ eater, form, lead, children, ...header }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const date = dayField.safeParse(form.values.date).data;
  const typed = portionRules.safeParse(form.values).data;
  const portion = typed && portionOf(typed, typed.grams);

  return (
    <Screen
      back
      {...header}
      subtitle={dotted(eater.name, date && showDay(date, today))}
      footer={
        <>
          {portion && (
            <View
              role="group"
              aria-label={t('nutrition.portion')}
              className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1"
            >
              <Text variant="title" tabular>
                {showKcal(portion.kcal)}
              </Text>
              <Text variant="label" tone="soft" tabular>
                {showMacros(portion)}
              </Text>
            </View>
          )}
          <SaveBar pinned form={form} />
        </>
      }
    >
      <View className="gap-4">
        {lead}
        <FoodFields bind={form.bind} gramsLabel={t('nutrition.amount')} />
        <MealField {...form.bind('meal')} />
        <DayField label={t('common.date')} {...form.bind('date')} />
        {children}
      </View>
    </Screen>
  );
}
