import type { User } from '@contract/accounts';

import type { Context, TransactionContext } from '../context';
import { Refusal } from '../errors';
import { sha256 } from '../sha256';

export interface Caller extends Pick<User, 'id' | 'displayName' | 'role' | 'zoneIds'> {
  signInId: string;
}

export const notSignedIn = () => new Refusal('unauthorized', 'You are not signed in');

export const authenticate = ({ db, now }: Context, token: string): Promise<Caller> =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'role', 'zoneIds', 'signIns.id as signInId'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now())
    .executeTakeFirstOrThrow(notSignedIn);

/** Keeps the caller's sign-in from ending before this transaction does. */
export async function holdSignIn({ db }: TransactionContext, caller: Caller) {
  await db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', caller.signInId)
    .forKeyShare()
    .executeTakeFirstOrThrow(notSignedIn);
}
