import { sql } from 'kysely';

import type { Alarm } from '@contract/alarms';

import { Refusal } from '../errors';
import { picturePath, thumbnailPath } from '../images/paths';
import type { Instant } from '../time';

export interface StoredAlarm extends Omit<Alarm, 'imageUrl' | 'thumbnailUrl'> {
  imageId: string | null;
  /** Null while no picture of that id exists. */
  imageVersion: string | null;
  /** What the wait for the next escalation, or for documentation, is counted from. */
  waitStartedAt: Instant;
  /** When the alarm next changes by itself. */
  dueAt: Instant | null;
}

export function toAlarm(stored: StoredAlarm): Alarm {
  const { imageId, imageVersion, waitStartedAt, dueAt, ...alarm } = stored;
  return {
    ...alarm,
    imageUrl: imageVersion && picturePath(imageVersion),
    thumbnailUrl: imageVersion && thumbnailPath(imageVersion),
  };
}

/** Null while the alarm is unfinished. It is indexed in just this form. */
export const finishedAt = sql<Instant | null>`coalesce(completed_at, cancelled_at)`;

export const alarmNotFound = () => new Refusal('not_found', 'There is no such alarm');
