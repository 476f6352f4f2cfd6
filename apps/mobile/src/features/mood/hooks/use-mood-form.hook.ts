import { dayOf } from '@logbook/core/days';
import { dayField } from '@logbook/core/fields';
import { moodIdOf } from '@logbook/core/ids';
import { recordSchemas } from '@logbook/core/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { reportFailure } from '@/components/ui/failure.utils';
import { findRecord } from '@/db/record.repository';
import { useLogbook, useRead } from '@/db/use-logbook.hook';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { t } from '@/i18n';
import { pastDayInput } from '@/lib/forms/input-rules';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import { draftAt, useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { remembered } from '@/sections/remembered';
import type { MoodEntry } from '../mood.utils';

const { mood, energy, tagIds, note } = recordSchemas.MoodEntry.shape;
const rules = z.object({
  date: pastDayInput,
  mood: mood
    .nullable()
    .refine(score => score !== null, { error: () => t('mood.chooseMood') })
    .pipe(mood),
  energy,
  tagIds,
  note
});

const draftKeyOf = (date: string) => `mood/entry/${date}` as const;

export const openMoodEntry = (date: string) =>
  router.navigate({ pathname: '/mood/entry', params: { date } });

const lastOpened = remembered('mood/opened', dayField.nullable().catch(null));

/**
 * The editor's date. It is in the query, which a section forgets, so a restored
 * editor shows today unless it was left half filled.
 */
export function useEntryDate() {
  const asked = dayField.safeParse(useLocalSearchParams().date).data;
  const [restored] = useState(() => {
    const last = lastOpened.get();
    return last && draftAt(draftKeyOf(last)).get() ? last : dayOf(Date.now());
  });
  const date = asked ?? restored;
  useEffect(() => lastOpened.set(date), [date]);
  return date;
}

export interface MoodDay {
  date: string;
  entry: MoodEntry | null;
}

/** A date and its entry. The last date stays until the next has loaded. */
export const useMoodDay = (date: string) =>
  useRead<MoodDay>(
    { key: ['mood-day', date], topics: ['MoodEntry'], keepPrevious: true },
    async db => ({
      date,
      entry: await findRecord(db, 'MoodEntry', moodIdOf(date))
    })
  );

export function useMoodForm({ date, entry }: MoodDay) {
  const { db, write } = useLogbook();
  const close = useCloseScreen();
  const deleteWithUndo = useDeleteWithUndo();
  const id = moodIdOf(date);
  const form = useDraftForm({
    key: draftKeyOf(date),
    initial: {
      date,
      mood: entry?.mood ?? null,
      energy: entry?.energy ?? null,
      tagIds: entry?.tagIds ?? [],
      note: entry?.note ?? ''
    },
    rules,
    save: fields => write(tx => tx.save('MoodEntry', { id, ...fields })),
    onSaved: close
  });

  /** A new entry comes along to an empty date, but is never laid over another. */
  async function turnTo(other: string) {
    const taken = await findRecord(db, 'MoodEntry', moodIdOf(other));
    const here = draftAt(draftKeyOf(date));
    const there = draftAt(draftKeyOf(other));
    if (!entry && !taken && here.get() && !there.get()) {
      there.set(here.get());
      here.clear();
    }
    router.setParams({ date: other });
  }

  return {
    form,
    changeDate: (other: string) => void turnTo(other).catch(reportFailure),
    remove() {
      form.discard();
      close();
      deleteWithUndo(tx => tx.remove('MoodEntry', [id]));
    }
  };
}
