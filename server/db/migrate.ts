import { Kysely, Migrator, PostgresDialect } from 'kysely';

import { firstRelease } from './migrations/0001-first-release';
import { createPool } from './pool';

const MIGRATIONS = { '0001-first-release': firstRelease };

/** Has a connection of its own, because a migration may take longer than a request is allowed. */
export async function migrate(databaseUrl: string) {
  const pool = createPool({ connectionString: databaseUrl, max: 1, connectionTimeoutMillis: 3000 });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) {
    // A host with several addresses fails with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`the database at DATABASE_URL cannot be used (${message || code})`);
  }
}
