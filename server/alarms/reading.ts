import { byPriorityThenAge, isVisibleTo } from '@contract/alarm-rules';
import type { AlarmDetail, AlarmNote, TimelineEntry } from '@contract/alarms';

import { alarmNotFound, finishedAt, toAlarm } from './stored-alarm';
import type { Caller } from '../accounts/authenticate';
import { anyOf, textArray } from '../db/sql';
import type { Database, Tables } from '../db/tables';

export const findAlarm = (db: Database, id: string) =>
  db.selectFrom('alarms').selectAll().where('id', '=', id).executeTakeFirst();

export async function listAlarms(db: Database, caller: Caller) {
  const alarms = await db
    .selectFrom('alarms')
    .selectAll()
    .where(finishedAt, 'is', null)
    // What isVisibleTo allows, asked in SQL so that a phone's refetch reads only its own alarms.
    .where((where) =>
      where('audienceZoneIds', '&&', textArray(caller.zoneIds))
        .or('acceptedBy', '=', caller.id)
        .or('raisedBy', '=', caller.id),
    )
    .execute();
  return alarms.map(toAlarm).sort(byPriorityThenAge);
}

export const toNote = ({ revision, ...note }: Tables['alarmNotes']): AlarmNote => ({
  ...note,
  presetNoteIds: note.presetNotes.map((preset) => preset.id),
});

export async function readNotes(db: Database, alarmIds: string[]) {
  const notes = await db
    .selectFrom('alarmNotes')
    .selectAll()
    .where('alarmId', '=', anyOf(alarmIds))
    .orderBy('revision')
    .execute();
  return notes.map(toNote);
}

export async function readDetail(db: Database, caller: Caller, id: string): Promise<AlarmDetail> {
  const alarm = await findAlarm(db, id);
  if (!alarm || !isVisibleTo(alarm, caller)) throw alarmNotFound();

  const entries = await db
    .selectFrom('alarmTimeline')
    .select(['at', 'kind', 'details'])
    .where('alarmId', '=', id)
    .where('revision', '<=', alarm.revision)
    .orderBy('revision')
    .execute();
  const timeline: TimelineEntry[] = [
    { at: alarm.raisedAt, kind: 'raised' },
    ...entries.map(({ at, kind, details }) => ({ at, kind, ...details }) as TimelineEntry),
  ];
  return { ...toAlarm(alarm), timeline, notes: await readNotes(db, [id]) };
}
