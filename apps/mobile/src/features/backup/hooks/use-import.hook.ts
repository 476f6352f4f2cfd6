import { useRef, useState } from 'react';
import { causeOf, explainFailure } from '@/components/ui/failure.utils';
import { notify } from '@/components/ui/snackbar.store';
import { useOnce } from '@/components/ui/use-once.hook';
import { useLogbook } from '@/db/use-logbook.hook';
import { t } from '@/i18n';
import { pickFile, type PickedFile } from '@/lib/platform/files';
import { useRegistry } from '@/sections/hooks/use-sections.hook';
import type { Backup } from '../backup-format';
import { importBackup, planImport } from '../import-backup';
import { readBackup } from '../read-backup';
import { entriesIn, recordsIn, tallyVersions, type Tally } from '../tally';

export interface Preview extends Awaited<ReturnType<typeof planImport>> {
  name: string;
  backup: Backup;
  tally: Tally;
}

type Import =
  | { step: 'reading'; share: number }
  | { step: 'refused'; message: string }
  | { step: 'ready'; preview: Preview; failure?: string }
  | { step: 'importing'; preview: Preview; share: number };

function outcomeOf(stored: Tally) {
  if (!recordsIn(stored)) return t('backup.nothingNew');
  return t('backup.imported', { count: entriesIn(stored) });
}

/** Choosing a file, previewing it, and importing it. */
export function useImport(onImported?: () => void) {
  const logbook = useLogbook();
  const registry = useRegistry();
  const [state, setState] = useState<Import | null>(null);
  const wanted = useRef<PickedFile | null>(null);

  async function read(file: PickedFile) {
    wanted.current = file;
    const show = (next: Import) => wanted.current === file && setState(next);
    show({ step: 'reading', share: 0 });
    const backup = await readBackup(file, share =>
      show({ step: 'reading', share })
    ).finally(file.release);
    const plan = await logbook.read(tx => planImport(tx.db, registry, backup));
    const tally = tallyVersions(plan.versions, registry);
    show({
      step: 'ready',
      preview: { ...plan, name: file.name, backup, tally }
    });
  }

  const refuse = (error: unknown) =>
    setState({ step: 'refused', message: causeOf(error) });

  const choose = useOnce(() =>
    pickFile().then(file => void (file && read(file).catch(refuse)), refuse)
  );

  const confirm = useOnce((preview: Preview) => {
    setState({ step: 'importing', preview, share: 0 });
    // Once the sheet is closed, the import carries on behind it.
    const onProgress = (share: number) =>
      setState(now => (now?.step === 'importing' ? { ...now, share } : now));

    return importBackup(logbook, registry, preview.backup, onProgress).then(
      stored => {
        setState(null);
        notify(outcomeOf(tallyVersions(stored, registry)));
        onImported?.();
      },
      (error: unknown) =>
        setState({ step: 'ready', preview, failure: explainFailure(error) })
    );
  });

  function close() {
    wanted.current = null;
    setState(null);
  }

  return { state, choose, confirm, close };
}

export type Importing = ReturnType<typeof useImport>;
