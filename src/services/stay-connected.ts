import { onForegroundChange } from '@/device/foreground';
import { onNetworkChange } from '@/device/network';
import { credentialsOf } from '@/stores/session-store';

import type { Core } from './core';
import { stopAll } from './while-signed-in';

/**
 * Holds the link open for a sign-in. Timers can stall in the background, so a change of network
 * and a return to the screen also prompt it.
 */
export function stayConnected({ connection, stores, refresh }: Core) {
  function open() {
    const credentials = credentialsOf(stores.session.getState());
    if (credentials) connection.open(credentials);
  }

  open();
  return stopAll(
    connection.close,
    stores.session.subscribe((session, before) => {
      if (before.token && session.token !== before.token) open();
    }),
    onNetworkChange((hasNetwork) => (hasNetwork ? connection.retryNow() : connection.lose())),
    onForegroundChange((inForeground) => {
      if (inForeground) void refresh();
    }),
  );
}
