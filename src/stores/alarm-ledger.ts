import { byPriorityThenAge, isFinished } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

interface Entry {
  alarm: Alarm;
  /** False once a refetch has left the alarm out. */
  listed: boolean;
}

/**
 * The highest revision of every alarm heard of during this sign-in. Finished alarms stay in it,
 * so that a late event or a slow reply cannot bring one back.
 */
export type Ledger = ReadonlyMap<string, Entry>;

export const emptyLedger: Ledger = new Map();

/** Takes in an alarm from an event, or from the reply to an action. */
export function withAlarm(ledger: Ledger, alarm: Alarm): Ledger {
  const known = ledger.get(alarm.id);
  if (known && known.alarm.revision >= alarm.revision) return ledger;
  return new Map(ledger).set(alarm.id, { alarm, listed: true });
}

/** Takes in the server's list. `whenAsked` is the ledger as it stood when the request left. */
export function withList(ledger: Ledger, whenAsked: Ledger, list: Alarm[]): Ledger {
  const next = new Map<string, Entry>();
  for (const [id, entry] of ledger) {
    const heardSinceAsking = entry !== whenAsked.get(id);
    next.set(id, heardSinceAsking ? entry : { ...entry, listed: false });
  }
  for (const alarm of list) {
    const known = ledger.get(alarm.id)?.alarm;
    const newest = known && known.revision >= alarm.revision ? known : alarm;
    next.set(alarm.id, { alarm: newest, listed: true });
  }
  return next;
}

export const activeAlarms = (ledger: Ledger) =>
  [...ledger.values()]
    .filter(({ alarm, listed }) => listed && !isFinished(alarm))
    .map(({ alarm }) => alarm)
    .sort(byPriorityThenAge);
