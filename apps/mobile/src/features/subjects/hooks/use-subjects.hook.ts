import { useTranslation } from 'react-i18next';
import { askFirst } from '@/components/ui/question.store';
import { useOnce } from '@/components/ui/use-once.hook';
import { useLogbook, useRead } from '@/db/use-logbook.hook';
import { sumOf } from '@/lib/utils/list.utils';
import {
  listSubjects,
  logsOfSubject,
  removeSubject,
  type Subject
} from '../subject.repository';

export const useSubjects = (kind: Subject['kind']) =>
  useRead({ key: ['subjects', kind], topics: ['Subject'] }, db =>
    listSubjects(db, kind)
  );

/** Deletes a baby or person and all their logs, after asking with the count. */
export function useDeleteSubject() {
  const { t } = useTranslation();
  const { db, write } = useLogbook();

  return useOnce(async ({ id, name }: Subject) => {
    const count = sumOf(await logsOfSubject(db, id), ({ ids }) => ids.length);
    const confirmed = await askFirst({
      title: t('subjects.deleteTitle', { name }),
      message: t('subjects.deleteMessage', { count }),
      action: t('common.delete')
    });
    if (confirmed) await write(tx => removeSubject(tx, id));
  });
}
