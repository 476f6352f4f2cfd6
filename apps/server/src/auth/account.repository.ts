import type { Credentials } from '@logbook/core/accounts';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';
import { removeAuthor } from '../sync/record.repository';
import { lockScopesTouchedBy } from '../sync/scope.repository';
import { users } from './auth.schema';
import { issueToken } from './token.repository';

export async function signUp(db: Database, { email, password }: Credentials) {
  // The library's defaults are argon2id at OWASP's recommended cost.
  const passwordHash = await hash(password);
  const [user] = await db
    .insert(users)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning({ id: users.id, email: users.email });
  if (!user) {
    throw new HttpError(
      409,
      'email_taken',
      'This e-mail address already has an account.'
    );
  }
  return { token: await issueToken(db, user.id), user };
}

export async function signIn(db: Database, { email, password }: Credentials) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!(await isPasswordOf(user, password)) || !user) {
    throw new HttpError(
      401,
      'wrong_credentials',
      'The e-mail address or the password is wrong.'
    );
  }
  return { token: await issueToken(db, user.id), user: { id: user.id, email } };
}

export async function deleteAccount(
  db: Database,
  userId: string,
  password: string
) {
  const isThisUser = eq(users.id, userId);
  const [user] = await db.select().from(users).where(isThisUser);
  if (!(await isPasswordOf(user, password))) {
    throw new HttpError(403, 'wrong_password', 'The password is wrong.');
  }
  await db.transaction(async tx => {
    for (const scope of await lockScopesTouchedBy(tx, userId)) {
      if (scope.ownerId !== userId) await removeAuthor(tx, scope.id, userId);
    }
    // Tokens, scopes, records and shares follow by their foreign keys.
    await tx.delete(users).where(isThisUser);
  });
}

async function isPasswordOf(
  user: { passwordHash: string } | undefined,
  password: string
) {
  if (user) return verify(user.passwordHash, password);
  // An unknown address takes as long as a wrong password.
  await hash(password);
  return false;
}
