import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { errorMessage } from '../error-message';
import { postgresUrl } from '../postgres';

/** Creates the database unless it exists, and returns its address. An error says what to do. */
export async function ensureDatabase(name: string): Promise<string> {
  const client = new Client({
    connectionString: postgresUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    return postgresUrl(name);
  } catch (cause) {
    // When a password is asked for and there is none, the error is pg's own, not the server's.
    const trouble =
      cause instanceof DatabaseError || String(cause).includes('password')
        ? `refused "${client.user}" (${errorMessage(cause)}). Set DATABASE_URL to a login that may create databases`
        : 'does not answer. Start it, or set DATABASE_URL to another server';
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} ${trouble}: postgres://USER:PASSWORD@HOST:PORT`,
      { cause },
    );
  } finally {
    await client.end();
  }
}
