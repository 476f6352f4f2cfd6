import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { reportFailure } from '@/components/ui/failure.utils';
import { notify } from '@/components/ui/snackbar.store';
import { useLogbook } from '@/db/use-logbook.hook';
import { t } from '@/i18n';
import { followNotificationTaps } from '@/lib/platform/notification-taps';
import { useSections } from '../hooks/use-sections.hook';
import { isVisible, switchablesOf } from '../layout';
import { storedLayout } from '../layout.store';
import { rememberPlace } from '../places';
import type { Switchable } from '../section.types';
import { settleHidden, takeArrivals } from '../switching';

function announceArrivals(counts: Map<Switchable, number>) {
  const lines = [...counts].map(([{ title }, count]) =>
    t('sections.arrived', { count, title: title() })
  );
  if (lines.length) notify(lines.join('\n'));
}

/**
 * Follows the layout, whoever changed it: parks what is hidden, says what arrived
 * in what came back, notes each section's place, and runs the visible ones' cues.
 */
export function SectionKeeper() {
  const { registry, layout } = useSections();
  const { db } = useLogbook();
  const path = usePathname();

  useEffect(() => {
    settleHidden(registry);
    return storedLayout.subscribe(() => settleHidden(registry, Date.now()));
  }, [registry]);

  useEffect(() => {
    takeArrivals(registry, db).then(announceArrivals, reportFailure);
  }, [registry, layout, db]);

  useEffect(
    () => rememberPlace(registry, layout, path),
    [registry, layout, path]
  );

  // The route `/` passes on to the first tab, which would undo an earlier tap.
  const hasOpened = path !== '/';
  useEffect(() => {
    if (hasOpened) return followNotificationTaps();
  }, [hasOpened]);

  return registry
    .flatMap(switchablesOf)
    .filter(({ key }) => isVisible(registry, layout, key))
    .flatMap(({ key, running = [] }) =>
      running.map(({ Driver }, index) => <Driver key={`${key}/${index}`} />)
    );
}
