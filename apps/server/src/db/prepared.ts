import { oncePerDatabase } from '@logbook/core/once';
import type { Database } from './database';

/** For the queries of every request, which take longer to build and plan than to run. */
export const prepared = <Query>(
  name: string,
  build: (db: Database) => { prepare(name: string): Query }
) => oncePerDatabase((db: Database) => build(db).prepare(name));
