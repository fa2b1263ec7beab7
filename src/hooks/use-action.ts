import { useRef, useState } from 'react';

import { errorText } from '@/api/error-text';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';

import { useIsMounted } from './use-is-mounted';

interface Options {
  describeError?: (error: unknown) => string;
  /** For a control with no room to show `error` beside it. */
  toastsError?: boolean;
}

/** Runs one thing at a time for a tap: it locks while sending, and answers with a haptic. */
export function useAction({ describeError = errorText, toastsError }: Options = {}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const isMounted = useIsMounted();
  // A second tap can land before the render that disables the button.
  const isLocked = useRef(false);

  async function run(action: () => Promise<unknown>) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action();
      haptics.success();
    } catch (failure) {
      const text = describeError(failure);
      haptics.failure();
      setError(text);
      if (toastsError || !isMounted()) toast.error(text);
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
