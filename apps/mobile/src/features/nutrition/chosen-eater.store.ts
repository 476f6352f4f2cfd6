import { ME } from '@logbook/core/ids';
import * as z from 'zod';
import { remembered } from '@/sections/remembered';

export const chosenEaterId = remembered(
  'nutrition/eater',
  z.string().catch(ME)
);
