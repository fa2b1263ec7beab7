import type { Device } from '@/device/device';
import { createStoresAndApi } from '@/stores';

import { createConnection } from './connection';
import { createSync } from './sync';

/** What every service is built on: the phone, the state, and the two ways to the server. */
export function createCore(device: Device) {
  const { stores, api } = createStoresAndApi(device);
  const connection = createConnection(stores.session.getState().refuse);
  const refresh = createSync(connection, stores);
  return { device, stores, api, connection, refresh };
}

export type Core = ReturnType<typeof createCore>;
