import { isDeepStrictEqual } from 'node:util';

import { knownOrEveryZone, notYetReached } from './audience';
import { dueAtOf } from './deadlines';
import type { Moment, Outcome } from './move';
import type { Facility } from '../../facility/facility';
import type { StoredAlarm } from '../stored-alarm';

/** Sets the three things in an alarm that follow the facility: audience, picture and deadline. */
export function fitted(alarm: StoredAlarm, facility: Facility): StoredAlarm {
  const { zoneId, audienceZoneIds, imageId } = alarm;
  const meantFor = zoneId ? [zoneId, ...audienceZoneIds] : audienceZoneIds;
  const addedZoneIds = notYetReached(alarm, knownOrEveryZone(meantFor, facility));
  return {
    ...alarm,
    audienceZoneIds: [...audienceZoneIds, ...addedZoneIds],
    imageVersion: (imageId && facility.imageVersions.get(imageId)) ?? null,
    dueAt: dueAtOf(alarm, facility),
  };
}

export function refit(alarm: StoredAlarm, { facility }: Moment): Outcome | null {
  const next = fitted(alarm, facility);
  return isDeepStrictEqual(next, alarm) ? null : { alarm: next };
}
