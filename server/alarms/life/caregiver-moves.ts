import type * as z from 'zod';

import type { deferRequestSchema, noteRequestSchema } from '@contract/alarm-actions';
import { canBeDeferred, isHeldBy, isWaiting } from '@contract/alarm-rules';
import type { AlarmStatus } from '@contract/alarms';

import { isAssist, type Moment, type Outcome, type Person } from './move';
import { cancel, release } from './system-moves';
import { Refusal } from '../../errors';
import { minutesAfter, secondsBetween } from '../../time';
import type { StoredAlarm } from '../stored-alarm';

type Action = { by: Person };
type Deferral = Action & z.output<typeof deferRequestSchema>;
type Writing = Action & z.output<typeof noteRequestSchema>;

const WRONG_STATE: Record<AlarmStatus, string> = {
  open: 'Accept this alarm first',
  escalated: 'Accept this alarm first',
  accepted: 'You have already accepted this alarm',
  deferred: 'This alarm has been deferred',
  completed: 'This alarm has already been completed',
  cancelled: 'This alarm has been cancelled',
};

const named = (person: Person) => ({ userId: person.id, userName: person.displayName });

const notAllowed = (alarm: StoredAlarm, by: Person) =>
  alarm.status === 'accepted' && !isHeldBy(alarm, by.id)
    ? new Refusal('forbidden', `${alarm.acceptedByName} is responding to this alarm`)
    : new Refusal('wrong_state', WRONG_STATE[alarm.status]);

function chosen<Item extends { id: string }>(list: Item[], id: string, field: string) {
  const item = list.find((candidate) => candidate.id === id);
  if (item) return item;
  throw new Refusal('invalid', `${field} has "${id}", which is not on the facility's list`);
}

const noteOn = (alarm: StoredAlarm, writing: Writing, { now, facility }: Moment) => ({
  id: writing.id,
  alarmId: alarm.id,
  authorId: writing.by.id,
  authorName: writing.by.displayName,
  presetNotes: writing.presetNoteIds.map((id) => chosen(facility.presetNotes, id, 'presetNoteIds')),
  customText: writing.customText,
  createdAt: now,
});

export function accept(alarm: StoredAlarm, { by }: Action, { now }: Moment): Outcome | null {
  if (isHeldBy(alarm, by.id)) return null;
  if (alarm.raisedBy === by.id) {
    throw new Refusal('forbidden', 'You cannot accept your own staff assist');
  }
  if (alarm.status === 'accepted') {
    const holderName = alarm.acceptedByName ?? undefined;
    throw new Refusal('already_accepted', `Already accepted by ${holderName}`, { holderName });
  }
  if (!isWaiting(alarm)) throw notAllowed(alarm, by);

  return {
    alarm: {
      ...alarm,
      status: 'accepted',
      acceptedBy: by.id,
      acceptedByName: by.displayName,
      acceptedAt: now,
      // An assist has no device to reset, so its encounter starts here.
      clearedAt: isAssist(alarm) ? now : alarm.clearedAt,
    },
    entry: { at: now, kind: 'accepted', ...named(by) },
  };
}

export function defer(alarm: StoredAlarm, deferral: Deferral, { now, facility }: Moment): Outcome {
  const { by, minutes, reasonId = null, text } = deferral;
  if (!isWaiting(alarm)) throw notAllowed(alarm, by);
  if (!canBeDeferred(alarm)) {
    const which = alarm.deferrable ? 'An alarm that has been reset' : 'This type of alarm';
    throw new Refusal('wrong_state', `${which} cannot be deferred`);
  }
  const lengths = facility.deferOptions.map((option) => option.minutes);
  if (!lengths.includes(minutes)) {
    const choices = lengths.join(', ') || 'it has none';
    throw new Refusal('invalid', `minutes must be one of the facility's lengths (${choices})`);
  }

  const reason = reasonId && chosen(facility.deferReasons, reasonId, 'reasonId').label;
  const until = minutesAfter(now, minutes);
  return {
    alarm: {
      ...alarm,
      status: 'deferred',
      deferredUntil: until,
      deferReasonId: reasonId,
      deferText: text,
    },
    entry: { at: now, kind: 'deferred', ...named(by), until, reason, text },
  };
}

export function addNote(alarm: StoredAlarm, writing: Writing, moment: Moment): Outcome {
  if (!isHeldBy(alarm, writing.by.id)) throw notAllowed(alarm, writing.by);
  return { alarm, note: noteOn(alarm, writing, moment) };
}

export function complete(alarm: StoredAlarm, writing: Writing, moment: Moment): Outcome | null {
  const { by, presetNoteIds, customText } = writing;
  if (alarm.status === 'completed' && alarm.acceptedBy === by.id) return null;
  if (!isHeldBy(alarm, by.id)) throw notAllowed(alarm, by);
  if (!alarm.clearedAt) throw new Refusal('not_reset', 'Device not yet reset at location');

  const seconds = secondsBetween(alarm.clearedAt, moment.now);
  return {
    alarm: {
      ...alarm,
      status: 'completed',
      completedAt: moment.now,
      encounterSeconds: Math.max(0, Math.floor(seconds)),
      encounterFlagged: alarm.encounterFlagged || seconds < 0,
    },
    entry: { at: moment.now, kind: 'completed', ...named(by) },
    note: presetNoteIds.length > 0 || customText ? noteOn(alarm, writing, moment) : undefined,
  };
}

export function handBack(alarm: StoredAlarm, { by }: Action, moment: Moment) {
  if (!isHeldBy(alarm, by.id)) throw notAllowed(alarm, by);
  return release(alarm, 'byHolder', moment);
}

export function cancelAssist(alarm: StoredAlarm, { by }: Action, moment: Moment) {
  if (alarm.raisedBy !== by.id) {
    throw new Refusal('forbidden', 'Only the sender of a staff assist can cancel it');
  }
  return cancel(alarm, 'sender', moment);
}
