import type * as z from 'zod';

import type { User } from '@contract/accounts';
import type { assistRequestSchema } from '@contract/alarm-actions';
import { assistAudience } from '@contract/alarm-rules';
import type { AlarmType, raiseRequestSchema } from '@contract/call-system';

import { type Moment, NOT_DEFERRED, NOT_HELD, type Person } from './move';
import { fitted } from './refit';
import type { Facility } from '../../facility/facility';
import type { Instant } from '../../time';
import type { StoredAlarm } from '../stored-alarm';

/** A raise after mending, when any field but the id may be missing. */
export type Call = Partial<z.output<typeof raiseRequestSchema>> & { id: string };

export type Assist = z.output<typeof assistRequestSchema> & { by: Person & Pick<User, 'zoneIds'> };

const STAFF_ASSIST: AlarmType = {
  id: 'staffAssist',
  name: 'Staff assist',
  colorHex: '#DC2626',
  icon: 'staffAssist',
  priority: 1,
  deferrable: false,
};

const unknownType = (id = 'Alarm'): AlarmType => ({
  id,
  name: id,
  colorHex: '#64748B',
  icon: null,
  priority: 2,
  deferrable: false,
});

export const configuredType = (facility: Facility, typeId?: string) =>
  facility.alarmTypes.find((type) => type.id === typeId);

const blankAlarm = (id: string, type: AlarmType, now: Instant): StoredAlarm => ({
  id,
  revision: 1,
  sourceType: 'callStation',
  typeId: type.id,
  typeName: type.name,
  typeColorHex: type.colorHex,
  icon: type.icon,
  priority: type.priority,
  deferrable: type.deferrable,
  location: null,
  zoneId: null,
  audienceZoneIds: [],
  residentName: null,
  imageId: null,
  imageVersion: null,
  raisedAt: now,
  raisedBy: null,
  raisedByName: null,
  message: null,
  status: 'open',
  escalationLevel: 0,
  waitStartedAt: now,
  dueAt: null,
  clearedAt: null,
  resetReceivedAt: null,
  completedAt: null,
  encounterSeconds: null,
  encounterFlagged: false,
  cancelledAt: null,
  cancelReason: null,
  ...NOT_HELD,
  ...NOT_DEFERRED,
});

export function newCallAlarm(call: Call, { now, facility }: Moment) {
  const type = configuredType(facility, call.typeId) ?? unknownType(call.typeId);
  const alarm: StoredAlarm = {
    ...blankAlarm(call.id, type, now),
    sourceType: call.sourceType ?? 'callStation',
    priority: call.priority ?? type.priority,
    location: call.location ?? null,
    zoneId: call.zoneId ?? null,
    residentName: call.residentName ?? null,
    imageId: call.imageId ?? null,
    raisedAt: call.raisedAt ?? now,
  };
  return fitted(alarm, facility);
}

export function newAssistAlarm({ id, location, message, by }: Assist, { now, facility }: Moment) {
  const look = configuredType(facility, STAFF_ASSIST.id) ?? STAFF_ASSIST;
  const type = { ...STAFF_ASSIST, name: look.name, colorHex: look.colorHex };
  // Escalation rules match one zone: the sender's zone that has this location, or their first.
  const ownZones = facility.zones.filter((zone) => by.zoneIds.includes(zone.id));
  const zone = ownZones.find((own) => location && own.locations.includes(location)) ?? ownZones[0];
  const alarm: StoredAlarm = {
    ...blankAlarm(id, type, now),
    sourceType: 'staffAssist',
    icon: look.icon ?? STAFF_ASSIST.icon,
    location,
    message,
    zoneId: zone?.id ?? null,
    audienceZoneIds: assistAudience(by.zoneIds, facility.zoneIds),
    raisedBy: by.id,
    raisedByName: by.displayName,
  };
  return fitted(alarm, facility);
}
