import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { Database } from '../db/database';

export interface Services {
  db: Database;
  config: Config;
}

/** One folder's routes: a plugin that is handed the services. */
export type Routes = FastifyPluginAsyncZod<Services>;
