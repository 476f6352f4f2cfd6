import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyHint } from '@/components/ui/empty-hint';
import { reportFailure } from '@/components/ui/failure.utils';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { notify } from '@/components/ui/snackbar.store';
import { Text } from '@/components/ui/text';
import { useLogbook } from '@/db/use-logbook.hook';
import { EntrySheet } from '@/features/logs/components/entry-sheet';
import { useEntrySheet } from '@/features/logs/hooks/use-entry-sheet.hook';
import { useRemembered } from '@/sections/remembered';
import { ExerciseForm } from '../components/exercise-form';
import { ExerciseSearch } from '../components/exercise-search';
import {
  describeExercise,
  filterExercises,
  filterSchema,
  soughtExercise,
  type Exercise
} from '../exercise.utils';
import { useExercises } from '../hooks/use-exercises.hook';

/** Deleting only archives, so that history and schedules keep the name. */
function useArchive() {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const mark = (id: string, archived: boolean) =>
    write(tx => tx.update('Exercise', id, { archived }));

  return ({ id }: Exercise) =>
    void mark(id, true).then(
      () =>
        notify(t('exercises.deleted'), {
          label: t('common.undo'),
          onPress: () => void mark(id, false).catch(reportFailure)
        }),
      reportFailure
    );
}

export function ExerciseLibraryScreen() {
  const { t } = useTranslation();
  const exercises = useExercises();
  const archive = useArchive();
  const sheet = useEntrySheet('exercises/exercise');
  const [filter, setFilter] = useRemembered('exercises/filter', filterSchema);
  const [template, setTemplate] = useState<Exercise | null>(null);
  const found = filterExercises(exercises?.listed ?? [], filter);
  const lacksOwn = filter.group === 'own' && !filter.query;

  function startOf(templateId: string): Partial<Exercise> {
    if (!templateId || !exercises) return soughtExercise(filter);
    const { name, muscleGroup, kind } = exercises.get(templateId);
    return { name: t('exercises.copyName', { name }), muscleGroup, kind };
  }

  return (
    <Screen
      back
      scroll={false}
      title={t('exercises.title')}
      toolbar={<ExerciseSearch value={filter} onChange={setFilter} />}
      footer={
        <Button icon={Plus} label={t('exercises.add')} onPress={sheet.add} />
      }
    >
      <LongList
        key={filter.group}
        data={found}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          exercises && (
            <EmptyHint
              icon={SearchX}
              hint={t(lacksOwn ? 'exercises.noOwn' : 'exercises.noMatch')}
            />
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === found.length - 1}>
            <ListRow
              title={item.name}
              detail={describeExercise(item)}
              onPress={() =>
                item.builtIn ? setTemplate(item) : sheet.edit(item.id)
              }
            />
          </CardSlice>
        )}
      />
      {template && (
        <Sheet open title={template.name} onClose={() => setTemplate(null)}>
          <Text variant="strong">{describeExercise(template)}</Text>
          <Text tone="soft">{t('exercises.template')}</Text>
          <Button
            icon={Copy}
            label={t('exercises.copy')}
            onPress={() => {
              setTemplate(null);
              sheet.add(template.id);
            }}
          />
        </Sheet>
      )}
      <EntrySheet
        control={sheet}
        type="Exercise"
        title={entry => t(entry ? 'exercises.edit' : 'exercises.new')}
        onDelete={archive}
      >
        {({ entry, ...form }, templateId) => (
          <ExerciseForm {...form} start={entry ?? startOf(templateId)} />
        )}
      </EntrySheet>
    </Screen>
  );
}
