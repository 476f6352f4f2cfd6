import { useEffect, useState } from 'react';
import type { Clock } from '@/sections/clock';
import { faceOf } from '../clock-face';
import { watchClock } from '../watch-clock';

/** A clock's face, or null with no run. It renders every second, so keep its user small. */
export function useClock<Plan>(clock: Clock<Plan>) {
  const [face, setFace] = useState(() => faceOf(clock, Date.now()));
  useEffect(() => watchClock(clock, setFace), [clock]);
  return face;
}
