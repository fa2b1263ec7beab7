import { useSyncExternalStore } from 'react';

import { isInForeground } from '@/device/foreground';

import { useServices } from './use-services';

/** Often enough that a timer never seems to skip or hold a second. */
const CHECK_INTERVAL_MS = 250;

const readers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// In a pocket, Android keeps timers running but queues every render until the screen is back.
function tick() {
  if (isInForeground()) readers.forEach((read) => read());
}

function watchTime(reader: () => void) {
  if (readers.size === 0) timer = setInterval(tick, CHECK_INTERVAL_MS);
  readers.add(reader);
  return () => {
    readers.delete(reader);
    if (readers.size === 0) clearInterval(timer);
  };
}

/** Something worked out from the server's time. The component renders only when it changes. */
export function useNow<Value extends string | number | boolean>(derive: (now: number) => Value) {
  const { clock } = useServices().stores;
  // Whole seconds, because React reads the value twice in a row and expects the same one.
  const read = () => derive(Math.floor(clock.getState().now() / 1000) * 1000);
  return useSyncExternalStore(watchTime, read);
}
