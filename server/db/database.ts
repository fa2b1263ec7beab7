import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { TypeOverrides, types } from 'pg';

import { lendConnections } from './pool';
import type { Database } from './tables';

/** A phone gives up on the server after 8 s, and must hear "unavailable" before that. */
export const DATABASE_PATIENCE_MS = 5000;

/** Reads times and big integers in the form the contract gives them. */
function contractTypes() {
  const { TIMESTAMPTZ, INT8 } = types.builtins;
  const parseDate: (text: string) => Date = types.getTypeParser(TIMESTAMPTZ);
  const overrides = new TypeOverrides();
  overrides.setTypeParser(TIMESTAMPTZ, (text) => parseDate(text).toISOString());
  overrides.setTypeParser(INT8, Number);
  return overrides;
}

export function openDatabase(databaseUrl: string, poolSize: number): Database {
  const config = {
    connectionString: databaseUrl,
    application_name: 'domelight',
    min: 2,
    max: poolSize,
    types: contractTypes(),
    // PostgreSQL gives up too, so that a process it has lost touch with keeps no alarm locked.
    statement_timeout: DATABASE_PATIENCE_MS,
    idle_in_transaction_session_timeout: DATABASE_PATIENCE_MS,
  };
  return new Kysely({
    dialect: new PostgresDialect({ pool: lendConnections(config, DATABASE_PATIENCE_MS) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
