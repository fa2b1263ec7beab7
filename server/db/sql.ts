import { sql, type Transaction } from 'kysely';

import type { Tables } from './tables';

/** The key of PostgreSQL's advisory lock for a name. */
export const lockKey = (name: string) => sql`hashtextextended(${name}, 0)`;

/** Waits for every other transaction that has locked this name. For what has no row to lock. */
export async function lockName(db: Transaction<Tables>, name: string) {
  await sql`select pg_advisory_xact_lock(${lockKey(name)})`.execute(db);
}

/** For `= anyOf(list)`, which unlike `in` is one statement whatever the list's length. */
export const anyOf = <Value>(values: Value[]) => sql<Value>`any(${values})`;

export const textArray = (values: string[]) => sql<string[]>`${values}::text[]`;

const columnNames: Record<string, string> = {};

const columnName = (field: string) =>
  (columnNames[field] ??= field.replace(/[A-Z]/g, '_$&').toLowerCase());

export function withColumnNames(row: object) {
  const named: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(row)) named[columnName(field)] = value;
  return named;
}

/** Any number of a table's rows, as a single parameter to select from. */
export function rowsOf<Table extends keyof Tables>(table: Table, rows: Tables[Table][]) {
  const json = JSON.stringify(rows.map(withColumnNames));
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;
}
