import { signUpSchema, type Credentials } from '@logbook/core/accounts';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { tokens, users } from './auth/auth.schema';
import type { Database } from './db/database';
import { startNewEpoch } from './db/epoch.repository';
import { shares } from './shares/share.schema';

export async function resetPassword(db: Database, credentials: Credentials) {
  const { data, error } = signUpSchema.safeParse(credentials);
  if (error) throw new Error(z.prettifyError(error));
  const passwordHash = await hash(data.password);

  await db.transaction(async tx => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, data.email))
      .returning({ id: users.id });
    if (!user) throw new Error(`No account has the address ${data.email}.`);
    await tx.delete(tokens).where(eq(tokens.userId, user.id));
  });
}

/** A restore can undo a sign-out or a revocation, so neither kind of access survives it. */
export const markRestore = (db: Database) =>
  db.transaction(async tx => {
    await startNewEpoch(tx);
    await tx.delete(tokens);
    await tx.update(shares).set({ status: 'revoked' });
  });
