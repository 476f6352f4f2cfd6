import { useRef } from 'react';
import { reportFailure } from './failure.utils';

const DOUBLE_TAP_MS = 500;

/** Guards an action so that a double tap runs it once, and shows its failure in a snackbar. */
export function useOnce<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
) {
  const blockedUntil = useRef(0);

  return (...args: Args) => {
    const tappedAt = Date.now();
    if (tappedAt < blockedUntil.current) return;
    blockedUntil.current = Infinity;
    void action(...args)
      .catch(reportFailure)
      .finally(() => (blockedUntil.current = tappedAt + DOUBLE_TAP_MS));
  };
}
