import type { User } from '@contract/accounts';
import type { Zone } from '@contract/facility';

import { matchesSearch } from './words';

/** In the facility's order. An id that the facility no longer lists is left out. */
export const zoneNames = (zones: Zone[], zoneIds: string[]) =>
  zones.filter((zone) => zoneIds.includes(zone.id)).map((zone) => zone.name);

/** The facility's places that match a search, with those in the user's own zones first. */
export function findPlaces(zones: Zone[], ownZoneIds: string[], search: string) {
  const own = zones.filter((zone) => ownZoneIds.includes(zone.id));
  const others = zones.filter((zone) => !ownZoneIds.includes(zone.id));
  return [...own, ...others]
    .flatMap((zone) => zone.locations.map((name) => ({ name, zoneName: zone.name })))
    .filter(({ name, zoneName }) => matchesSearch(`${name} ${zoneName}`, search));
}

/** The zones in which alarms would ring nobody if this user signed out. */
export function zonesCoveredOnlyBy(user: User, everyone: User[]) {
  if (user.role !== 'caregiver') return [];
  const coveredByOthers = everyone
    .filter(
      ({ id, role, presence }) => id !== user.id && role === 'caregiver' && presence !== 'offline',
    )
    .flatMap((other) => other.zoneIds);
  return user.zoneIds.filter((zoneId) => !coveredByOthers.includes(zoneId));
}
