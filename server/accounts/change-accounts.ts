import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import type { Presence, User } from '@contract/accounts';
import type { HandBackReason } from '@contract/alarms';

import { type Account, USER_COLUMNS } from './account';
import { handBackAlarmsOf } from '../alarms/upkeep';
import type { TransactionContext } from '../context';
import { anyOf } from '../db/sql';
import { Refusal } from '../errors';
import { announce, type Announcement } from '../realtime/announcements';
import type { Instant } from '../time';

interface AccountChange {
  /** Writes to the users, or to their sign-ins, devices or connections. */
  write: () => Promise<unknown>;
  /** What the timeline says if the change leaves someone unable to hold their alarms. */
  handBackReason?: HandBackReason;
  /** When the change happened, if that was before now. */
  at?: Instant;
}

const presence = sql<Presence>`case
  when not exists (select from sign_ins where user_id = users.id) then 'offline'
  when presence = 'offline' then 'loggedIn'
  else presence
end`;

const connected = sql<boolean>`exists (
  select from sign_ins join connections on sign_in_id = sign_ins.id where user_id = users.id
)`;

const signIns = sql<Account['signIns']>`array(
  select json_build_object('id', sign_ins.id, 'hasDevice', push_token is not null)
  from sign_ins left join devices on sign_in_id = sign_ins.id
  where user_id = users.id
)`;

const canHoldAlarms = (user?: User) => user?.role === 'caregiver' && user.presence !== 'offline';

/**
 * Every change to an account goes through here. It locks the users, writes the change, works out
 * presence and reach afresh, hands back what they can no longer hold, and announces the result.
 */
export async function changeAccounts(
  transaction: TransactionContext,
  userIds: string[],
  { write, handBackReason = 'signedOut', at = transaction.now() }: AccountChange,
): Promise<Account[]> {
  const { db } = transaction;
  const locked = await db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', anyOf(userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const before = new Map(locked.map((user) => [user.id, user]));

  await write();

  const rows = await db
    .updateTable('users')
    .set({
      revision: sql`revision + 1`,
      presence,
      reachable: connected,
      lastSeenAt: sql`case when reachable = ${connected} then last_seen_at else ${at} end`,
    })
    .where('id', '=', anyOf(userIds))
    .returning([...USER_COLUMNS, 'revision', signIns.as('signIns')])
    .execute();
  const accounts = rows.map(({ revision, signIns, ...user }) => ({ revision, signIns, user }));
  const changed = accounts
    .map(({ user }) => user)
    .filter((user) => !isDeepStrictEqual(user, before.get(user.id)));

  await announce(db, [
    ...accounts.map((account): Announcement => ({ kind: 'account', account })),
    ...changed.map((user): Announcement => ({ kind: 'presence', user })),
  ]);

  const leaverIds = changed
    .filter((user) => canHoldAlarms(before.get(user.id)) && !canHoldAlarms(user))
    .map((user) => user.id);
  if (leaverIds.length > 0) await handBackAlarmsOf(transaction, leaverIds, handBackReason);
  return accounts;
}

export async function changeAccount(
  transaction: TransactionContext,
  userId: string,
  change: AccountChange,
) {
  const [account] = await changeAccounts(transaction, [userId], change);
  if (!account) throw new Refusal('not_found', 'There is no such user');
  return account;
}
