import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/components/ui/failure.utils';
import { clearNotice, notify } from '@/components/ui/snackbar.store';
import { useLogbook } from '@/db/use-logbook.hook';
import { sentences } from '@/lib/utils/list.utils';
import { summariseKept } from '../kept.repository';
import { isOn, recordsOf } from '../layout';
import { readLayout } from '../layout.store';
import type { Switchable } from '../section.types';
import { setSwitch } from '../switching';
import { useRegistry } from './use-sections.hook';

/** Flips a switch at once. Switching off says what is kept, and offers Undo. */
export function useSwitch() {
  const { t } = useTranslation();
  const registry = useRegistry();
  const { db } = useLogbook();

  async function flip(item: Switchable, enabled: boolean) {
    clearNotice();
    const paused = setSwitch(registry, item.key, enabled);
    if (enabled) return;

    const { count } = await summariseKept(db, recordsOf(item));
    if (isOn(readLayout(registry), item.key)) return;
    const message = sentences(
      t('sections.isOff', { title: item.title() }),
      count > 0 && `${t('sections.kept', { count })}.`,
      paused && t('sections.paused')
    );
    notify(message, {
      label: t('common.undo'),
      onPress: () => setSwitch(registry, item.key, true)
    });
  }

  return (item: Switchable, enabled: boolean) =>
    void flip(item, enabled).catch(reportFailure);
}
