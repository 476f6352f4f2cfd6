import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import {
  describeExercise,
  filterExercises,
  knownMuscle,
  NO_FILTER,
  type Exercise
} from '../exercise.utils';
import { useExercises } from '../hooks/use-exercises.hook';
import { ExerciseForm } from './exercise-form';
import { ExerciseSearch } from './exercise-search';

interface Props {
  /** Called once, after which the sheet asks to be closed. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

function Choices({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const exercises = useExercises();
  const [filter, setFilter] = useState(NO_FILTER);
  const [creating, setCreating] = useState(false);
  const hasPicked = useRef(false);
  const found = exercises && filterExercises(exercises.listed, filter);

  function pick(exercise: Exercise) {
    if (!hasPicked.current) onPick(exercise);
    hasPicked.current = true;
    onClose();
  }

  if (creating) {
    return (
      <ExerciseForm
        draftKey="exercises/picked"
        start={{ name: filter.query, muscleGroup: knownMuscle(filter.group) }}
        onStored={onPick}
        onSaved={onClose}
      />
    );
  }

  return (
    // A sheet fits its content, and would jump with every letter typed.
    <View className="gap-3" style={{ minHeight: height * 0.85 }}>
      <ExerciseSearch value={filter} onChange={setFilter} />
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
        onPress={() => setCreating(true)}
      />
    </View>
  );
}

/** A sheet in which one exercise is found, or made on the spot. */
export function ExercisePicker({ open, ...props }: Props & { open: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={t('exercises.add')} onClose={props.onClose}>
      <Choices {...props} />
    </Sheet>
  );
}
