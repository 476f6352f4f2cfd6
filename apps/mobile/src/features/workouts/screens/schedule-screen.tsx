import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/ui/screen';
import { useRecord } from '@/db/use-logbook.hook';
import { useExercises } from '@/features/exercises/hooks/use-exercises.hook';
import { Gone } from '@/sections/components/gone';
import { ScheduleEditor } from '../components/schedule-editor';

export function ScheduleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const schedule = useRecord('Schedule', isNew ? null : id);
  const exercises = useExercises();
  if (schedule === undefined || !exercises) return <Screen />;
  if (!schedule && !isNew) return <Gone />;
  return <ScheduleEditor key={id} schedule={schedule} exercises={exercises} />;
}
