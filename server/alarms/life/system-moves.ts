import { isFinished } from '@contract/alarm-rules';
import type { CancelReason, HandBackReason } from '@contract/alarms';

import { isAssist, type Moment, NOT_DEFERRED, NOT_HELD, type Outcome } from './move';
import { Refusal } from '../../errors';
import type { Instant } from '../../time';
import type { StoredAlarm } from '../stored-alarm';

/** The device was reset, so the call is over and only its documentation is left. */
export function reset(alarm: StoredAlarm, at: Instant | null, { now }: Moment): Outcome | null {
  if (isFinished(alarm)) return null;
  if (isAssist(alarm)) throw new Refusal('wrong_state', 'A staff assist has no device to reset');
  if (alarm.clearedAt) return null;

  const clearedAt = at ?? now;
  return {
    alarm: {
      ...alarm,
      ...NOT_DEFERRED,
      status: alarm.status === 'accepted' ? 'accepted' : 'open',
      clearedAt,
      resetReceivedAt: now,
      waitStartedAt: now,
    },
    entry: { at: now, kind: 'reset', clearedAt },
  };
}

export function cancel(alarm: StoredAlarm, reason: CancelReason, { now }: Moment): Outcome | null {
  if (isFinished(alarm)) return null;
  return {
    alarm: {
      ...alarm,
      ...NOT_DEFERRED,
      status: 'cancelled',
      cancelledAt: now,
      cancelReason: reason,
    },
    entry: { at: now, kind: 'cancelled', reason },
  };
}

/** Takes the alarm from its holder and opens it again. */
export function release(
  alarm: StoredAlarm,
  reason: HandBackReason,
  { now }: Moment,
): Outcome | null {
  const { acceptedBy: userId, acceptedByName: userName } = alarm;
  if (isFinished(alarm) || userId === null || userName === null) return null;

  const clearedAt = isAssist(alarm) ? null : alarm.clearedAt;
  return {
    alarm: {
      ...alarm,
      ...NOT_HELD,
      status: 'open',
      waitStartedAt: now,
      clearedAt,
      // The encounter's clock keeps running with nobody at the bedside.
      encounterFlagged: clearedAt !== null,
    },
    entry: { at: now, kind: 'handedBack', userId, userName, reason },
  };
}
