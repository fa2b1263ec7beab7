import type * as z from 'zod';

import type { noteRequestSchema } from '@contract/alarm-actions';
import { isVisibleTo } from '@contract/alarm-rules';

import { changeAlarm } from './change-alarms';
import { accept, addNote } from './life/caregiver-moves';
import type { Move } from './life/move';
import { toNote } from './reading';
import { alarmNotFound } from './stored-alarm';
import { type Caller, holdSignIn } from '../accounts/authenticate';
import { type Context, inTransaction, type TransactionContext } from '../context';
import { lockName } from '../db/sql';
import { Refusal } from '../errors';

const changeVisible = (transaction: TransactionContext, by: Caller, id: string, move: Move) =>
  changeAlarm(transaction, id, (alarm, moment) => {
    if (!isVisibleTo(alarm, by)) throw alarmNotFound();
    return move(alarm, moment);
  });

export const actOnAlarm = (context: Context, by: Caller, id: string, move: Move) =>
  inTransaction(context, (transaction) => changeVisible(transaction, by, id, move));

export const acceptAlarm = (context: Context, by: Caller, id: string) =>
  inTransaction(context, async (transaction) => {
    // A sign-out at the same instant must either stop this Accept or see it and hand it back.
    await holdSignIn(transaction, by);
    return changeVisible(transaction, by, id, (alarm, moment) => accept(alarm, by, moment));
  });

export const writeNote = (
  context: Context,
  by: Caller,
  alarmId: string,
  request: z.output<typeof noteRequestSchema>,
) =>
  inTransaction(context, async (transaction) => {
    const { db } = transaction;
    const stored = db.selectFrom('alarmNotes').selectAll().where('id', '=', request.id);
    await lockName(db, `note ${request.id}`);
    if (!(await stored.executeTakeFirst())) {
      await changeVisible(transaction, by, alarmId, (alarm, moment) =>
        addNote(alarm, { ...request, by }, moment),
      );
    }

    const note = await stored.executeTakeFirstOrThrow();
    if (note.authorId !== by.id) {
      throw new Refusal('invalid', 'id already belongs to a note from someone else');
    }
    return toNote(note);
  });
