import * as z from 'zod';
import { remembered } from '@/sections/remembered';

export const chosenBabyId = remembered(
  'baby/chosen',
  z.string().nullable().catch(null)
);
