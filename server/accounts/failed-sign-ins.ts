import { type Context, inTransaction } from '../context';
import { lockName } from '../db/sql';
import { Refusal } from '../errors';
import { sha256 } from '../sha256';
import { minutesAfter } from '../time';

const FAILURES_A_MINUTE = 10;

export async function refuseIfLockedOut({ db, now }: Context, username: string) {
  const failures = await db
    .selectFrom('failedSignIns')
    .select('failedAt')
    .where('usernameHash', '=', sha256(username))
    .where('failedAt', '>', minutesAfter(now(), -1))
    .execute();
  if (failures.length >= FAILURES_A_MINUTE) {
    throw new Refusal('too_many_requests', 'Too many failed sign-ins. Try again in a minute.');
  }
}

/** Attempts are counted one at a time, so guesses sent together get no more answers than ten. */
export const countAttempt = (context: Context, username: string, { failed }: { failed: boolean }) =>
  inTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockName(db, `sign-in ${username}`);
    await refuseIfLockedOut(transaction, username);
    if (!failed) return;
    // Hashed, because people type their password into the wrong box.
    const failure = { usernameHash: sha256(username), failedAt: now() };
    await db.insertInto('failedSignIns').values(failure).execute();
  });

export async function forgetOldFailures({ db, now }: Context) {
  await db.deleteFrom('failedSignIns').where('failedAt', '<=', minutesAfter(now(), -1)).execute();
}
