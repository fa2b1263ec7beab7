import { t } from 'i18next';

import type { Alarm } from '@contract/alarms';

import { awaitsDocumenting } from './alarm-state';
import { timeText } from './time-text';
import { spoken } from './words';

export const placeText = (alarm: Alarm) => alarm.location || t('alarms.noLocation');

/** The resident, or for a staff assist the sender. */
export function callerText(alarm: Alarm, myId: string) {
  if (alarm.raisedBy === myId) return t('alarms.fromYou');
  return alarm.raisedByName ? t('alarms.from', { name: alarm.raisedByName }) : alarm.residentName;
}

export const messageText = ({ message }: Alarm) => message && t('alarms.quoted', { message });

export const nameOrYou = (userId: string | null, name: string | null, myId: string) =>
  userId === myId ? t('common.you') : (name ?? '');

export function statusText(alarm: Alarm, myId: string) {
  if (awaitsDocumenting(alarm)) return t('alarms.status.reset');
  return t(`alarms.status.${alarm.status}`, {
    level: alarm.escalationLevel,
    name: nameOrYou(alarm.acceptedBy, alarm.acceptedByName, myId),
  });
}

/** All that a row shows, as one sentence for a screen reader. */
export const alarmSentence = (alarm: Alarm, myId: string) =>
  spoken(
    alarm.typeName,
    placeText(alarm),
    callerText(alarm, myId),
    alarm.message,
    t('alarms.priority', { priority: alarm.priority }),
    statusText(alarm, myId).replace(' · ', ', '),
    t('alarms.raisedAt', { time: timeText(alarm.raisedAt) }),
  );
