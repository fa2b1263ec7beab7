import type { FastifyBaseLogger } from 'fastify';
import type { Transaction } from 'kysely';

import type { Database, Tables } from './db/tables';
import type { FacilityCache } from './facility/facility';
import type { Instant } from './time';

/** What every part of the server works with. It is made once, at start-up. */
export interface Context {
  db: Database;
  now: () => Instant;
  log: FastifyBaseLogger;
  facilityCache: FacilityCache;
}

export interface TransactionContext extends Context {
  db: Transaction<Tables>;
}

export const inTransaction = <Result>(
  context: Context,
  work: (transaction: TransactionContext) => Promise<Result>,
) => context.db.transaction().execute((db) => work({ ...context, db }));
