import { layoutSchema } from '@logbook/core/settings';
import { useTranslation } from 'react-i18next';
import { askFirst } from '@/components/ui/question.store';
import { logbookFile } from '@/db/logbook-file.store';
import { useLogbook } from '@/db/use-logbook.hook';
import { isEmpty } from '@/features/backup/holdings.repository';
import { useRegistry } from '@/sections/hooks/use-sections.hook';
import { remembered } from '@/sections/remembered';
import { reconcileLayout, unstampLayout } from '@/sync/layout-sync';
import { forgetIfUnowned, logbookOwners } from '@/sync/logbook-owners.store';
import { countNotSynced } from '@/sync/not-synced.repository';
import { layoutPortOf } from '../layout-port';

/** The layout of a logbook that was set aside. An account's is among its records. */
const setAsideLayout = remembered(
  'account/layout',
  layoutSchema.nullable().catch(null)
);

/** The steps by which the open logbook makes way for another. */
export function useChangeLogbook() {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const layout = layoutPortOf(useRegistry());
  const owner = () => logbookOwners.get()[logbookFile.get()];
  const holdsNothing = async () =>
    (await isEmpty(logbook.db)) && !(await countNotSynced(logbook.db));

  return {
    /** Only its own account leads back to an account's logbook, and that account may be gone. */
    async mayStartAfresh() {
      const account = owner();
      if (!account || (await holdsNothing())) return true;
      return askFirst({
        title: t('account.afresh.title'),
        message: t('account.afresh.message', { ...account }),
        action: t('account.afresh.action'),
        destructive: false
      });
    },

    async putAway() {
      if (!owner()) setAsideLayout.set(layout.get());
      await reconcileLayout(logbook, layout);
      unstampLayout(layout);
      if (await holdsNothing()) forgetIfUnowned(logbookFile.get());
    },

    open(file: string) {
      logbookFile.set(file);
      const itsOwn = setAsideLayout.get();
      if (itsOwn) layout.set(itsOwn);
      setAsideLayout.clear();
    }
  };
}
