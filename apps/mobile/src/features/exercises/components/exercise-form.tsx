import { NAME_LENGTH, nameField } from '@logbook/core/fields';
import { recordSchemas } from '@logbook/core/records';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { Segments } from '@/components/ui/segments';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import type { MemoryKey } from '@/sections/remembered';
import {
  knownMuscle,
  MUSCLE_GROUPS,
  showMuscle,
  type Exercise
} from '../exercise.utils';

const kindField = recordSchemas.Exercise.shape.kind;
const rules = z.object({
  name: nameField,
  muscleGroup: nameField,
  kind: kindField
});

interface Props {
  draftKey: MemoryKey;
  /** What the fields start with. With an id, that exercise is changed. */
  start: Partial<Exercise>;
  onStored?: (exercise: Exercise) => void;
  onSaved: () => void;
}

export function ExerciseForm({ draftKey, start, onStored, onSaved }: Props) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { id, name = '', muscleGroup = '', kind = 'reps' } = start;
  const firstGroup = knownMuscle(muscleGroup) ?? muscleGroup;
  const form = useDraftForm({
    key: draftKey,
    initial: {
      name: name.slice(0, NAME_LENGTH),
      muscleGroup: firstGroup,
      kind
    },
    rules,
    save: fields =>
      write(tx => tx.save('Exercise', { id, ...fields })).then(onStored),
    onSaved
  });
  const muscle = form.bind('muscleGroup');

  return (
    <>
      <TextField label={t('common.name')} {...form.bind('name')} />
      <FieldFrame label={t('exercises.muscleGroup')} error={muscle.error}>
        <ChipRow label={t('exercises.muscleGroup')}>
          {[...new Set([...MUSCLE_GROUPS, firstGroup])]
            .filter(Boolean)
            .map(group => (
              <Chip
                key={group}
                label={showMuscle(group)}
                selected={group === muscle.value}
                onPress={() => muscle.onChange(group)}
              />
            ))}
        </ChipRow>
      </FieldFrame>
      <Segments
        label={t('exercises.kind')}
        options={kindField.options}
        nameOf={option => t(`exercises.kinds.${option}`)}
        {...form.bind('kind')}
      />
      <SaveBar form={form} />
    </>
  );
}
