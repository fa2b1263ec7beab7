import { sql } from 'kysely';

import { type Caller, holdSignIn } from './authenticate';
import { changeAccount, changeAccounts } from './change-accounts';
import { type Context, inTransaction } from '../context';
import { lockKey } from '../db/sql';
import { unavailable } from '../errors';

/** Held by a process's listening connection for as long as that connection lives. */
export const listenerLock = (listenerId: number) => lockKey(`listener ${listenerId}`);

export const recordConnected = (
  context: Context,
  caller: Caller,
  socketId: string,
  listenerId: number,
) =>
  inTransaction(context, async (transaction) => {
    const { db } = transaction;
    await db
      .selectFrom('listeners')
      .select('id')
      .where('id', '=', listenerId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => unavailable());

    return changeAccount(transaction, caller.id, {
      async write() {
        await holdSignIn(transaction, caller);
        const connection = { socketId, listenerId, signInId: caller.signInId };
        await db.insertInto('connections').values(connection).execute();
      },
    });
  });

export const recordDisconnected = (context: Context, userId: string, socketId: string) =>
  inTransaction(context, (transaction) =>
    changeAccount(transaction, userId, {
      write: () =>
        transaction.db.deleteFrom('connections').where('socketId', '=', socketId).execute(),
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
    const userIds = connections.map(({ userId }) => userId);
    await changeAccounts(transaction, userIds, {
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
