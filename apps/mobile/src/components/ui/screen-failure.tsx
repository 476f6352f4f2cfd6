import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PaletteScope } from '@/theme/palette-scope';
import { FailurePage } from './failure-page';
import { causeOf } from './failure.utils';

/** A route's error boundary, which leaves the rest of the app working. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <PaletteScope className="flex-1">
      <FailurePage
        title={t('common.failure.screen')}
        cause={causeOf(error)}
        retry={retry}
      />
    </PaletteScope>
  );
}
