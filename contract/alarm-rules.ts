import type { User } from './accounts';
import type { Alarm } from './alarms';

export const isFinished = ({ status }: Pick<Alarm, 'status'>) =>
  status === 'completed' || status === 'cancelled';

/** Nobody holds it and nobody has put it off, so it can be accepted. */
export const isWaiting = ({ status }: Pick<Alarm, 'status'>) =>
  status === 'open' || status === 'escalated';

export const isHeldBy = (alarm: Pick<Alarm, 'status' | 'acceptedBy'>, userId: string) =>
  alarm.status === 'accepted' && alarm.acceptedBy === userId;

export const canBeDeferred = (alarm: Pick<Alarm, 'status' | 'deferrable' | 'clearedAt'>) =>
  isWaiting(alarm) && alarm.deferrable && alarm.clearedAt === null;

const reaches = (alarm: Pick<Alarm, 'audienceZoneIds'>, user: Pick<User, 'zoneIds'>) =>
  alarm.audienceZoneIds.some((zoneId) => user.zoneIds.includes(zoneId));

export const isVisibleTo = (
  alarm: Pick<Alarm, 'audienceZoneIds' | 'acceptedBy' | 'raisedBy'>,
  user: Pick<User, 'id' | 'zoneIds'>,
) => reaches(alarm, user) || alarm.acceptedBy === user.id || alarm.raisedBy === user.id;

/** The one rule behind the server's pushes and the phone's ringing. */
export function callsFor(
  alarm: Pick<Alarm, 'status' | 'clearedAt' | 'audienceZoneIds' | 'sourceType' | 'raisedBy'>,
  user: Pick<User, 'id' | 'role' | 'zoneIds' | 'presence'>,
) {
  if (!isWaiting(alarm) || alarm.clearedAt !== null) return false;
  if (user.role !== 'caregiver' || !reaches(alarm, user)) return false;
  return alarm.sourceType === 'staffAssist'
    ? user.presence === 'onDuty' && user.id !== alarm.raisedBy
    : user.presence !== 'offline';
}

/** A staff assist goes to the sender's zones, or to every zone when the sender has none. */
export function assistAudience(senderZoneIds: string[], facilityZoneIds: string[]) {
  const known = senderZoneIds.filter((zoneId) => facilityZoneIds.includes(zoneId));
  return known.length > 0 ? known : facilityZoneIds;
}

type Ranked = Pick<Alarm, 'id' | 'priority' | 'raisedAt'>;

export const byPriorityThenAge = (a: Ranked, b: Ranked) =>
  a.priority - b.priority ||
  Date.parse(a.raisedAt) - Date.parse(b.raisedAt) ||
  (a.id < b.id ? -1 : 1);
