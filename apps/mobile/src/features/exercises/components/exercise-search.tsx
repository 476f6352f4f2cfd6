import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { Bound } from '@/components/ui/field-frame';
import { SearchField } from '@/components/ui/text-field';
import {
  MUSCLE_GROUPS,
  showMuscle,
  type ExerciseFilter
} from '../exercise.utils';

export function ExerciseSearch({ value, onChange }: Bound<ExerciseFilter>) {
  const { t } = useTranslation();
  const chip = (group: string, label: string) => (
    <Chip
      key={group}
      label={label}
      selected={group === value.group}
      onPress={() => onChange({ ...value, group })}
    />
  );

  return (
    <>
      <SearchField
        label={t('exercises.search')}
        value={value.query}
        onChange={query => onChange({ ...value, query })}
      />
      <ChipRow scroll label={t('exercises.muscleGroup')}>
        {chip('all', t('exercises.all'))}
        {chip('own', t('exercises.own'))}
        {MUSCLE_GROUPS.map(group => chip(group, showMuscle(group)))}
      </ChipRow>
    </>
  );
}
