import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, type PoolConfig } from 'pg';

import { unavailable } from '../errors';

/** SQLSTATE classes that say "not now": link, read-only, deadlock, resources, locks, shutdown. */
const OUTAGE_CODE = /^(08|25|40|53|55|57|58)/;

const isOutage = (error: unknown) =>
  !(error instanceof DatabaseError) || OUTAGE_CODE.test(error.code ?? '');

export function createPool(config: PoolConfig) {
  const pool = new Pool(config);
  // pg reports a lost connection to the query that meets it, and also as an event that would end
  // the process if nothing listened.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/**
 * Lends connections to Kysely, each for one query or transaction. A loan ends after `patienceMs`,
 * the wait for it included, so a frozen database fails like a stopped one: as `unavailable`.
 */
export function lendConnections(config: PoolConfig, patienceMs: number): PostgresPool {
  const pool = createPool({ ...config, connectionTimeoutMillis: patienceMs });

  // PostgreSQL parses and plans a named statement once. Values are always parameters and lists
  // always arrays, so there are only as many names as there are queries in the source.
  const statementNames = new Map<string, string>();
  function nameOf(text: string) {
    if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
    return statementNames.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const deadline = performance.now() + patienceMs;
    const client = await pool.connect().catch((error) => Promise.reject(unavailable(error)));
    const overdue = setTimeout(() => void client.end(), deadline - performance.now());

    const query = (text: string, values: unknown[]) =>
      client
        .query({ name: nameOf(text), text, values })
        .catch((error) => Promise.reject(isOutage(error) ? unavailable(error) : error));

    return {
      // Kysely's type also covers cursors, which are not used here.
      query: query as unknown as PostgresPoolClient['query'],
      release(destroy) {
        clearTimeout(overdue);
        client.release(destroy);
      },
    };
  }

  return { connect, end: () => pool.end() };
}
