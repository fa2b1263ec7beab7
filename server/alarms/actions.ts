import type * as z from 'zod';

import type { noteRequestSchema } from '@contract/alarm-actions';
import { isVisibleTo } from '@contract/alarm-rules';

import { changeAlarm } from './change-alarms';
import { accept, addNote } from './life/caregiver-moves';
import type { Moment, Move, Outcome } from './life/move';
import { toNote } from './reading';
import { alarmNotFound, type StoredAlarm } from './stored-alarm';
import { type Caller, holdSignIn } from '../accounts/authenticate';
import { type Context, inTransaction } from '../context';
import { lockName } from '../db/sql';
import { Refusal } from '../errors';

type CaregiverMove<Action> = (alarm: StoredAlarm, action: Action, moment: Moment) => Outcome | null;

/** To a caregiver, an alarm that they may not see does not exist. */
const ifVisible =
  <Action extends { by: Caller }>(move: CaregiverMove<Action>, action: Action): Move =>
  (alarm, moment) => {
    if (!isVisibleTo(alarm, action.by)) throw alarmNotFound();
    return move(alarm, action, moment);
  };

export const actOnAlarm = <Action extends { by: Caller }>(
  context: Context,
  id: string,
  move: CaregiverMove<Action>,
  action: Action,
) => inTransaction(context, (transaction) => changeAlarm(transaction, id, ifVisible(move, action)));

export const acceptAlarm = (context: Context, by: Caller, id: string) =>
  inTransaction(context, async (transaction) => {
    // A sign-out at the same instant must either stop this Accept or see it and hand it back.
    await holdSignIn(transaction, by);
    return changeAlarm(transaction, id, ifVisible(accept, { by }));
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
      await changeAlarm(transaction, alarmId, ifVisible(addNote, { ...request, by }));
    }

    const note = await stored.executeTakeFirstOrThrow();
    if (note.authorId !== by.id) {
      throw new Refusal('invalid', 'id already belongs to a note from someone else');
    }
    return toNote(note);
  });
