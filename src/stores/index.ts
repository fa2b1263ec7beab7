import { createApi } from '@/api';
import { createClient } from '@/api/client';
import type { Device } from '@/device/device';

import { createAlarmsStore } from './alarms-store';
import { createChatStore } from './chat-store';
import { createClockStore } from './clock-store';
import { createDestinationStore } from './destination-store';
import { createDirectoryStore } from './directory-store';
import { createDraftsStore } from './drafts-store';
import { createFacilityStore } from './facility-store';
import { createLinkStore } from './link-store';
import { createPreferencesStore } from './preferences-store';
import { createReadinessStore } from './readiness-store';
import { createRingingStore } from './ringing-store';
import { createSessionStore, credentialsOf } from './session-store';

/** The app's state, and the API as used by whoever that state says is signed in. */
export function createStoresAndApi(device: Device) {
  const session = createSessionStore(device);
  const clock = createClockStore(device.storage);
  const api = createApi(
    createClient(() => credentialsOf(session.getState()), session.getState().refuse),
  );

  const stores = {
    session,
    clock,
    link: createLinkStore(),
    alarms: createAlarmsStore(api),
    facility: createFacilityStore(api, clock),
    directory: createDirectoryStore(api),
    chat: createChatStore(device.storage),
    drafts: createDraftsStore(device.storage),
    preferences: createPreferencesStore(device.storage),
    destination: createDestinationStore(),
    ringing: createRingingStore(),
    readiness: createReadinessStore(),
  };
  return { stores, api };
}

export type Stores = ReturnType<typeof createStoresAndApi>['stores'];
