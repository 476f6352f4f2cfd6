import { router } from 'expo-router';
import { useOnce } from '@/components/ui/use-once.hook';
import { useLogbook, useRead } from '@/db/use-logbook.hook';
import { usePagedRead } from '@/features/logs/hooks/use-paged-read.hook';
import { startWorkout } from '../workout.actions';
import {
  findActiveWorkout,
  findWorkout,
  listHistory,
  listSchedules,
  previousSets,
  workoutsOfDay
} from '../workout.repository';
import type { Schedule } from '../workout.utils';

const topics = ['Session', 'SetLog'];
const RECENT = 3;

export const useWorkout = (id: string) =>
  useRead({ key: ['workout', id], topics }, db => findWorkout(db, id));

export const useHistory = () =>
  usePagedRead({ key: ['workout-history'], topics }, listHistory);

export const usePreviousSets = (exerciseId: string) =>
  useRead({ key: ['previous-sets', exerciseId], topics }, db =>
    previousSets(db, exerciseId)
  );

/** All that the tab's first screen shows. */
export const useOverview = (today: string) =>
  useRead(
    {
      key: ['workouts', today],
      topics: [...topics, 'Schedule'],
      keepPrevious: true
    },
    async db => ({
      active: await findActiveWorkout(db),
      todays: await workoutsOfDay(db, today),
      schedules: await listSchedules(db),
      recent: await listHistory(db, RECENT)
    })
  );

export const openSession = (id: string) =>
  router.navigate(`/workouts/session/${id}`);

export function useStartWorkout() {
  const { write } = useLogbook();
  return useOnce(async (schedule?: Schedule) =>
    openSession(await write(tx => startWorkout(tx, schedule)))
  );
}
