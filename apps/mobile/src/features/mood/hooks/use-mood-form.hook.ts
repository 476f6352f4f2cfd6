import { moodIdOf } from '@logbook/core/ids';
import { recordSchemas } from '@logbook/core/records';
import { router } from 'expo-router';
import * as z from 'zod';
import { reportFailure } from '@/components/ui/failure.utils';
import { findRecord } from '@/db/record.repository';
import { useLogbook } from '@/db/use-logbook.hook';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { t } from '@/i18n';
import { pastDayInput } from '@/lib/forms/input-rules';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import { draftAt, useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { draftKeyOf, type MoodDay } from './use-mood-day.hook';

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
