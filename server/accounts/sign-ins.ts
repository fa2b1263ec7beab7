import { randomBytes } from 'node:crypto';

import type { DeviceRequest, LoginReply, LoginRequest } from '@contract/accounts';

import { normalizeUsername } from './account';
import { type Caller, holdSignIn } from './authenticate';
import { changeAccount, changeAccounts } from './change-accounts';
import { countAttempt, refuseIfLockedOut } from './failed-sign-ins';
import { isRightPassword } from './passwords';
import { activeUsers } from './users';
import { type Context, inTransaction } from '../context';
import { anyOf, lockName } from '../db/sql';
import { Refusal } from '../errors';
import { sha256 } from '../sha256';
import { minutesAfter } from '../time';

const wrongCredentials = () => new Refusal('unauthorized', 'Wrong username or password');

async function identify(context: Context, request: LoginRequest) {
  const username = normalizeUsername(request.username);
  await refuseIfLockedOut(context, username);
  const user = await activeUsers(context.db)
    .select(['id', 'passwordHash'])
    .where('username', '=', username)
    .executeTakeFirst();
  const isRight = await isRightPassword(request.password, user?.passwordHash);
  await countAttempt(context, username, { failed: !isRight });
  if (!user || !isRight) throw wrongCredentials();
  return user.id;
}

/** Someone already signed in keeps their duty and their alarms, which is how a shift is renewed. */
export async function signIn(context: Context, request: LoginRequest): Promise<LoginReply> {
  const userId = await identify(context, request);
  const facility = await context.facilityCache.current(context.db);
  const token = randomBytes(32).toString('base64url');
  const expiresAt = minutesAfter(context.now(), facility.shiftMinutes);

  const { user } = await inTransaction(context, (transaction) =>
    changeAccount(transaction, userId, {
      async write() {
        const { db, now } = transaction;
        // The account may have been removed while its password was being checked.
        await db
          .updateTable('users')
          .set({ lastSeenAt: now() })
          .where('id', '=', userId)
          .where('removedAt', 'is', null)
          .returning('id')
          .executeTakeFirstOrThrow(wrongCredentials);
        const tokenHash = sha256(token);
        const renewsId = db
          .selectFrom('signIns')
          .select('id')
          .where('userId', '=', userId)
          .where('tokenHash', '=', sha256(request.renews ?? ''))
          .where('expiresAt', '>', now());
        await db.insertInto('signIns').values({ userId, tokenHash, expiresAt, renewsId }).execute();
      },
    }),
  );
  const zones = facility.zones.filter((zone) => user.zoneIds.includes(zone.id));
  return { token, expiresAt, user, zones };
}

export const signOut = (context: Context, caller: Caller) =>
  inTransaction(context, (transaction) =>
    changeAccount(transaction, caller.id, {
      write: () => transaction.db.deleteFrom('signIns').where('userId', '=', caller.id).execute(),
    }),
  );

export const setDuty = (context: Context, caller: Caller, onDuty: boolean) =>
  inTransaction(context, (transaction) =>
    changeAccount(transaction, caller.id, {
      write: () =>
        transaction.db
          .updateTable('users')
          .set({ presence: onDuty ? 'onDuty' : 'loggedIn' })
          .where('id', '=', caller.id)
          .execute(),
    }),
  );

/** A push token is one phone, so the sign-in that registered it before has ended. */
export const registerDevice = (context: Context, caller: Caller, device: DeviceRequest) =>
  inTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { signInId } = caller;
    await lockName(db, `device ${device.pushToken}`);
    const earlier = await db
      .selectFrom('devices')
      .innerJoin('signIns', 'id', 'signInId')
      .select(['id', 'userId'])
      .where('pushToken', '=', device.pushToken)
      .where('signInId', '<>', signInId)
      .executeTakeFirst();

    await changeAccounts(transaction, earlier ? [caller.id, earlier.userId] : [caller.id], {
      async write() {
        await holdSignIn(transaction, caller);
        await db
          .updateTable('signIns')
          .set({ renewsId: null })
          .where('id', '=', signInId)
          .execute();
        if (earlier) await db.deleteFrom('signIns').where('id', '=', earlier.id).execute();
        await db.deleteFrom('devices').where('signInId', '=', signInId).execute();
        await db
          .insertInto('devices')
          .values({ ...device, signInId, updatedAt: now() })
          .execute();
      },
    });
  });

export async function endExpiredShifts(context: Context) {
  const expired = await context.db
    .selectFrom('signIns')
    .select(['id', 'userId'])
    .where('expiresAt', '<=', context.now())
    .execute();
  if (expired.length === 0) return;

  const ids = expired.map(({ id }) => id);
  const userIds = expired.map(({ userId }) => userId);
  await inTransaction(context, (transaction) =>
    changeAccounts(transaction, userIds, {
      write: () => transaction.db.deleteFrom('signIns').where('id', '=', anyOf(ids)).execute(),
      handBackReason: 'shiftEnded',
    }),
  );
}
