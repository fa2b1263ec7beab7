import { forgetOldFailures } from './accounts/failed-sign-ins';
import { dropDeadListeners } from './accounts/reachability';
import { endExpiredShifts } from './accounts/sign-ins';
import { fireDueAlarms } from './alarms/upkeep';
import { purgeExpiredChat } from './chat/conversations';
import type { Context } from './context';
import { noticeCallSystemSilence } from './facility/call-system-link';
import { pause } from './pause';

/** Deadlines live in the database, so each job is safe to run at any time, in any process. */
const JOBS = [
  { run: fireDueAlarms, everyMs: 100 },
  { run: endExpiredShifts, everyMs: 500 },
  { run: noticeCallSystemSilence, everyMs: 500 },
  { run: dropDeadListeners, everyMs: 1000 },
  { run: purgeExpiredChat, everyMs: 10_000 },
  { run: forgetOldFailures, everyMs: 60_000 },
];

export function watchDeadlines(context: Context) {
  const stopping = new AbortController();

  const loops = JOBS.map(async ({ run, everyMs }) => {
    let failing = false;
    while (await pause(everyMs, stopping.signal)) {
      try {
        await run(context);
        failing = false;
      } catch (error) {
        if (!failing) context.log.error({ err: error }, `${run.name} failed, and will keep trying`);
        failing = true;
      }
    }
  });

  return {
    /** Does everything that is due by the clock, without waiting for its turn. */
    async fireDue() {
      for (const { run } of JOBS) await run(context);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
