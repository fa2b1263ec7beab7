import type { LinkStatus } from '@/stores/link-store';

import type { Connection } from './connection';
import { retryDelay } from './retry-delay';

/**
 * A connected socket misses nothing, so data is current once it has been fetched on that socket's
 * watch. This fetches after every connect, retries until it succeeds, and reports how it stands.
 *
 * Returns a function that fetches again. Calls made while a fetch is out share one more after it.
 */
export function catchUpOnConnect(
  connection: Connection,
  startRequests: (signal: AbortSignal) => Promise<unknown>[],
  report?: (status: LinkStatus) => void,
) {
  let requests = new AbortController();
  let running: Promise<void> | null = null;
  let wanted = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function fetchOnce() {
    clearTimeout(retry);
    requests = new AbortController();
    const socket = connection.liveSocket();
    const isSameLink = () => socket !== null && socket === connection.liveSocket();

    const results = await Promise.allSettled(startRequests(requests.signal));
    if (!isSameLink()) return;

    if (results.every((result) => result.status === 'fulfilled')) {
      failures = 0;
      report?.('current');
    } else {
      retry = setTimeout(() => isSameLink() && void refetch(), retryDelay(failures++));
      report?.('lost');
    }
  }

  async function fetchWhileWanted() {
    while (wanted) {
      wanted = false;
      await fetchOnce();
    }
    running = null;
  }

  function refetch() {
    wanted = true;
    running ??= fetchWhileWanted();
    return running;
  }

  connection.onLoss(() => report?.('lost'));
  connection.onSocket((socket) =>
    socket.on('connect', () => {
      // Requests that left over the old link may hang, and would hold the new ones back.
      requests.abort();
      void refetch();
    }),
  );

  return refetch;
}
