import { createStore } from 'zustand/vanilla';

import type { AlarmTone } from '@/device/sounder';

export const HUSH_MS = 60_000;

export interface RingingState {
  /** What the phone is playing. */
  tone: AlarmTone | null;
  /** When Hush was pressed, and the calls that it silenced. Any other call rings through it. */
  hush: { at: number; callKeys: string[] } | null;
  /** When the sound test began, while it lasts. */
  testStartedAt: number | null;
  /** Ends the hush of every call but these. */
  keepHushed(callKeys: string[]): void;
}

export const createRingingStore = () =>
  createStore<RingingState>()((set, get) => ({
    tone: null,
    hush: null,
    testStartedAt: null,

    keepHushed(callKeys) {
      const { hush } = get();
      if (!hush) return;
      const kept = hush.callKeys.filter((key) => callKeys.includes(key));
      if (kept.length < hush.callKeys.length) set({ hush: { ...hush, callKeys: kept } });
    },
  }));

/** When the tone comes back, if Hush is what keeps the phone quiet. */
export const hushedUntil = ({ tone, hush }: RingingState) =>
  hush && tone === null ? hush.at + HUSH_MS : null;
