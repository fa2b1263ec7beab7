import { isFinished } from '@contract/alarm-rules';
import type { EscalationStep } from '@contract/call-system';

import { knownOrEveryZone, notYetReached } from './audience';
import { type Moment, NOT_DEFERRED, type Outcome } from './move';
import { cancel, release } from './system-moves';
import type { Facility } from '../../facility/facility';
import { type Instant, minutesAfter, secondsAfter } from '../../time';
import type { StoredAlarm } from '../stored-alarm';

const SECONDS_TO_ESCALATE_WITHOUT_A_RULE = 300;

interface Deadline {
  at: Instant;
  fire: (moment: Moment) => Outcome | null;
}

function stepsFor(alarm: StoredAlarm, { escalationRules, zoneIds }: Facility): EscalationStep[] {
  const rule = escalationRules.find(
    ({ zoneId, typeId }) =>
      (!zoneId || zoneId === alarm.zoneId) && (!typeId || typeId === alarm.typeId),
  );
  return rule?.steps ?? [{ afterSeconds: SECONDS_TO_ESCALATE_WITHOUT_A_RULE, zoneIds }];
}

function escalate(
  alarm: StoredAlarm,
  { level, zoneIds }: { level: number; zoneIds: string[] },
  { now, facility }: Moment,
): Outcome {
  // A step that names no zone only rings the same people again.
  const addedZoneIds =
    zoneIds.length > 0 ? notYetReached(alarm, knownOrEveryZone(zoneIds, facility)) : [];
  return {
    alarm: {
      ...alarm,
      status: 'escalated',
      escalationLevel: level,
      audienceZoneIds: [...alarm.audienceZoneIds, ...addedZoneIds],
      waitStartedAt: now,
    },
    entry: { at: now, kind: 'escalated', level, addedZoneIds },
  };
}

function nextEscalation(alarm: StoredAlarm, facility: Facility): Deadline | null {
  const steps = stepsFor(alarm, facility);
  const isPastLastStep = alarm.escalationLevel >= steps.length;
  // Only a reopened alarm takes the last step again, and its level stays.
  const step = isPastLastStep ? steps.at(-1) : steps[alarm.escalationLevel];
  if (!step || (isPastLastStep && alarm.status === 'escalated')) return null;

  const level = alarm.escalationLevel + (isPastLastStep ? 0 : 1);
  return {
    at: secondsAfter(alarm.waitStartedAt, step.afterSeconds),
    fire: (moment) => escalate(alarm, { level, zoneIds: step.zoneIds }, moment),
  };
}

const endDeferral = (alarm: StoredAlarm, { now }: Moment): Outcome => ({
  alarm: { ...alarm, ...NOT_DEFERRED, status: 'open', waitStartedAt: now },
  entry: { at: now, kind: 'reopened' },
});

/** What happens to the alarm if nobody does anything, and when. It never has two at once. */
function nextDeadline(alarm: StoredAlarm, facility: Facility): Deadline | null {
  if (isFinished(alarm)) return null;
  if (alarm.deferredUntil) {
    return { at: alarm.deferredUntil, fire: (moment) => endDeferral(alarm, moment) };
  }
  if (alarm.acceptedAt) {
    if (alarm.clearedAt) return null;
    return {
      at: minutesAfter(alarm.acceptedAt, facility.arrivalMinutes),
      fire: (moment) => release(alarm, 'notReset', moment),
    };
  }
  if (alarm.clearedAt) {
    return {
      at: minutesAfter(alarm.waitStartedAt, facility.documentationMinutes),
      fire: (moment) => cancel(alarm, 'undocumented', moment),
    };
  }
  return nextEscalation(alarm, facility);
}

export const dueAtOf = (alarm: StoredAlarm, facility: Facility) =>
  nextDeadline(alarm, facility)?.at ?? null;

export function fireDeadline(alarm: StoredAlarm, moment: Moment) {
  const deadline = nextDeadline(alarm, moment.facility);
  return deadline && deadline.at <= moment.now ? deadline.fire(moment) : null;
}
