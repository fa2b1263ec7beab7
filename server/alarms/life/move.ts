import type { User } from '@contract/accounts';
import type { AlarmNote, TimelineEntry } from '@contract/alarms';

import type { Facility } from '../../facility/facility';
import type { Instant } from '../../time';
import type { StoredAlarm } from '../stored-alarm';

/** All that a move may know of the world. */
export interface Moment {
  now: Instant;
  facility: Facility;
}

export interface Outcome {
  alarm: StoredAlarm;
  entry?: TimelineEntry;
  note?: Omit<AlarmNote, 'presetNoteIds'>;
}

/** One step in an alarm's life. It gives null when nothing changes, and throws when refused. */
export type Move = (alarm: StoredAlarm, moment: Moment) => Outcome | null;

export type Person = Pick<User, 'id' | 'displayName'>;

export const NOT_HELD = { acceptedBy: null, acceptedByName: null, acceptedAt: null };

export const NOT_DEFERRED = { deferredUntil: null, deferReasonId: null, deferText: null };

export const isAssist = (alarm: StoredAlarm) => alarm.sourceType === 'staffAssist';
