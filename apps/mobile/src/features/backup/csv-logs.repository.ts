import { ME } from '@logbook/core/ids';
import type { RecordType } from '@logbook/core/records';
import type { Preferences } from '@logbook/core/settings';
import { toShownUnit, type Unit } from '@logbook/core/units';
import { lightFormat } from 'date-fns/lightFormat';
import type { Db } from '@/db/connection.types';
import * as tables from '@/db/schema/records.schema';
import { loadExercises } from '@/features/exercises/exercise.repository';
import { t } from '@/i18n';
import type { backup } from '@/i18n/en/backup';
import { unitName } from '@/lib/format/number.format';
import { groupBy } from '@/lib/utils/list.utils';
import type { Registry } from '@/sections/section.types';

export type Cell = string | number | null | undefined;
type Heading = keyof typeof backup.columns;

/** A column's heading and how a row fills it. With a unit, it holds stored kg or ml. */
type Column<Row> = [Heading, (row: Row) => Cell, Unit?];

interface Source extends Pick<Preferences, 'weightUnit' | 'volumeUnit'> {
  db: Db;
  registry: Registry;
}

const sheetOf = <Row>(rows: Row[], columns: Column<Row>[]): Cell[][] => [
  columns.map(
    ([heading, , unit]) =>
      t(`backup.columns.${heading}`) + (unit ? ` (${unitName(unit)})` : '')
  ),
  ...rows.map(row =>
    columns.map(([, cellOf, unit]) => {
      const cell = cellOf(row);
      return unit && typeof cell === 'number' ? toShownUnit(cell, unit) : cell;
    })
  )
];

/** In the device's time zone, and in the one form that every spreadsheet reads as a time. */
const localTime = (instant: string | null) =>
  instant && lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm');

const namesById = (items: { id: string; name: string }[]) =>
  new Map(items.map(({ id, name }) => [id, name]));

async function whose(db: Db): Promise<Column<{ subjectId: string }>> {
  const names = namesById(await db.select().from(tables.subjectTable));
  names.set(ME, t('backup.me'));
  return ['subject', row => names.get(row.subjectId)];
}

const when: Column<{ at: string }> = ['time', row => localTime(row.at)];

/** Each log as rows of cells, oldest first, by the type of its entries. */
export const CSV_LOGS = {
  async Session({ db, weightUnit }) {
    const { sessionTable, setLogTable: sets } = tables;
    const exercises = await loadExercises(db);
    const setsOf = groupBy(
      await db.select().from(sets).orderBy(sets.position, sets.setIndex),
      set => set.sessionId
    );
    const sessions = await db
      .select()
      .from(sessionTable)
      .orderBy(sessionTable.startedAt);
    const rows = sessions
      .filter(({ status }) => status === 'finished')
      .flatMap(session =>
        (setsOf.get(session.id) ?? [null]).map((set, index) => ({
          ...session,
          set,
          // Once a workout, so that the column can be summed.
          activityKcal: index ? null : session.activityKcal
        }))
      );
    return sheetOf(rows, [
      ['start', row => localTime(row.startedAt)],
      ['end', row => localTime(row.endedAt)],
      ['workout', row => row.name],
      ['exercise', ({ set }) => set && exercises.get(set.exerciseId).name],
      ['set', ({ set }) => set && set.setIndex + 1],
      ['weight', ({ set }) => set?.weightKg, weightUnit],
      ['reps', ({ set }) => set?.reps],
      ['seconds', ({ set }) => set?.seconds],
      ['done', ({ set }) => set && t(set.done ? 'backup.yes' : 'backup.no')],
      ['kcal', row => row.activityKcal]
    ]);
  },

  async FoodLog({ db }) {
    const log = tables.foodLogTable;
    const rows = await db.select().from(log).orderBy(log.date, log.createdAt);
    return sheetOf(rows, [
      ['date', row => row.date],
      await whose(db),
      ['meal', row => row.meal],
      ['food', row => row.name],
      ['grams', row => row.grams],
      ['kcal', row => row.kcal],
      ['protein', row => row.protein],
      ['carb', row => row.carb],
      ['fat', row => row.fat]
    ]);
  },

  async DrinkLog({ db, volumeUnit }) {
    const log = tables.drinkLogTable;
    return sheetOf(await db.select().from(log).orderBy(log.at), [
      when,
      await whose(db),
      ['drink', row => row.kind],
      ['amount', row => row.ml, volumeUnit]
    ]);
  },

  async SupplementLog({ db }) {
    const log = tables.supplementLogTable;
    return sheetOf(await db.select().from(log).orderBy(log.at), [
      when,
      await whose(db),
      ['supplement', row => row.name],
      ['dose', row => row.dose]
    ]);
  },

  async MoodEntry({ db, registry }) {
    const log = tables.moodEntryTable;
    const tags = namesById([
      ...registry.flatMap(({ builtIns }) => builtIns?.() ?? []),
      ...(await db.select().from(tables.tagTable))
    ]);
    return sheetOf(await db.select().from(log).orderBy(log.date), [
      ['date', row => row.date],
      ['mood', row => row.mood],
      ['energy', row => row.energy],
      ['tags', row => row.tagIds.flatMap(id => tags.get(id) ?? []).join(', ')],
      ['note', row => row.note]
    ]);
  },

  async BabyEvent({ db, volumeUnit }) {
    const log = tables.babyEventTable;
    return sheetOf(await db.select().from(log).orderBy(log.at), [
      when,
      await whose(db),
      ['event', row => row.type],
      ['amount', row => row.ml, volumeUnit],
      ['minutes', row => row.durationMin],
      ['side', row => row.side],
      ['count', row => row.count],
      ['note', row => row.note]
    ]);
  },

  async WeightLog({ db, weightUnit }) {
    const log = tables.weightLogTable;
    const rows = await db.select().from(log).orderBy(log.date, log.createdAt);
    return sheetOf(rows, [
      ['date', row => row.date],
      ['weight', row => row.kg, weightUnit]
    ]);
  }
} satisfies { [Type in RecordType]?: (source: Source) => Promise<Cell[][]> };
