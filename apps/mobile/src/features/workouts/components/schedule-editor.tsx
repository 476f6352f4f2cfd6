import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DeleteButton } from '@/components/ui/delete-button';
import { ErrorLine, FieldFrame } from '@/components/ui/field-frame';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { ExerciseSuggestions } from '@/features/ai/components/exercise-suggestions';
import { ExercisePicker } from '@/features/exercises/components/exercise-picker';
import type { Exercises } from '@/features/exercises/exercise.repository';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import { usePreferences } from '@/lib/storage/preferences.store';
import { moveItem } from '@/lib/utils/list.utils';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { useRememberedOpen } from '@/sections/remembered';
import {
  itemDraft,
  newItemDraft,
  scheduleRules,
  type ItemDraft
} from '../schedule-input';
import { showWeekday, WEEK } from '../weekdays';
import { itemsInOrder, type Schedule } from '../workout.utils';
import { ScheduleItemCard } from './schedule-item-card';

interface Props {
  /** Null for a new one. */
  schedule: Schedule | null;
  exercises: Exercises;
}

export function ScheduleEditor({ schedule, exercises }: Props) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { weightUnit } = usePreferences();
  const deleteWithUndo = useDeleteWithUndo();
  const [picking, setPicking] = useRememberedOpen('workouts/picking/schedule');
  const form = useDraftForm({
    key: `workouts/schedule/${schedule?.id ?? 'new'}`,
    initial: {
      name: schedule?.name ?? '',
      weekdays: schedule?.weekdays ?? [],
      items: itemsInOrder(schedule ?? { items: [] }).map((item, index) =>
        itemDraft(
          item,
          exercises.get(item.exerciseId),
          weightUnit,
          String(index)
        )
      )
    },
    rules: scheduleRules,
    save: fields =>
      write(tx => tx.save('Schedule', { id: schedule?.id, ...fields })),
    onSaved: useCloseScreen()
  });
  const { weekdays, items } = form.values;
  const setItems = (changed: ItemDraft[]) => form.change({ items: changed });
  const flip = (flipped: number) =>
    form.change({
      weekdays: WEEK.filter(day => weekdays.includes(day) !== (day === flipped))
    });

  return (
    <Screen
      back
      title={t(schedule ? 'workouts.schedule.edit' : 'workouts.schedule.add')}
      actions={
        schedule && (
          <DeleteButton
            onPress={() =>
              deleteWithUndo(
                tx => tx.remove('Schedule', [schedule.id]),
                t('workouts.schedule.deleted')
              )
            }
          />
        )
      }
      footer={<SaveBar pinned form={form} />}
    >
      <TextField label={t('common.name')} {...form.bind('name')} />
      <FieldFrame label={t('workouts.schedule.weekdays')}>
        <ChipRow label={t('workouts.schedule.weekdays')}>
          {WEEK.map(day => (
            <Chip
              key={day}
              role="checkbox"
              label={showWeekday(day)}
              selected={weekdays.includes(day)}
              onPress={() => flip(day)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <Group title={t('workouts.schedule.exercises')}>
        <Text variant="small" tone="soft" className="px-1">
          {t(
            items.length
              ? 'workouts.schedule.zeroWeight'
              : 'workouts.schedule.empty'
          )}
        </Text>
        {items.map((draft, index) => (
          <ScheduleItemCard
            key={draft.key}
            draft={draft}
            name={exercises.get(draft.item.exerciseId).name}
            index={index}
            count={items.length}
            errorOf={field => form.errorAt(`items.${index}.${field}`)}
            onChange={changed =>
              setItems(items.map(other => (other === draft ? changed : other)))
            }
            onMove={(from, to) => setItems(moveItem(items, from, to))}
            onRemove={() => setItems(items.filter(other => other !== draft))}
          />
        ))}
        <Button
          look="outlined"
          icon={Plus}
          label={t('exercises.choose')}
          onPress={() => setPicking(true)}
        />
        <ExerciseSuggestions
          memoryKey={`workouts/suggestions/${schedule?.id ?? 'new'}`}
          onAdd={added =>
            setItems([
              ...items,
              ...added.map(one => newItemDraft(one.exercise, weightUnit, one))
            ])
          }
        />
        <ErrorLine error={form.errorAt('items')} />
      </Group>
      <ExercisePicker
        open={picking}
        onClose={() => setPicking(false)}
        onPick={exercise =>
          setItems([...items, newItemDraft(exercise, weightUnit)])
        }
      />
    </Screen>
  );
}
