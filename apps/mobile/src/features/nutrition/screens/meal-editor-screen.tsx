import { nameField } from '@logbook/core/fields';
import { LIST_LENGTH } from '@logbook/core/records';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/ui/button';
import { Group, RowCard } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { ErrorLine } from '@/components/ui/field-frame';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLogbook, useRecord } from '@/db/use-logbook.hook';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { typedNumber } from '@/lib/format/number.format';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import { Gone } from '@/sections/components/gone';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { FoodPicker } from '../components/food-picker';
import { MealItemRow } from '../components/meal-item-row';
import { gramsInput } from '../food-input';
import type { Food, MealSchedule } from '../food.utils';
import { useFoods } from '../hooks/use-foods.hook';

const rules = z.object({
  name: nameField,
  items: z
    .array(z.looseObject({ foodId: z.string(), grams: gramsInput }))
    .min(1)
    .max(LIST_LENGTH)
});

function MealEditor({
  schedule,
  foods
}: {
  schedule: MealSchedule | null;
  foods: Food[];
}) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const deleteWithUndo = useDeleteWithUndo();
  const [picking, setPicking] = useState(false);
  const form = useDraftForm({
    key: `nutrition/schedule/${schedule?.id ?? 'new'}`,
    initial: {
      name: schedule?.name ?? '',
      items: (schedule?.items ?? []).map(item => ({
        ...item,
        grams: typedNumber(item.grams)
      }))
    },
    rules,
    save: fields =>
      write(tx => tx.save('MealSchedule', { id: schedule?.id, ...fields })),
    onSaved: useCloseScreen()
  });
  const { value: items, onChange: setItems, error } = form.bind('items');

  function remove(id: string) {
    form.discard();
    deleteWithUndo(
      tx => tx.remove('MealSchedule', [id]),
      t('nutrition.schedules.deleted')
    );
  }

  return (
    <Screen
      back
      title={t(`nutrition.schedules.${schedule ? 'edit' : 'new'}`)}
      actions={schedule && <DeleteButton onPress={() => remove(schedule.id)} />}
      footer={<SaveBar pinned form={form} />}
    >
      <TextField label={t('common.name')} {...form.bind('name')} />
      <Group title={t('nutrition.schedules.foods')}>
        <RowCard>
          {items.length === 0 && (
            <Text tone="soft" className="p-4">
              {t('nutrition.schedules.noFoods')}
            </Text>
          )}
          {items.map((item, index) => (
            <MealItemRow
              key={index}
              food={foods.find(({ id }) => id === item.foodId)}
              value={item.grams}
              error={form.errorAt(`items.${index}.grams`)}
              onChange={grams =>
                setItems(
                  items.map(other =>
                    other === item ? { ...item, grams } : other
                  )
                )
              }
              onRemove={() => setItems(items.filter(other => other !== item))}
            />
          ))}
          <Button
            look="bare"
            icon={Plus}
            label={t('nutrition.entry.add')}
            className="justify-start"
            onPress={() => setPicking(true)}
          />
        </RowCard>
        <ErrorLine error={error} />
      </Group>
      {picking && (
        <FoodPicker
          onPick={({ id, servingG }) =>
            setItems([...items, { foodId: id, grams: typedNumber(servingG) }])
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export function MealEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const schedule = useRecord('MealSchedule', id ?? null);
  const foods = useFoods();
  if (schedule === undefined || !foods) return null;
  return id && !schedule ? (
    <Gone />
  ) : (
    <MealEditor schedule={schedule} foods={foods} />
  );
}
