import type { User } from '@contract/accounts';
import { isWaiting } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

/** The call was answered at the device, and nobody has yet said what was done. */
export const awaitsDocumenting = (alarm: Alarm) => isWaiting(alarm) && alarm.clearedAt !== null;

export const canBeAcceptedBy = (alarm: Alarm, user: User) =>
  isWaiting(alarm) && user.role === 'caregiver' && alarm.raisedBy !== user.id;
