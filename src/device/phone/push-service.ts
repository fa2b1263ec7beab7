import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import type { KeyValueStore } from '../key-value-store';
import { createPushRoute } from '../push-route';
import type { PushService } from '../push-service';

export const createPushService = (storage: KeyValueStore): PushService => ({
  ...createPushRoute(storage),

  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notAsked';
    return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },

  async requestPermission() {
    await notifee.requestPermission();
  },
});
