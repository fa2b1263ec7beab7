import { setTimeout } from 'node:timers/promises';

/** Resolves to true after the wait, or to false as soon as the signal aborts. */
export const pause = (milliseconds: number, signal: AbortSignal) =>
  setTimeout(milliseconds, true, { signal }).catch(() => false);
