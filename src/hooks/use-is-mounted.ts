import { useEffect, useRef } from 'react';

/** For a reply that may come after its sheet or screen has been closed. */
export function useIsMounted() {
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return () => isMounted.current;
}
