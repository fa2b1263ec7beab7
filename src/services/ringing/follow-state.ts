import type { Shift } from '@/stores/session-store';

import type { Core } from '../core';
import { every, stopAll } from '../while-signed-in';

export type Review = (shift: Shift, now: number) => void;

/**
 * Ringing follows state, not events, so it does not matter how the phone learned of an alarm.
 * Returns a function that runs a review at once, on every change, and as time passes.
 */
export function createFollower({ stores, connection }: Core) {
  const { session, clock, link, alarms, facility, chat, ringing, readiness } = stores;
  const runs = new Set<() => void>();

  // Timers can stall while the screen is off. The server's pings still arrive.
  connection.onSocket((socket) => socket.io.on('ping', () => runs.forEach((run) => run())));

  return function follow(review: Review) {
    function run() {
      const { shift } = session.getState();
      if (shift) review(shift, clock.getState().now());
    }

    runs.add(run);
    run();
    return stopAll(
      () => runs.delete(run),
      every(1000, run),
      ...[session, clock, link, alarms, facility, chat, ringing, readiness].map((store) =>
        store.subscribe(run),
      ),
    );
  };
}

export type Follow = ReturnType<typeof createFollower>;

/** True too when the clock has been set back that far, so that no wait lasts for hours. */
export const hasPassed = (ms: number, since: number, now: number) => Math.abs(now - since) >= ms;
