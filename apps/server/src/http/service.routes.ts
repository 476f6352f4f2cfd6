import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { errorResponses, HttpError } from './errors';
import type { Routes } from './routes';

export const serviceRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server can reach its database',
        response: {
          200: z.object({ status: z.literal('ok') }),
          ...errorResponses
        }
      }
    },
    async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw new HttpError(503, 'unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' as const };
    }
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
};
