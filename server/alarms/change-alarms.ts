import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';

import type { TimelineEntry } from '@contract/alarms';
import type { Push } from '@contract/events';

import { dueAtOf } from './life/deadlines';
import type { Move, Outcome } from './life/move';
import { alarmNotFound, type StoredAlarm, toAlarm } from './stored-alarm';
import type { TransactionContext } from '../context';
import { rowsOf } from '../db/sql';
import type { Tables } from '../db/tables';
import { type Announcement, announcing } from '../realtime/announcements';

type Change = Outcome & { formerHolderId: string | null };

const PUSH_REASONS: Partial<Record<TimelineEntry['kind'], Push['reason']>> = {
  escalated: 'escalated',
  reopened: 'reopened',
  handedBack: 'reopened',
};

/** The other columns stay as they were when the alarm was raised. */
const CHANGING_COLUMNS = sql`
  revision, status, escalation_level, audience_zone_ids, image_version, wait_started_at, due_at,
  accepted_by, accepted_by_name, accepted_at, deferred_until, defer_reason_id, defer_text,
  cleared_at, reset_received_at, completed_at, encounter_seconds, encounter_flagged,
  cancelled_at, cancel_reason
`;

/** One statement, so that two hundred alarms falling due together cost little more than one. */
async function store({ db }: TransactionContext, changes: Change[]) {
  const alarms = changes.map(({ alarm }) => alarm);
  const entries = changes.flatMap(({ alarm, entry }) => {
    if (!entry) return [];
    const { at, kind, ...details } = entry;
    return { alarmId: alarm.id, revision: alarm.revision, at, kind, details };
  });
  const notes = changes.flatMap(({ alarm, note }) =>
    note ? { ...note, revision: alarm.revision } : [],
  );
  const announcements = changes.map(({ alarm, entry, formerHolderId }): Announcement => ({
    kind: 'alarm',
    alarm: toAlarm(alarm),
    push: entry && PUSH_REASONS[entry.kind],
    formerHolderId,
  }));

  await sql`
    with next as materialized (select * from ${rowsOf('alarms', alarms)}),
      stored as (
        update alarms
        set (${CHANGING_COLUMNS}) = (select ${CHANGING_COLUMNS} from next where next.id = alarms.id)
        where id = any(array(select id from next))
      ),
      entries as (insert into alarm_timeline select * from ${rowsOf('alarmTimeline', entries)}),
      notes as (insert into alarm_notes select * from ${rowsOf('alarmNotes', notes)})
    select ${announcing(announcements)}
  `.execute(db);
}

/**
 * Every change to a raised alarm goes through here. It locks the alarms that match, applies the
 * move to each, stores the results with their timeline entries, and announces them.
 */
export async function changeAlarms(
  transaction: TransactionContext,
  which: ExpressionOrFactory<Tables, 'alarms', SqlBool>,
  move: Move,
): Promise<StoredAlarm[]> {
  const { db, facilityCache } = transaction;
  const rows = await db
    .selectFrom('alarms')
    .selectAll()
    .select(sql<string>`(select hold_facility())`.as('facilityRevision'))
    .where(which)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (!rows[0]) return [];

  const facility = await facilityCache.at(db, rows[0].facilityRevision);
  const moment = { now: transaction.now(), facility };
  const changes: Change[] = [];
  const results = rows.map(({ facilityRevision, ...before }) => {
    const outcome = move(before, moment);
    if (!outcome) return before;
    const dueAt = dueAtOf(outcome.alarm, facility);
    const alarm = { ...outcome.alarm, revision: before.revision + 1, dueAt };
    changes.push({ ...outcome, alarm, formerHolderId: before.acceptedBy });
    return alarm;
  });

  if (changes.length > 0) await store(transaction, changes);
  return results;
}

export async function changeAlarm(transaction: TransactionContext, id: string, move: Move) {
  const [alarm] = await changeAlarms(transaction, (where) => where('id', '=', id), move);
  if (!alarm) throw alarmNotFound();
  return toAlarm(alarm);
}
