import { setTimeout } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';

import { callsFor, isFinished } from '@contract/alarm-rules';
import type { AssistReply } from '@contract/alarms';
import type { RaiseReply, Warning } from '@contract/call-system';

import type { Moment } from './life/move';
import {
  type Assist,
  type Call,
  configuredType,
  newAssistAlarm,
  newCallAlarm,
} from './life/new-alarm';
import { findAlarm } from './reading';
import { type StoredAlarm, toAlarm } from './stored-alarm';
import type { Context } from '../context';
import { textArray, withColumnNames } from '../db/sql';
import type { Database } from '../db/tables';
import { Refusal } from '../errors';
import type { Facility } from '../facility/facility';
import { toPayloads } from '../realtime/announcements';

/** Plain text, because every alarm waits while a query is being built. */
const INSERT_ALARM = `
  insert into alarms
  select * from json_populate_record(null::alarms, $1) where hold_facility() = $2
  on conflict (id) do nothing
  returning announce($3)`;

/** Stores and announces the alarm, unless its id is known or the facility has changed. */
async function insertAlarm(db: Database, alarm: StoredAlarm, facility: Facility) {
  const payloads = toPayloads([{ kind: 'alarm', alarm: toAlarm(alarm), push: 'raised' }]);
  const { rows } = await db.executeQuery(
    CompiledQuery.raw(INSERT_ALARM, [withColumnNames(alarm), facility.revision, payloads]),
  );
  return rows.length > 0;
}

/**
 * Returns the new alarm, or the earlier one of the same id. Nearly always the facility is as it
 * was last time, and the alarm is on its way to the phones after one trip to the database.
 */
async function raise({ db, now, facilityCache }: Context, make: (moment: Moment) => StoredAlarm) {
  let facility = await facilityCache.lastKnown(db);
  for (;;) {
    const alarm = make({ now: now(), facility });
    if (await insertAlarm(db, alarm, facility)) return { alarm, facility };

    facility = await facilityCache.current(db);
    const earlier = await findAlarm(db, alarm.id);
    if (earlier) return { alarm: earlier, facility };
  }
}

async function countAlerted(db: Database, alarm: StoredAlarm) {
  // The announcement is a moment behind the commit. Let it reach the phones before counting them.
  await setTimeout(2);
  const nearby = await db
    .selectFrom('users')
    .select(['id', 'role', 'zoneIds', 'presence'])
    .where('zoneIds', '&&', textArray(alarm.audienceZoneIds))
    .where('reachable', '=', true)
    .execute();
  return nearby.filter((user) => callsFor(alarm, user)).length;
}

const idTaken = () => new Refusal('invalid', 'id already belongs to an alarm from someone else');

function warningsAbout(alarm: StoredAlarm, facility: Facility) {
  const warnings: Warning[] = [];
  if (!facility.zoneIds.includes(alarm.zoneId ?? '')) {
    const message = `zoneId "${alarm.zoneId ?? ''}" is not a zone, so the alarm went to every zone`;
    warnings.push({ code: 'unknown_zone', message });
  }
  if (!configuredType(facility, alarm.typeId)) {
    const message = `typeId "${alarm.typeId}" is not an alarm type, so it shows under that id`;
    warnings.push({ code: 'unknown_type', message });
  }
  if (alarm.imageId && !alarm.imageVersion) {
    const message = `imageId "${alarm.imageId}" has no picture, so the alarm shows its icon`;
    warnings.push({ code: 'unknown_image', message });
  }
  return warnings;
}

export async function raiseCall(context: Context, call: Call): Promise<RaiseReply> {
  const { alarm, facility } = await raise(context, (moment) => newCallAlarm(call, moment));
  if (alarm.raisedBy !== null) throw idTaken();
  const isOver = alarm.clearedAt !== null || isFinished(alarm);
  if (isOver && call.raisedAt !== alarm.raisedAt) {
    throw new Refusal('wrong_state', 'id belongs to a call that is over. Give each call a new id.');
  }

  const alertedCount = await countAlerted(context.db, alarm);
  const warnings = warningsAbout(alarm, facility);
  if (alertedCount === 0) {
    warnings.push({ code: 'nobody_alerted', message: 'The alarm is ringing on no phone' });
  }
  return { alarm: toAlarm(alarm), alertedCount, warnings };
}

export async function raiseAssist(context: Context, assist: Assist): Promise<AssistReply> {
  const { alarm } = await raise(context, (moment) => newAssistAlarm(assist, moment));
  if (alarm.raisedBy !== assist.by.id) throw idTaken();
  return { alarm: toAlarm(alarm), alertedCount: await countAlerted(context.db, alarm) };
}
