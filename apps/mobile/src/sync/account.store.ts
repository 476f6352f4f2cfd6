import { userSchema, type SignedIn } from '@logbook/core/accounts';
import { SIGNED_OUT } from '@logbook/core/api-errors';
import * as z from 'zod';
import { notify } from '@/components/ui/snackbar.store';
import { t } from '@/i18n';
import { storedValue, useStored } from '@/lib/storage/stored-value';
import { createApi } from './api/api';
import { ApiError, request, type Call } from './api/request';
import { serverAddress } from './server-address.store';
import { tokenVault } from './token-vault';

export const accountSchema = userSchema.extend({ server: z.string() });

export type Account = z.output<typeof accountSchema>;

/** Who is signed in, or null. The token is in the vault. */
export const signedInAccount = storedValue(
  'account',
  accountSchema.nullable().catch(null)
);

export const useAccount = () => useStored(signedInAccount);

// The vault names the token's account, so that no other account or server is ever sent it.
const labelOf = ({ server, id }: Account) => `${server} ${id} `;

async function tokenOf(account: Account) {
  const secret = await tokenVault.read();
  const label = labelOf(account);
  return secret?.startsWith(label) ? secret.slice(label.length) : null;
}

export async function keepSignIn(server: string, { token, user }: SignedIn) {
  const account = { ...user, server };
  await tokenVault.write(labelOf(account) + token);
  serverAddress.set(server);
  signedInAccount.set(account);
}

export async function dropSignIn() {
  signedInAccount.clear();
  await tokenVault.clear();
}

/** Signs out at once, also offline. A token that the server never hears of lapses unused. */
export async function signOut(account: Account) {
  // Android's keystore can fail to decrypt, and signing in anew is the way out of that.
  const token = await tokenOf(account).catch(() => null);
  const endpoint = { server: account.server, token };
  await dropSignIn();
  createApi(call => request(endpoint, call))
    .logout()
    .catch(() => {});
}

async function callAs<Answer>(account: Account, call: Call<Answer>) {
  const token = await tokenOf(account);
  try {
    return await request({ server: account.server, token }, call);
  } catch (error) {
    // A late refusal of an earlier token says nothing about the current one.
    const current = signedInAccount.get();
    const isRefused = error instanceof ApiError && error.code === SIGNED_OUT;
    if (
      isRefused &&
      current?.id === account.id &&
      (await tokenOf(current)) === token
    ) {
      await dropSignIn();
      notify(t('account.signedOutByServer'));
    }
    throw error;
  }
}

/** Calls the API as one account. Once that account has signed out, the calls are refused. */
export const apiOf = (account: Account) =>
  createApi(call => callAs(account, call));

/** Calls the API as whoever is signed in, or else without a token. */
export async function callApi<Answer>(call: Call<Answer>) {
  const account = signedInAccount.get();
  if (account) return callAs(account, call);
  const server = serverAddress.get();
  if (!server) throw new ApiError('unreachable');
  return request({ server }, call);
}
