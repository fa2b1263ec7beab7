import type { HandBackReason } from '@contract/alarms';

import { changeAlarms } from './change-alarms';
import { fireDeadline } from './life/deadlines';
import { refit } from './life/refit';
import { release } from './life/system-moves';
import { finishedAt } from './stored-alarm';
import { type Context, inTransaction, type TransactionContext } from '../context';
import { anyOf } from '../db/sql';

/** Keeps each transaction short, however much fell due during an outage. */
const BATCH_SIZE = 250;

export async function fireDueAlarms(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('alarms')
    .select('id')
    .where('dueAt', '<=', context.now())
    .orderBy('dueAt')
    .limit(BATCH_SIZE)
    .execute();
  if (due.length === 0) return;

  const ids = due.map(({ id }) => id);
  await inTransaction(context, (transaction) =>
    changeAlarms(transaction, (where) => where('id', '=', anyOf(ids)), fireDeadline),
  );
  if (due.length === BATCH_SIZE) await fireDueAlarms(context);
}

export const handBackAlarmsOf = (
  transaction: TransactionContext,
  userIds: string[],
  reason: HandBackReason,
) =>
  changeAlarms(
    transaction,
    (where) => where(finishedAt, 'is', null).and('acceptedBy', '=', anyOf(userIds)),
    (alarm, moment) => release(alarm, reason, moment),
  );

export const refitAlarms = (transaction: TransactionContext) =>
  changeAlarms(transaction, (where) => where(finishedAt, 'is', null), refit);
