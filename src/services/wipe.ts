import { Image } from 'expo-image';
import type { StoreApi } from 'zustand/vanilla';

import type { Stores } from '@/stores';
import { isSignedIn } from '@/stores/session-store';

const reset = <State>(store: StoreApi<State>) => store.setState(store.getInitialState(), true);

function wipe(stores: Stores) {
  reset(stores.link);
  reset(stores.alarms);
  reset(stores.facility);
  reset(stores.directory);
  reset(stores.chat);
  reset(stores.drafts);
  reset(stores.destination);
  void Image.clearMemoryCache();
}

/**
 * However a sign-in ends, the next caregiver finds nothing of it. A launch with nobody signed in
 * wipes too, in case the app was killed halfway through the last wipe.
 */
export function wipeWhenSignedOut(stores: Stores) {
  if (!isSignedIn(stores.session.getState())) wipe(stores);
  return stores.session.subscribe((now, before) => {
    if (isSignedIn(before) && !isSignedIn(now)) wipe(stores);
  });
}
