import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import type { Bound } from '@/components/ui/field-frame';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import {
  forgetRemembered,
  useRemembered,
  useRememberedOpen,
  type MemoryKey
} from '@/sections/remembered';
import {
  describeExercise,
  filterExercises,
  filterSchema,
  soughtExercise,
  type ExerciseFilter,
  type Exercise
} from '../exercise.utils';
import { useExercises } from '../hooks/use-exercises.hook';
import { ExerciseForm } from './exercise-form';
import { ExerciseSearch } from './exercise-search';

interface ChoicesProps {
  filter: Bound<ExerciseFilter>;
  onPick: (exercise: Exercise) => void;
  onCreate: () => void;
}

function Choices({ filter, onPick, onCreate }: ChoicesProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const exercises = useExercises();
  const hasPicked = useRef(false);
  const found = exercises && filterExercises(exercises.listed, filter.value);

  function pick(exercise: Exercise) {
    if (!hasPicked.current) onPick(exercise);
    hasPicked.current = true;
  }

  return (
    // A sheet fits its content, and would jump with every letter typed.
    <View className="gap-3" style={{ minHeight: height * 0.85 }}>
      <ExerciseSearch {...filter} />
      {found?.length === 0 && (
        <Text tone="soft" className="py-4 text-center">
          {t('exercises.noMatch')}
        </Text>
      )}
      <RowCard>
        {found?.map(exercise => (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            detail={describeExercise(exercise)}
            onPress={() => pick(exercise)}
          />
        ))}
      </RowCard>
      <Button
        look="outlined"
        icon={Plus}
        label={t('exercises.addOwn')}
        onPress={onCreate}
      />
    </View>
  );
}

interface Props {
  /** Under the key of the section that it serves. */
  memoryKey: MemoryKey;
  label: string;
  look?: 'filled' | 'outlined';
  onPick: (exercise: Exercise) => void;
}

/** A button that opens a sheet in which one exercise is found, or made on the spot. */
export function ExercisePicker({
  memoryKey,
  label,
  look = 'outlined',
  onPick
}: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useRememberedOpen(memoryKey);
  const [creating, setCreating] = useRememberedOpen(`${memoryKey}/creating`);
  const [filter, setFilter] = useRemembered(
    `${memoryKey}/filter`,
    filterSchema
  );
  const close = () => forgetRemembered(memoryKey);

  return (
    <>
      <Button
        look={look}
        icon={Plus}
        label={label}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t(creating ? 'exercises.new' : 'exercises.add')}
        onClose={close}
      >
        {creating ? (
          <ExerciseForm
            draftKey="exercises/picked"
            start={soughtExercise(filter)}
            onStored={onPick}
            onSaved={close}
          />
        ) : (
          <Choices
            filter={{ value: filter, onChange: setFilter }}
            onPick={exercise => {
              onPick(exercise);
              close();
            }}
            onCreate={() => setCreating(true)}
          />
        )}
      </Sheet>
    </>
  );
}
