import type { Facility } from '../../facility/facility';
import type { StoredAlarm } from '../stored-alarm';

/** Where an alarm meant for these zones goes: to every zone, if none of them exists. */
export function knownOrEveryZone(zoneIds: string[], facility: Facility) {
  const known = zoneIds.filter((zoneId) => facility.zoneIds.includes(zoneId));
  return known.length > 0 ? known : facility.zoneIds;
}

export const notYetReached = (alarm: StoredAlarm, zoneIds: string[]) =>
  zoneIds.filter((zoneId) => !alarm.audienceZoneIds.includes(zoneId));
