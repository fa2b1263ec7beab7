import { sql } from 'kysely';
import { Client } from 'pg';

import { type Announcement, CHANNEL, createPayloadReader } from './announcements';
import { dropListener, listenerLock } from '../accounts/reachability';
import type { Context } from '../context';
import { pause } from '../pause';

const CHECK_EVERY_MS = 2000;
const PATIENCE_MS = 3000;
const RETRY_EVERY_MS = 500;

/** One unbroken stretch of listening. No announcement made during it has been missed. */
interface Listening {
  listenerId: number;
  ended: AbortSignal;
}

interface Handlers {
  onAnnouncements: (announcements: Announcement[]) => void;
  onLost: () => void;
}

async function register(client: Client, { db, now }: Context) {
  // PostgreSQL ends the connection of a process that has stopped checking in, which frees its
  // lock and so tells the other processes that its phones are gone. A check is not worth a wait
  // for the disk, since announcements would wait with it.
  await client.query(`set idle_session_timeout = '10s'; set synchronous_commit = off`);
  await client.query('begin');
  const { rows } = await client.query(
    'insert into listeners (checked_at) values ($1) returning id',
    [now()],
  );
  const listenerId = Number(rows[0].id);
  const lock = sql`select pg_advisory_lock(${listenerLock(listenerId)})`.compile(db);
  await client.query(lock.sql, [...lock.parameters]);
  await client.query(`listen ${CHANNEL}; commit`);
  return listenerId;
}

/** Keeps a connection listening for announcements, and says when some may have been missed. */
export async function startListener(context: Context, databaseUrl: string, handlers: Handlers) {
  const stopping = new AbortController();
  let current: Listening | null = null;

  async function connect() {
    const link = new AbortController();
    const client = new Client({
      connectionString: databaseUrl,
      application_name: 'domelight events',
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
      idle_in_transaction_session_timeout: PATIENCE_MS,
    });
    const read = createPayloadReader();
    client.on('error', (error) => link.abort(error));
    client.on('notification', ({ payload = '' }) => {
      try {
        handlers.onAnnouncements(read(payload));
      } catch (error) {
        link.abort(error);
      }
    });
    link.signal.addEventListener('abort', () => void client.end());

    try {
      await client.connect();
      const listenerId = await register(client, context);
      return { client, link, listenerId };
    } catch (error) {
      link.abort(error);
      throw error;
    }
  }

  async function watch({ client, link, listenerId }: Awaited<ReturnType<typeof connect>>) {
    const ended = AbortSignal.any([link.signal, stopping.signal]);
    current = { listenerId, ended };
    while (await pause(CHECK_EVERY_MS, ended)) {
      await client
        .query('update listeners set checked_at = $1 where id = $2', [context.now(), listenerId])
        .catch((error) => link.abort(error));
    }
    if (link.signal.aborted) {
      context.log.error({ err: link.signal.reason }, 'Lost the database; closing all sockets');
      handlers.onLost();
    } else {
      // If this fails, the next process to look finds the lock free and does it instead.
      await dropListener(context, listenerId).catch(() => {});
      link.abort();
    }
  }

  const running = watch(await connect()).then(async () => {
    while (await pause(RETRY_EVERY_MS, stopping.signal)) {
      const connection = await connect().catch(() => null);
      if (!connection) continue;
      context.log.warn('The database is back; accepting sockets again');
      await watch(connection);
    }
  });

  return {
    current: () => (current?.ended.aborted ? null : current),
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
