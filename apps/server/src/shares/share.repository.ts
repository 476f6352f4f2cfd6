import { INVITE_DAYS, type Invite, type Share } from '@logbook/core/shares';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { users } from '../auth/auth.schema';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';
import {
  lockScopes,
  reachableScopes,
  type Scope
} from '../sync/scope.repository';
import { newInviteCode } from './invite-code';
import { shares } from './share.schema';

const isOpenInvite = and(
  eq(shares.status, 'pending'),
  gt(shares.expiresAt, sql`now()`)
);

const notFound = () =>
  new HttpError(
    404,
    'not_found',
    'This account has no such baby, person or share.'
  );
const ownerOnly = () =>
  new HttpError(403, 'owner_only', 'Only the owner can change who has access.');
const inviteGone = () =>
  new HttpError(410, 'invite_gone', 'Invite no longer valid');

const describe = (
  scope: Scope,
  { scopeId: _, ...share }: typeof shares.$inferSelect
): Share => ({
  ...share,
  subjectId: scope.name,
  ownerId: scope.ownerId,
  expiresAt: share.expiresAt.toISOString()
});

async function subjectScope(db: Database, userId: string, subjectId: string) {
  const scope = (await reachableScopes(db, userId)).get(subjectId);
  if (!scope?.isLive) throw notFound();
  return scope;
}

export const createInvite = (
  db: Database,
  userId: string,
  { subjectId, email }: Invite
) =>
  db.transaction(async tx => {
    const { id } = await subjectScope(tx, userId, subjectId);
    const [scope] = await lockScopes(tx, [id]);
    if (!scope?.isLive) throw notFound();
    if (scope.ownerId !== userId) throw ownerOnly();

    for (;;) {
      const [share] = await tx
        .insert(shares)
        .values({
          scopeId: id,
          email,
          inviteCode: newInviteCode(),
          expiresAt: new Date(Date.now() + INVITE_DAYS * 86_400_000),
          status: 'pending'
        })
        .onConflictDoNothing()
        .returning();
      if (share) return describe(scope, share);
    }
  });

/** The owner sees members and open invites; a member sees only their own share. */
export async function listShares(
  db: Database,
  userId: string,
  subjectId: string
) {
  const scope = await subjectScope(db, userId, subjectId);
  const rows = await db
    .select()
    .from(shares)
    .where(
      and(
        eq(shares.scopeId, scope.id),
        or(eq(shares.status, 'active'), isOpenInvite),
        scope.ownerId === userId ? undefined : eq(shares.memberId, userId)
      )
    )
    .orderBy(shares.expiresAt);
  return rows.map(share => describe(scope, share));
}

export const redeemInvite = (db: Database, userId: string, code: string) =>
  db.transaction(async tx => {
    if (!/^\w+$/.test(code)) throw inviteGone();
    const isThisInvite = and(eq(shares.inviteCode, code), isOpenInvite);
    const [invite] = await tx.select().from(shares).where(isThisInvite);
    if (!invite) throw inviteGone();
    const [scope] = await lockScopes(tx, [invite.scopeId]);
    const [user] = await tx.select().from(users).where(eq(users.id, userId));
    if (!scope || !user) throw inviteGone();
    if (scope.ownerId === userId) {
      throw new HttpError(
        409,
        'own_invite',
        'This is your own invite. Give the code to the other person.'
      );
    }
    if ((invite.email ?? user.email) !== user.email) throw inviteGone();

    const held = (await reachableScopes(tx, userId)).get(scope.name);
    const [share] = await tx
      .update(shares)
      .set({ status: 'active', memberId: userId, email: user.email })
      .where(isThisInvite)
      .returning();
    // The second of two simultaneous takers finds the invite used.
    if (!share) throw inviteGone();
    if (held?.isLive) {
      throw new HttpError(
        409,
        'already_held',
        'This baby or person is already in your logbook.'
      );
    }
    return describe(scope, share);
  });

export const revokeShare = (db: Database, userId: string, shareId: string) =>
  db.transaction(async tx => {
    const isThisShare = eq(shares.id, shareId);
    const [share] = await tx.select().from(shares).where(isThisShare);
    if (!share) throw notFound();
    const [scope] = await lockScopes(tx, [share.scopeId]);
    if (scope?.ownerId !== userId) {
      throw share.memberId === userId && share.status === 'active'
        ? ownerOnly()
        : notFound();
    }
    await tx.update(shares).set({ status: 'revoked' }).where(isThisShare);
  });

/** Does nothing for an account that is not a member, so that a retry is harmless. */
export async function leaveSubject(
  db: Database,
  userId: string,
  subjectId: string
) {
  const scope = (await reachableScopes(db, userId)).get(subjectId);
  if (scope) await endSharesOf(db, scope.id, userId);
}

export const endSharesOf = (db: Database, scopeId: number, memberId?: string) =>
  db
    .update(shares)
    .set({ status: 'revoked' })
    .where(
      and(
        eq(shares.scopeId, scopeId),
        memberId ? eq(shares.memberId, memberId) : undefined
      )
    );

export async function isMember(db: Database, scopeId: number, userId: string) {
  const isTheirs = and(
    eq(shares.scopeId, scopeId),
    eq(shares.memberId, userId),
    eq(shares.status, 'active')
  );
  return (await db.$count(shares, isTheirs)) > 0;
}
