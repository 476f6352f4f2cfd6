import type { Unit } from '@logbook/core/units';
import type { Row } from '@/db/schema/records.schema';
import { t } from '@/i18n';
import { showMeasure } from '@/lib/format/number.format';
import { groupBy, sumOf } from '@/lib/utils/list.utils';

export type Schedule = Row<'Schedule'>;
export type ScheduleItem = Schedule['items'][number];
export type Session = Row<'Session'>;
export type LoggedSet = Row<'SetLog'>;

/** What was done in a set. A timed one has seconds, and no reps. */
export type Effort = Pick<LoggedSet, 'reps' | 'weightKg' | 'seconds'>;

export const USUAL_REPS = 10;
export const USUAL_SECONDS = 30;

// Longer than any pause within one workout.
const ABANDONED_AFTER_MS = 4 * 3600_000;

export const sessionPath = (id: string) => `/workouts/session/${id}` as const;

export const nameOf = ({ name }: Pick<Session, 'name'>) =>
  name ?? t('workouts.workout');

export const lengthOf = ({
  startedAt,
  endedAt
}: Pick<Session, 'startedAt' | 'endedAt'>) =>
  endedAt === null ? null : Date.parse(endedAt) - Date.parse(startedAt);

export const itemsInOrder = ({ items }: Pick<Schedule, 'items'>) =>
  [...items].sort((a, b) => a.order - b.order);

export function totalsOf(sets: readonly LoggedSet[]) {
  const done = sets.filter(set => set.done);
  return {
    doneSets: done.length,
    volumeKg: sumOf(done, set => set.reps * set.weightKg)
  };
}

/**
 * A workout's sets under their exercises. One exercise may come up twice, and
 * imported sets all share position 0, so both tell the blocks apart.
 */
export const blocksOf = (sets: readonly LoggedSet[]) =>
  [...groupBy(sets, set => `${set.position}/${set.exerciseId}`)].map(
    ([key, group]) => ({
      key,
      exerciseId: (group[0] as LoggedSet).exerciseId,
      sets: group.sort((a, b) => a.setIndex - b.setIndex)
    })
  );

export type Block = ReturnType<typeof blocksOf>[number];

/** A workout ends now, unless it was left open: then at its last ticked set. */
export function endOf(
  session: Session,
  sets: readonly LoggedSet[],
  now: number
) {
  const lastActive = Math.max(
    Date.parse(session.startedAt),
    ...sets
      .filter(set => set.done)
      .map(set => Date.parse(set.doneAt ?? set.updatedAt))
  );
  const wasLeft = now - lastActive > ABANDONED_AFTER_MS;
  return new Date(
    wasLeft ? lastActive : Math.max(now, lastActive)
  ).toISOString();
}

/**
 * The rows that an exercise starts with. Each value is the target's, or where
 * that is missing or 0, what the same set had last time.
 */
export function prefill(
  isTimed: boolean,
  previous: readonly Effort[],
  target?: ScheduleItem
) {
  const length = target?.targetSets || previous.length || 1;
  return Array.from({ length }, (_, index): Effort => {
    const last = previous[index] ?? previous.at(-1);
    return isTimed
      ? {
          reps: 0,
          weightKg: 0,
          seconds: target?.targetSeconds || last?.seconds || USUAL_SECONDS
        }
      : {
          reps: target?.targetReps || last?.reps || USUAL_REPS,
          weightKg: target?.targetWeightKg || last?.weightKg || 0,
          seconds: null
        };
  });
}

/** `60 kg × 8`, `12 reps` or `45 s`. */
export function showEffort({ reps, weightKg, seconds }: Effort, unit: Unit) {
  if (seconds !== null) return t('workouts.set.seconds', { seconds });
  return weightKg
    ? `${showMeasure(weightKg, unit)} × ${reps}`
    : t('workouts.set.reps', { count: reps });
}

export const showVolume = (kg: number, unit: Unit) => showMeasure(kg, unit, 1);
