import { dayOf } from '@logbook/core/days';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Reads the time of day on every `everyMs` boundary and on return from the
 * background. It renders again only when what `read` returns has changed.
 */
function useClockReading<Reading>(
  everyMs: number,
  read: (now: number) => Reading
) {
  const [reading, setReading] = useState(() => read(Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      clearTimeout(timer);
      setReading(read(Date.now()));
      timer = setTimeout(tick, everyMs - (Date.now() % everyMs));
    }
    tick();
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [everyMs, read]);

  return reading;
}

export const useNow = (everyMs: number) => useClockReading(everyMs, Number);

/** Today's date, which moves on at midnight. */
export const useToday = () => useClockReading(60_000, dayOf);
