import { sql } from 'kysely';

import { type Context, inTransaction } from '../context';
import { announce, announcing } from '../realtime/announcements';
import { type Instant, secondsBetween } from '../time';

const PRECISION_SECONDS = 0.5;

async function recordHeard(context: Context, lastHeardAt: Instant) {
  const stillOnline = await context.db
    .updateTable('callSystemLink')
    .set({ lastHeardAt })
    .where('online', '=', true)
    .returning('online')
    .executeTakeFirst();
  if (stillOnline) return;

  await inTransaction(context, async ({ db }) => {
    await db.updateTable('callSystemLink').set({ lastHeardAt, online: true }).execute();
    await announce(db, [{ kind: 'config' }]);
  });
}

/** Returns what to call on each sign of life. A burst of alarms is written down only once. */
export function trackCallSystem(context: Context) {
  let recordedAt: Instant | null = null;
  return async function heard() {
    const now = context.now();
    if (recordedAt && Math.abs(secondsBetween(recordedAt, now)) < PRECISION_SECONDS) return;
    await recordHeard(context, now);
    recordedAt = now;
  };
}

export async function noticeCallSystemSilence({ db, now }: Context) {
  await sql`
    update call_system_link set online = false
    from facility
    where online and last_heard_at + make_interval(secs => call_system_silence_seconds) <= ${now()}
    returning ${announcing([{ kind: 'config' }])}
  `.execute(db);
}
