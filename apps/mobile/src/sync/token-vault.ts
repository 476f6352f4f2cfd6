import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync
} from 'expo-secure-store';

const KEY = 'sign-in';
// Readable while the screen is locked, as a sync may still be under way.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (secret: string) => setItemAsync(KEY, secret, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS)
};
