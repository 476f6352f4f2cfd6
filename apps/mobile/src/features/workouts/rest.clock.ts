import * as z from 'zod';
import { createClock } from '@/sections/clock';
import { remembered } from '@/sections/remembered';

export const REST_SECONDS = 90;
export const REST_STEP_SECONDS = 15;

/** The rest after a ticked set. */
export const restClock = createClock(
  'workouts/rest',
  z.object({ sessionId: z.string(), setId: z.string() }),
  () => [REST_SECONDS]
);

export const restSound = remembered(
  'workouts/restSound',
  z.boolean().catch(true)
);
