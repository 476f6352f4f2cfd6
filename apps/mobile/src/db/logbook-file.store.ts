import * as z from 'zod';
import { storedValue } from '@/lib/storage/stored-value';

/** The name of the database file in use. Setting it reopens the app on that logbook. */
export const logbookFile = storedValue(
  'logbookFile',
  z.string().catch('logbook')
);
