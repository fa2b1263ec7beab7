import { Platform } from 'react-native';

import type { Device } from './device';
import { biometrics } from './phone/biometrics';
import { createNotifier } from './phone/notifier';
import { createPushService } from './phone/push-service';
import { secrets } from './phone/secrets';
import { createSounder } from './phone/sounder';
import { createAndroidStandby, iosStandby } from './phone/standby';
import { createStorage } from './phone/storage';

export function createPhoneDevice(): Device {
  const storage = createStorage(secrets);
  return {
    allowsHttp: false,
    secrets,
    storage,
    biometrics,
    push: createPushService(storage),
    notifier: createNotifier(),
    sounder: createSounder(),
    standby: Platform.OS === 'android' ? createAndroidStandby() : iosStandby,
  };
}
