import type { FieldsOf } from '@logbook/core/records';
import type { Writer } from '@/db/logbook';
import { RecordGoneError } from '@/db/record-editor';
import { loadExercises } from '@/features/exercises/exercise.repository';
import type { Exercise } from '@/features/exercises/exercise.utils';
import {
  findActiveWorkout,
  findWorkout,
  previousSets
} from './workout.repository';
import {
  endOf,
  itemsInOrder,
  prefill,
  type Effort,
  type LoggedSet,
  type Schedule,
  type ScheduleItem
} from './workout.utils';

async function requireWorkout(tx: Writer, id: string) {
  const workout = await findWorkout(tx.db, id);
  if (!workout) throw new RecordGoneError();
  return workout;
}

const after = (numbers: number[]) => Math.max(-1, ...numbers) + 1;

async function addRows(
  tx: Writer,
  place: Pick<FieldsOf<'SetLog'>, 'sessionId' | 'position'>,
  { id: exerciseId, kind }: Exercise,
  target?: ScheduleItem
) {
  const previous = await previousSets(tx.db, exerciseId);
  await tx.saveAll(
    'SetLog',
    prefill(kind === 'timed', previous, target).map((effort, setIndex) => ({
      ...place,
      ...effort,
      exerciseId,
      setIndex,
      done: false
    }))
  );
}

/** Starts a workout, from a schedule or empty. While one is under way, gives that one. */
export async function startWorkout(tx: Writer, schedule?: Schedule) {
  const active = await findActiveWorkout(tx.db);
  if (active) return active.session.id;

  const { id: sessionId } = await tx.save('Session', {
    scheduleId: schedule?.id,
    name: schedule?.name,
    startedAt: new Date().toISOString(),
    status: 'active'
  });
  if (schedule) {
    const exercises = await loadExercises(tx.db);
    for (const [position, item] of itemsInOrder(schedule).entries())
      await addRows(
        tx,
        { sessionId, position },
        exercises.get(item.exerciseId),
        item
      );
  }
  return sessionId;
}

export async function addExercise(
  tx: Writer,
  sessionId: string,
  exercise: Exercise
) {
  const { sets } = await requireWorkout(tx, sessionId);
  const position = after(sets.map(set => set.position));
  await addRows(tx, { sessionId, position }, exercise);
}

/** Adds an unticked set to the exercise that `model` belongs to. */
export async function addSet(tx: Writer, model: LoggedSet) {
  const { sessionId, exerciseId, position, reps, weightKg, seconds } = model;
  const { sets } = await requireWorkout(tx, sessionId);
  const siblings = sets.filter(
    set => set.position === position && set.exerciseId === exerciseId
  );
  await tx.save('SetLog', {
    ...{ sessionId, exerciseId, position, reps, weightKg, seconds },
    setIndex: after(siblings.map(set => set.setIndex)),
    done: false
  });
}

export const tickSet = (tx: Writer, id: string, effort: Effort) =>
  tx.update('SetLog', id, {
    ...effort,
    done: true,
    doneAt: new Date().toISOString()
  });

export const untickSet = (tx: Writer, id: string) =>
  tx.update('SetLog', id, { done: false, doneAt: null });

/** Unticked sets are kept, so that one forgotten can still be ticked in History. */
export async function finishWorkout(tx: Writer, id: string) {
  const { session, sets } = await requireWorkout(tx, id);
  if (session.status !== 'active') return;
  await tx.update('Session', id, {
    status: 'finished',
    endedAt: endOf(session, sets, Date.now())
  });
}

export async function removeWorkout(tx: Writer, id: string) {
  const workout = await findWorkout(tx.db, id);
  const setIds = workout?.sets.map(set => set.id) ?? [];
  return [
    ...(await tx.remove('Session', [id])),
    ...(await tx.remove('SetLog', setIds))
  ];
}
