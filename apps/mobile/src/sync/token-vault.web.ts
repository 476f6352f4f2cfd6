import type * as Native from './token-vault';

const KEY = 'sign-in';

/** A browser has no keychain. The page's security policy keeps other sites' scripts out. */
export const tokenVault: typeof Native.tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY)
};
