import type { User } from '@contract/accounts';

import { batched } from '../batched';
import type { Context, TransactionContext } from '../context';
import { anyOf } from '../db/sql';
import { Refusal } from '../errors';
import { sha256 } from '../sha256';

export interface Caller extends Pick<User, 'id' | 'displayName' | 'role' | 'zoneIds'> {
  signInId: string;
}

export const notSignedIn = () => new Refusal('unauthorized', 'You are not signed in');

async function findCallers({ db, now }: Context, tokenHashes: Buffer[]) {
  const rows = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['tokenHash', 'users.id', 'displayName', 'role', 'zoneIds', 'signIns.id as signInId'])
    .where('tokenHash', '=', anyOf(tokenHashes))
    .where('expiresAt', '>', now())
    .execute();
  return new Map(rows.map(({ tokenHash, ...caller }) => [tokenHash.toString('hex'), caller]));
}

export function createAuthenticator(context: Context) {
  const lookUp = batched((tokenHashes: Buffer[]) => findCallers(context, tokenHashes));

  return async function authenticate(token: string): Promise<Caller> {
    const tokenHash = sha256(token);
    const caller = (await lookUp(tokenHash)).get(tokenHash.toString('hex'));
    if (!caller) throw notSignedIn();
    return caller;
  };
}

/** Keeps the caller's sign-in from ending before this transaction does. */
export async function holdSignIn({ db }: TransactionContext, caller: Caller) {
  await db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', caller.signInId)
    .forKeyShare()
    .executeTakeFirstOrThrow(notSignedIn);
}
