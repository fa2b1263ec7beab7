import { useEffect, useEffectEvent } from 'react';

/** Runs something each time a condition becomes true. */
export function useWhen(condition: boolean, run: () => void) {
  const runLatest = useEffectEvent(run);
  useEffect(() => {
    if (condition) runLatest();
  }, [condition]);
}
