import * as z from 'zod';
import { storedValue } from '@/lib/storage/stored-value';

// In a browser, the server that sent the page. A phone has no `location` in a release build.
const DEFAULT_ADDRESS =
  process.env.EXPO_PUBLIC_API_URL ??
  (process.env.EXPO_OS === 'web' ? location.origin : '');

/** The server last signed in to, which also answers barcode lookups. Empty if none is known. */
export const serverAddress = storedValue(
  'serverAddress',
  z.string().catch(DEFAULT_ADDRESS.replace(/\/+$/, ''))
);
