import type { RaiseRequest } from '@contract/call-system';

import { FACILITY } from '../sample/facility';
import type { Source } from '../sample/sources';

const WORN_TYPE_IDS = ['pendant', 'fall', 'wander', 'battery'];

interface Circumstances {
  typeId?: string;
  location?: string;
  raisedAt?: string;
}

/** A new call from a resident or device: by default its usual type, in its usual place, now. */
export function alarmFrom(source: Source, circumstances: Circumstances = {}): RaiseRequest {
  const { typeId = source.typeIds[0], location = source.location, raisedAt } = circumstances;
  const zone = FACILITY.zones.find(({ locations }) => locations.includes(location));
  if (!zone) throw new Error(`${FACILITY.name} has no location "${location}"`);

  const isResident = source.kind === 'resident';
  return {
    id: crypto.randomUUID(),
    sourceType: isResident && WORN_TYPE_IDS.includes(typeId) ? 'pendant' : 'callStation',
    typeId,
    zoneId: zone.id,
    location,
    residentName: isResident ? source.name : null,
    imageId: source.id,
    raisedAt,
  };
}
