import { boundsOf } from '@logbook/core/days';
import { and, desc, eq, exists, gte, lt, sql } from 'drizzle-orm';
import type { Db } from '@/db/connection.types';
import { prepared } from '@/db/prepared';
import {
  scheduleTable as schedules,
  sessionTable as sessions,
  setLogTable as sets
} from '@/db/schema/records.schema';

const { placeholder } = sql;
const isFinished = eq(sessions.status, 'finished');
const newestFirst = desc(sessions.startedAt);
const isDoneInSession = and(
  eq(sets.sessionId, sessions.id),
  eq(sets.done, true)
);

const scheduleList = prepared(db =>
  db
    .select()
    .from(schedules)
    .orderBy(sql`${schedules.name} collate nocase`)
);

export const listSchedules = (db: Db) => scheduleList(db).all();

const sessionById = prepared(db =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.id, placeholder('id')))
);

const setsOfSession = prepared(db =>
  db
    .select()
    .from(sets)
    .where(eq(sets.sessionId, placeholder('id')))
    .orderBy(sets.position, sets.createdAt, sets.exerciseId)
);

/** A session with its sets, or null once it is gone. */
export async function findWorkout(db: Db, id: string) {
  const [session] = await sessionById(db).all({ id });
  return session
    ? { session, sets: await setsOfSession(db).all({ id }) }
    : null;
}

export type Workout = NonNullable<Awaited<ReturnType<typeof findWorkout>>>;

const activeSession = prepared(db =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.status, 'active'))
    .orderBy(newestFirst)
    .limit(1)
);

export async function findActiveWorkout(db: Db) {
  const [active] = await activeSession(db).all();
  return active ? findWorkout(db, active.id) : null;
}

function selectSummaries(db: Db) {
  const volume = db
    .select({ kg: sql`total(${sets.reps} * ${sets.weightKg})` })
    .from(sets)
    .where(isDoneInSession);
  return db
    .select({
      id: sessions.id,
      name: sessions.name,
      startedAt: sessions.startedAt,
      endedAt: sessions.endedAt,
      doneSets: db.$count(sets, isDoneInSession),
      volumeKg: sql<number>`${volume}`
    })
    .from(sessions);
}

const history = prepared(db =>
  selectSummaries(db)
    .where(isFinished)
    .orderBy(newestFirst)
    .limit(placeholder('limit'))
);

/** The latest finished workouts, each with its totals. */
export const listHistory = (db: Db, limit: number) =>
  history(db).all({ limit });

export type WorkoutSummary = Awaited<ReturnType<typeof listHistory>>[number];

const startedBetween = prepared(db =>
  selectSummaries(db).where(
    and(
      isFinished,
      gte(sessions.startedAt, placeholder('from')),
      lt(sessions.startedAt, placeholder('to'))
    )
  )
);

export const workoutsOfDay = (db: Db, day: string) =>
  startedBetween(db).all(boundsOf(day));

const RECENT = 3;

/** All that the tab's first screen shows. */
export const readOverview = async (db: Db, today: string) => ({
  active: await findActiveWorkout(db),
  todays: await workoutsOfDay(db, today),
  schedules: await listSchedules(db),
  recent: await listHistory(db, RECENT)
});

const isOfExercise = eq(sets.exerciseId, placeholder('exerciseId'));

const anyFinishedSet = prepared(db =>
  db
    .select({ id: sets.id })
    .from(sets)
    // A cross join keeps SQLite on the exercise's sets, of which a new one has none.
    .crossJoin(sessions)
    .where(and(isOfExercise, isDoneInSession, isFinished))
    .limit(1)
);

const lastSets = prepared(db => {
  const lastSession = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        isFinished,
        exists(
          db
            .select({ id: sets.id })
            .from(sets)
            .where(and(isOfExercise, isDoneInSession))
        )
      )
    )
    .orderBy(newestFirst)
    .limit(1);
  return db
    .select({ reps: sets.reps, weightKg: sets.weightKg, seconds: sets.seconds })
    .from(sets)
    .where(
      and(isOfExercise, eq(sets.sessionId, lastSession), eq(sets.done, true))
    )
    .orderBy(sets.position, sets.setIndex);
});

/** An exercise's ticked sets in the last finished workout that has any. */
export async function previousSets(db: Db, exerciseId: string) {
  // Without this, an exercise that was never done would be sought in every workout.
  const [any] = await anyFinishedSet(db).all({ exerciseId });
  return any ? lastSets(db).all({ exerciseId }) : [];
}
