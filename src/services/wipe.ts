import { Image } from 'expo-image';
import type { StoreApi } from 'zustand/vanilla';

import { isSignedIn } from '@/stores/session-store';

import type { Core } from './core';
import { clearNotices } from './ringing/sign-in-ended';

const reset = <State>(store: StoreApi<State>) => store.setState(store.getInitialState(), true);

function wipe({ stores, device }: Core) {
  reset(stores.link);
  reset(stores.alarms);
  reset(stores.facility);
  reset(stores.directory);
  reset(stores.chat);
  reset(stores.drafts);
  reset(stores.destination);
  reset(stores.ringing);
  reset(stores.readiness);
  clearNotices(device.notifier);
  void Image.clearMemoryCache();
}

/**
 * However a sign-in ends, the next caregiver finds nothing of it. A launch with nobody signed in
 * wipes too, in case the app was killed halfway through the last wipe.
 */
export function wipeWhenSignedOut(core: Core) {
  const { session } = core.stores;
  if (!isSignedIn(session.getState())) wipe(core);
  return session.subscribe((now, before) => {
    if (isSignedIn(before) && !isSignedIn(now)) wipe(core);
  });
}
