import type { KeyValueStore } from '@/device/key-value-store';

import { createSavedStore } from './saved-on-phone';

export interface ClockState {
  /** How far the server's clock was ahead of the phone's, for a launch that cannot ask it. */
  offsetMs: number;
  /** The server's time. */
  now(): number;
  align(serverTime: string, roundTripMs: number): void;
}

/** Time passes by the phone's stopwatch, so setting the phone's clock changes nothing. */
export function createClockStore(storage: KeyValueStore) {
  let stopwatchStart = Date.now() - performance.now();

  return createSavedStore<ClockState>(
    { storage, name: 'clock', fields: ['offsetMs'] },
    (set, get) => ({
      offsetMs: 0,

      now: () => Math.round(stopwatchStart + performance.now() + get().offsetMs),

      align(serverTime, roundTripMs) {
        stopwatchStart = Date.now() - performance.now();
        set({ offsetMs: Math.round(Date.parse(serverTime) + roundTripMs / 2 - Date.now()) });
      },
    }),
  );
}
