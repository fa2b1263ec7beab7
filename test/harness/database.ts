import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { postgresUrl } from '@dev/postgres';

export async function runSql(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;

export async function createScratchDatabase(purpose = 'test') {
  const name = `domelight_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = postgresUrl(name);
  await runSql(postgresUrl('postgres'), `create database ${name}`);
  return {
    url,
    drop: () => runSql(postgresUrl('postgres'), `drop database ${name} with (force)`),
  };
}
