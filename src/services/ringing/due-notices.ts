import { t } from 'i18next';

import type { Notice } from '@/device/notifier';
import { placeText } from '@/lib/alarm-text';
import type { Thread } from '@/stores/chat-threads';
import { isEndingSoon, type Shift } from '@/stores/session-store';
import { isHeldBy } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import type { Call } from './calls';
import { fixedNotice } from './fixed-notices';
import { noticeId } from './notice-ids';

const MINUTE_MS = 60_000;
const LINK_GRACE_MS = 30_000;
const LINK_REMINDER_MS = 5 * MINUTE_MS;
const COMPLETE_REMINDER_MS = 10 * MINUTE_MS;

/** Some phones drop an app's notifications past 24, and a warning must always find room. */
const MOST_ALARM_NOTICES = 12;

/** A notice that should be up now. It is posted again whenever its occasion changes. */
export interface DueNotice {
  notice: Notice;
  occasion: string | number;
}

export const forCalls = (calls: Call[]): DueNotice[] =>
  calls.slice(0, MOST_ALARM_NOTICES).map(({ notice, key }) => ({ notice, occasion: key }));

/** A walk through a dead spot stays quiet. */
export function forLostLink(lostForMs: number): DueNotice[] {
  if (lostForMs < LINK_GRACE_MS) return [];
  const occasion = Math.floor(lostForMs / LINK_REMINDER_MS);
  return [{ notice: fixedNotice('linkLost'), occasion }];
}

export const forCallSystem = (isOnline: boolean): DueNotice[] =>
  isOnline ? [] : [{ notice: fixedNotice('callSystemSilent'), occasion: 'once' }];

export function forShiftEnding(shift: Shift, now: number): DueNotice[] {
  if (!isEndingSoon(shift, now)) return [];
  return [{ notice: fixedNotice('shiftEnding'), occasion: shift.expiresAt }];
}

export function forForgottenComplete(alarm: Alarm, userId: string, now: number): DueNotice[] {
  // The call system's clock may be wrong, so the count starts from the reset's arrival.
  const resetAt = alarm.resetReceivedAt ?? alarm.clearedAt;
  if (!isHeldBy(alarm, userId) || !resetAt || !alarm.acceptedAt) return [];

  const remindersBy = (time: number) =>
    Math.max(0, Math.floor((time - Date.parse(resetAt)) / COMPLETE_REMINDER_MS));
  const reminders = remindersBy(now);
  if (reminders <= remindersBy(Date.parse(alarm.acceptedAt))) return [];

  const notice: Notice = {
    id: noticeId('complete', alarm.id),
    channel: 'reminders',
    title: t('ringing.complete.title', { place: placeText(alarm) }),
    body: t('ringing.complete.body', { minutes: (reminders * COMPLETE_REMINDER_MS) / MINUTE_MS }),
    color: alarm.typeColorHex,
  };
  return [{ notice, occasion: reminders }];
}

/** What was already waiting at `since` has its badge, and is not announced again. */
export function forUnread({ id, sent, unreadIds }: Thread, since: number): DueNotice[] {
  const newestId = unreadIds.at(-1);
  const newest = newestId && sent.findLast((message) => message.id === newestId);
  if (!newest || Date.parse(newest.sentAt) < since) return [];

  const notice: Notice = {
    id: noticeId('chat', id),
    channel: 'messages',
    title: newest.senderName,
    body: t('ringing.message', { count: unreadIds.length }),
  };
  return [{ notice, occasion: newest.id }];
}
