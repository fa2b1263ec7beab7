import { t } from 'i18next';

import type { Notice } from '@/device/notifier';
import type { AlarmTone } from '@/device/sounder';
import { placeText } from '@/lib/alarm-text';
import { dotted } from '@/lib/words';
import type { Stores } from '@/stores';
import type { User } from '@contract/accounts';
import { callsFor } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import { fixedNotice } from './fixed-notices';
import { noticeId } from './notice-ids';

const LOWEST_URGENT_PRIORITY = 2;

/** Something that the phone rings for. */
export interface Call {
  /** Changes when an alarm escalates, which makes it a new call. */
  key: string;
  tone: AlarmTone;
  notice: Notice;
}

function toCall(alarm: Alarm): Call {
  const { id, typeName, raisedByName, status, escalationLevel } = alarm;
  const hasEscalated = escalationLevel > 0;
  const sender = raisedByName && t('alarms.from', { name: raisedByName });
  return {
    key: `${status}:${escalationLevel}:${id}`,
    tone: hasEscalated || alarm.priority <= LOWEST_URGENT_PRIORITY ? 'urgent' : 'routine',
    notice: {
      id: noticeId('alarm', id),
      channel: 'alarms',
      title: placeText(alarm),
      body: dotted(typeName, sender, hasEscalated && t('ringing.escalated')),
      color: alarm.typeColorHex,
    },
  };
}

const testCall = (startedAt: number): Call => ({
  key: `test:${startedAt}`,
  tone: 'urgent',
  notice: fixedNotice('test'),
});

/** The sound test is one more call, so it takes the same path as a real alarm. */
export function currentCalls({ alarms, ringing }: Stores, user: User) {
  const calling = alarms.getState().active.filter((alarm) => callsFor(alarm, user));
  const { testStartedAt } = ringing.getState();
  return [...calling.map(toCall), ...(testStartedAt === null ? [] : [testCall(testStartedAt)])];
}
