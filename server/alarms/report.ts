import { sql } from 'kysely';
import * as z from 'zod';

import type { encounterQuerySchema, EncounterReport } from '@contract/call-system';
import { givenInstant } from '@contract/call-system-fields';
import { externalId } from '@contract/fields';

import { readNotes } from './reading';
import { finishedAt, type StoredAlarm, toAlarm } from './stored-alarm';
import type { Database } from '../db/tables';
import { Refusal } from '../errors';

type Query = z.output<typeof encounterQuerySchema>;

const cursorSchema = z.tuple([givenInstant, externalId]);

const cursorAfter = ({ completedAt, cancelledAt, id }: StoredAlarm) =>
  Buffer.from(JSON.stringify([completedAt ?? cancelledAt, id])).toString('base64url');

function isAfter(cursor: string) {
  try {
    const [time, id] = cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return sql<boolean>`(${finishedAt}, id) > (${time}, ${id})`;
  } catch {
    throw new Refusal('invalid', 'cursor must be the nextCursor of an earlier page');
  }
}

const finishedWithin = (db: Database, { from = '-infinity', to = 'infinity' }: Query) =>
  db.selectFrom('alarms').where(finishedAt, '>=', from).where(finishedAt, '<', to);

function summarize(db: Database, query: Query) {
  const isCall = sql`source_type <> 'staffAssist'`;
  const isTimed = sql`${isCall} and not encounter_flagged`;
  return finishedWithin(db, query)
    .select([
      sql<number>`count(completed_at)`.as('completed'),
      sql<number>`count(*) filter (where cancel_reason <> 'undocumented')`.as('cancelled'),
      sql<number>`count(*) filter (where cancel_reason = 'undocumented')`.as('undocumented'),
      sql<number | null>`
        avg(encounter_seconds::float8) filter (where ${isTimed})
      `.as('averageEncounterSeconds'),
      sql<number | null>`
        percentile_cont(0.5) within group (order by encounter_seconds) filter (where ${isTimed})
      `.as('medianEncounterSeconds'),
      sql<number | null>`
        avg(greatest(0, date_part('epoch', cleared_at - raised_at)))
        filter (where ${isCall} and cleared_at is not null)
      `.as('averageResponseSeconds'),
    ])
    .executeTakeFirstOrThrow();
}

export async function reportEncounters(db: Database, query: Query): Promise<EncounterReport> {
  const range = finishedWithin(db, query);
  const rest = query.cursor ? range.where(isAfter(query.cursor)) : range;
  const rows = await rest
    .selectAll()
    .orderBy(finishedAt)
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const page = rows.slice(0, query.limit);
  const last = page.at(-1);

  const pageIds = page.map((alarm) => alarm.id);
  const pageNotes = await readNotes(db, pageIds);
  const items = page.map((alarm) => {
    const notes = pageNotes.filter((note) => note.alarmId === alarm.id);
    const codes = notes.flatMap((note) => note.presetNotes.map((preset) => preset.activityCode));
    return { ...toAlarm(alarm), notes, activityCodes: [...new Set(codes)] };
  });

  return {
    items,
    nextCursor: last && rows.length > page.length ? cursorAfter(last) : null,
    summary: await summarize(db, query),
  };
}
