import { onForegroundChange } from '@/device/foreground';

import type { Core } from '../core';
import type { Stop } from '../while-signed-in';
import { attempt } from './attempt';

/** The phone's settings that only its user can change. */
export function createPhoneSettings({ stores, device: { push, notifier, standby } }: Core) {
  async function read() {
    const [permission, isAlarmChannelOff, isBatteryLimited] = await Promise.all([
      push.permission(),
      notifier.isAlarmChannelOff(),
      standby.isBatteryLimited(),
    ]);
    stores.readiness.setState({ permission, isAlarmChannelOff, isBatteryLimited });
  }

  function watch(): Stop {
    attempt(read());
    return onForegroundChange((inForeground) => {
      if (inForeground) attempt(read());
    });
  }

  /** Once the phone's own question has been refused, only its Settings can allow them. */
  async function allowNotifications() {
    const { permission } = stores.readiness.getState();
    if (permission === 'notAsked') await push.requestPermission();
    else if (permission === 'denied') await notifier.openSettings();
    else await notifier.openAlarmChannelSettings();
    await read();
  }

  return { watch, allowNotifications };
}
