import { createHash } from 'node:crypto';
import rateLimit, {
  normalizeIP,
  type FastifyRateLimitStore
} from '@fastify/rate-limit';
import { lt, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { HttpError } from './errors';
import { rateLimits } from './rate-limit.schema';

type Count = { current: number; ttl: number };

/** Counts in the database, so that a limit holds across server processes. */
async function countHit(db: Database, key: string, windowMs: number) {
  const { hits, resetsAt } = rateLimits;
  const [count] = await db
    .insert(rateLimits)
    .values({
      // Keys hold e-mail and network addresses, which need not be kept.
      key: createHash('sha256').update(key).digest('base64url'),
      hits: 1,
      resetsAt: sql`now() + ${windowMs} * interval '1 millisecond'`
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${resetsAt} > now() then ${hits} + 1 else 1 end`,
        resetsAt: sql`case when ${resetsAt} > now() then ${resetsAt} else excluded.resets_at end`
      }
    })
    .returning({
      current: hits,
      ttl: sql`extract(epoch from ${resetsAt} - now()) * 1000`.mapWith(Number)
    });
  return count;
}

export const forgetOldHits = (db: Database) =>
  db.delete(rateLimits).where(lt(rateLimits.resetsAt, sql`now()`));

export async function registerRateLimits(app: FastifyInstance, db: Database) {
  class DatabaseStore implements FastifyRateLimitStore {
    incr(
      key: string,
      done: (error: Error | null, count?: Count) => void,
      windowMs = 0
    ) {
      countHit(db, key, windowMs).then(count => done(null, count), done);
    }
    child() {
      return this;
    }
  }
  await app.register(rateLimit, { global: false, store: DatabaseStore });
}

interface Limit {
  /** Routes that give the same name share one allowance. */
  name: string;
  max: number;
  minutes: number;
  /** Whose allowance it is. The default is the caller's network address. */
  by?: (request: FastifyRequest) => string;
}

/** A hook that answers 429 past the limit. A route may have several. */
export function limitRate(
  app: FastifyInstance,
  { name, max, minutes, by = addressOf }: Limit
) {
  const count = app.createRateLimit({
    max,
    timeWindow: minutes * 60_000,
    keyGenerator: request => `${name} ${by(request)}`
  });
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const result = await count(request);
    if (result.isAllowed || !result.isExceeded) return;
    reply.header('retry-after', result.ttlInSeconds);
    throw new HttpError(
      429,
      'rate_limited',
      `Too many requests. Try again in ${Math.ceil(result.ttl / 60_000)} min.`
    );
  };
}

const addressOf = (request: FastifyRequest) => normalizeIP(request.ip);
