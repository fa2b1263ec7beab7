import { isDeepStrictEqual } from 'node:util';

import type * as z from 'zod';

import type { User } from '@contract/accounts';
import type { userRequestSchema } from '@contract/call-system';

import { normalizeUsername, USER_COLUMNS } from './account';
import { changeAccount } from './change-accounts';
import { leastUsedColor } from './colors';
import { hashPassword } from './passwords';
import { type Context, inTransaction } from '../context';
import { lockName } from '../db/sql';
import type { Database } from '../db/tables';
import { Refusal } from '../errors';
import { announce } from '../realtime/announcements';

/** A removed account keeps its row, for the history that names it. */
export const activeUsers = (db: Database) => db.selectFrom('users').where('removedAt', 'is', null);

export const listUsers = ({ db }: Context): Promise<User[]> =>
  activeUsers(db).select(USER_COLUMNS).orderBy('displayName').orderBy('id').execute();

/** A mistyped zone would leave a caregiver waiting for alarms that never come. */
async function refuseUnknownZones({ db, facilityCache }: Context, zoneIds: string[]) {
  const facility = await facilityCache.current(db);
  const unknown = zoneIds.find((zoneId) => !facility.zoneIds.includes(zoneId));
  if (unknown) {
    throw new Refusal('invalid', `zoneIds has "${unknown}", which is not a zone of the facility`);
  }
}

async function refuseTakenUsername(db: Database, id: string, username: string) {
  const owner = await activeUsers(db)
    .select('id')
    .where('username', '=', username)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (owner) throw new Refusal('invalid', `username already belongs to the user "${owner.id}"`);
}

async function chooseColor(db: Database) {
  const users = await activeUsers(db).select('colorHex').execute();
  return leastUsedColor(users.map((user) => user.colorHex));
}

export async function putUser(
  context: Context,
  id: string,
  request: z.output<typeof userRequestSchema>,
) {
  const { displayName, role, zoneIds } = request;
  const username = normalizeUsername(request.username);
  await refuseUnknownZones(context, zoneIds);
  const newHash = request.password ? await hashPassword(request.password) : null;

  return inTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockName(db, 'users');
    await refuseTakenUsername(db, id, username);
    const known = await activeUsers(db)
      .select(['displayName', 'role', 'zoneIds', 'colorHex', 'passwordHash'])
      .where('id', '=', id)
      .executeTakeFirst();

    const passwordHash = newHash ?? known?.passwordHash;
    if (!passwordHash) throw new Refusal('invalid', 'password is required for a new user');
    const colorHex = request.colorHex ?? known?.colorHex ?? (await chooseColor(db));
    const profile = { displayName, role, zoneIds, colorHex };
    const columns = { ...profile, username, passwordHash, removedAt: null };

    const { user } = await changeAccount(transaction, id, {
      write: () =>
        db
          .insertInto('users')
          .values({ id, ...columns })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
          .execute(),
      // A caregiver who becomes a web user no longer has a caregiver's account.
      handBackReason: 'accountRemoved',
    });
    // A call system that sends every account each night must not make every phone refetch.
    const isUnchanged = isDeepStrictEqual(known, { ...known, ...profile });
    if (!isUnchanged) await announce(db, [{ kind: 'config' }]);
    return user;
  });
}

export const removeUser = (context: Context, id: string) =>
  inTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockName(db, 'users');
    await changeAccount(transaction, id, {
      async write() {
        const removal = { removedAt: now(), passwordHash: null };
        await db.updateTable('users').set(removal).where('id', '=', id).execute();
        await db.deleteFrom('signIns').where('userId', '=', id).execute();
      },
      handBackReason: 'accountRemoved',
    });
    await announce(db, [{ kind: 'config' }]);
  });
