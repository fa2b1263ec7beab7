import { sql } from 'kysely';

import { changeAccounts } from './change-accounts';
import { type Context, inTransaction } from '../context';
import { anyOf, lockKey, rowsOf } from '../db/sql';
import type { Tables } from '../db/tables';

/** Held by a process's listening connection for as long as that connection lives. */
export const listenerLock = (listenerId: number) => lockKey(`listener ${listenerId}`);

export type Connection = Tables['connections'] & { userId: string };

const usersOf = (connections: { userId: string }[]) => connections.map(({ userId }) => userId);

/** Leaves out any whose sign-in has just ended, or whose listener is being dropped. */
export const recordConnected = (context: Context, connections: Connection[]) =>
  inTransaction(context, (transaction) =>
    changeAccounts(transaction, usersOf(connections), {
      write: () =>
        sql`
          insert into connections
          select * from ${rowsOf('connections', connections)}
          where sign_in_id in (select id from sign_ins)
            and listener_id in (select id from listeners for key share skip locked)
        `.execute(transaction.db),
    }),
  );

export const recordDisconnected = (context: Context, connections: Connection[]) =>
  inTransaction(context, (transaction) =>
    changeAccounts(transaction, usersOf(connections), {
      write: () =>
        transaction.db
          .deleteFrom('connections')
          .where('socketId', '=', anyOf(connections.map(({ socketId }) => socketId)))
          .execute(),
    }),
  );

/** Forgets every connection of a process. Its phones were last seen when it last checked in. */
export const dropListener = (context: Context, listenerId: number) =>
  inTransaction(context, async (transaction) => {
    const { db } = transaction;
    const listener = await db
      .selectFrom('listeners')
      .select('checkedAt')
      .where('id', '=', listenerId)
      .forUpdate()
      .executeTakeFirst();
    if (!listener) return;

    const connections = await db
      .selectFrom('connections')
      .innerJoin('signIns', 'id', 'signInId')
      .select('userId')
      .where('listenerId', '=', listenerId)
      .execute();
    await changeAccounts(transaction, usersOf(connections), {
      write: () => db.deleteFrom('listeners').where('id', '=', listenerId).execute(),
      at: listener.checkedAt,
    });
  });

/** A listener whose lock is free belongs to a process that crashed or lost the database. */
export async function dropDeadListeners(context: Context) {
  const { db } = context;
  for (const { id } of await db.selectFrom('listeners').select('id').execute()) {
    const { isFree } = await db
      .selectNoFrom(
        sql<boolean>`pg_try_advisory_xact_lock_shared(${listenerLock(id)})`.as('isFree'),
      )
      .executeTakeFirstOrThrow();
    if (isFree) await dropListener(context, id);
  }
}
