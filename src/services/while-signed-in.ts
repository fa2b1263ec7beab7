import type { Stores } from '@/stores';
import { isSignedIn } from '@/stores/session-store';

export type Stop = () => void;

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

export function every(intervalMs: number, work: () => void): Stop {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}

/** Runs something from each sign-in, or from a launch that finds one, until that sign-in ends. */
export function whileSignedIn(session: Stores['session'], start: () => Stop): Stop {
  let stopRunning: Stop | null = null;

  function stop() {
    const stopNow = stopRunning;
    stopRunning = null;
    stopNow?.();
  }

  if (isSignedIn(session.getState())) stopRunning = start();
  const unsubscribe = session.subscribe((now, before) => {
    if (isSignedIn(now) && !isSignedIn(before)) stopRunning = start();
    if (!isSignedIn(now)) stop();
  });

  return stopAll(unsubscribe, stop);
}
