import { randomUUID } from 'expo-crypto';

import type { Push } from '@contract/events';

import type { KeyValueStore } from './key-value-store';
import type { PushService } from './push-service';

const TOKEN_KEY = 'pushToken';

type PushRoute = Omit<PushService, 'permission' | 'requestPermission'>;

/** Pushes come over the facility's own socket, so the token is just an id that the install keeps. */
export function createPushRoute(storage: KeyValueStore): PushRoute {
  const handlers = new Set<(push: Push) => void>();
  let isRegistered = false;

  return {
    async register() {
      const token = storage.getItem(TOKEN_KEY) ?? randomUUID();
      storage.setItem(TOKEN_KEY, token);
      isRegistered = true;
      return token;
    },

    async unregister() {
      isRegistered = false;
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },

    deliver(push) {
      if (isRegistered) handlers.forEach((handler) => handler(push));
    },
  };
}
