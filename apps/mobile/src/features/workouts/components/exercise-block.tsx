import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { reportFailure } from '@/components/ui/failure.utils';
import { Text } from '@/components/ui/text';
import { useLogbook } from '@/db/use-logbook.hook';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { usePreferences } from '@/lib/storage/preferences.store';
import { usePreviousSets } from '../hooks/use-workouts.hook';
import { readRow } from '../typed-sets.store';
import { addSet } from '../workout.actions';
import type { Block, LoggedSet } from '../workout.utils';
import { SetColumns, SetRow } from './set-row';

/** One exercise of the running workout, with its set rows. */
export function ExerciseBlock({ block, name }: { block: Block; name: string }) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { weightUnit: unit } = usePreferences();
  const deleteWithUndo = useDeleteWithUndo();
  const { sets, exerciseId } = block;
  const previous = usePreviousSets(exerciseId);
  const last = sets.at(-1);
  if (!last) return null;

  const remove = (doomed: LoggedSet[], what: string) =>
    deleteWithUndo(
      tx =>
        tx.remove(
          'SetLog',
          doomed.map(set => set.id)
        ),
      t('workouts.removed', { name: what })
    );
  const repeat = (set: LoggedSet) =>
    void write(tx =>
      addSet(tx, { ...set, ...readRow(set, unit).effort })
    ).catch(reportFailure);
  const named = (label: string) => ({
    label,
    'aria-label': t('workouts.labelled', { label, text: name })
  });

  return (
    <Card className="gap-2 px-2 py-1">
      <View className="flex-row items-center pl-2">
        <Text variant="strong" role="heading" aria-level={2} className="flex-1">
          {name}
        </Text>
        <IconButton
          icon={X}
          tone="soft"
          label={t('common.remove', { name })}
          onPress={() => remove(sets, name)}
        />
      </View>
      <SetColumns set={last} unit={unit} />
      {sets.map((set, index) => (
        <SetRow
          key={set.id}
          set={set}
          number={index + 1}
          exercise={name}
          previous={previous?.[index]}
          unit={unit}
        />
      ))}
      <View className="flex-row flex-wrap justify-between">
        <Button
          look="bare"
          icon={Plus}
          className="px-2"
          {...named(t('workouts.set.add'))}
          onPress={() => repeat(last)}
        />
        {sets.length > 1 && (
          <Button
            look="bare"
            icon={Minus}
            className="px-2"
            {...named(t('workouts.set.remove'))}
            onPress={() =>
              remove(
                [last],
                t('workouts.set.numbered', { number: sets.length })
              )
            }
          />
        )}
      </View>
    </Card>
  );
}
