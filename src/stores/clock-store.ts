import type { KeyValueStore } from '@/device/key-value-store';

import { createSavedStore } from './saved-on-phone';

export interface ClockState {
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
  /** The server's time. The phone's own clock decides nothing. */
  now(): number;
  /** Takes in the time from a reply to a request that left at `askedAt`, by the phone's clock. */
  align(serverTime: string, askedAt: number): void;
}

export const createClockStore = (storage: KeyValueStore) =>
  createSavedStore<ClockState>({ storage, name: 'clock', fields: ['offsetMs'] }, (set, get) => ({
    offsetMs: 0,

    now: () => Date.now() + get().offsetMs,

    align(serverTime, askedAt) {
      const halfway = Math.round((askedAt + Date.now()) / 2);
      set({ offsetMs: Date.parse(serverTime) - halfway });
    },
  }));
