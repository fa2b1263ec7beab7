import { userInfo } from 'node:os';

/** The address of one database on DATABASE_URL's server, or else on the local PostgreSQL. */
export function postgresUrl(databaseName: string): string {
  const url = URL.parse(process.env.DATABASE_URL || localServerUrl());
  if (!url) throw new Error('DATABASE_URL must look like postgres://USER:PASSWORD@HOST:PORT');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function localServerUrl(): string {
  // pg's own default is $USER, which containers leave unset.
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  const password = encodeURIComponent(process.env.PGPASSWORD ?? '');
  // PGHOST may be a socket directory, which pg accepts percent-encoded.
  const host = encodeURIComponent(process.env.PGHOST || 'localhost');
  return `postgres://${user}:${password}@${host}:${process.env.PGPORT || 5432}`;
}
