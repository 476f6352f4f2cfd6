import { oncePerDatabase } from '@logbook/core/once';
import type { Db } from './connection.types';

/** For a query that runs often, since building it takes longer than running it. */
export const prepared = <Query>(build: (db: Db) => { prepare(): Query }) =>
  oncePerDatabase((db: Db) => build(db).prepare());
