import type { Version } from '@logbook/core/versions';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/components/ui/failure.utils';
import { notify } from '@/components/ui/snackbar.store';
import type { Writer } from '@/db/logbook';
import { useLogbook } from '@/db/use-logbook.hook';

/** Runs a deletion at once, and offers Undo. `work` returns what `tx.remove` did. */
export function useDeleteWithUndo() {
  const { t } = useTranslation();
  const { write } = useLogbook();

  return (work: (tx: Writer) => Promise<Version[]>, message?: string) =>
    void write(work).then(removed => {
      // The second of two taps finds nothing, and must not replace the first one's Undo.
      if (!removed.length) return;
      notify(message ?? t('common.entryDeleted'), {
        label: t('common.undo'),
        onPress: () =>
          void write(tx => tx.restore(removed)).catch(reportFailure)
      });
    }, reportFailure);
}
