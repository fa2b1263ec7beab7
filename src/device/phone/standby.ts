import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { t } from 'i18next';
import { Linking } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import notifee from 'react-native-notify-kit';

import { takeTurns } from '@/lib/take-turns';

import type { Standby } from '../standby';
import { APP_COLOR, SMALL_ICON } from './notification-payload';

const NAME = 'standby';
const START_TIMEOUT_MS = 10_000;

/**
 * The library resolves as soon as it has asked Android for the service, and says nothing if
 * Android then refuses. Only the start of the task shows that the service is running.
 */
const startService = () =>
  new Promise<void>((resolve, reject) => {
    const timeout = setTimeout(fail, START_TIMEOUT_MS, new Error('The service did not start'));

    function fail(error: unknown) {
      clearTimeout(timeout);
      reject(error);
    }

    function runUntilStopped() {
      clearTimeout(timeout);
      resolve();
      return new Promise<void>(() => undefined);
    }

    BackgroundService.start(runUntilStopped, {
      taskName: NAME,
      // The library also names the notification's channel after these first words.
      taskTitle: t('ringing.channels.standby'),
      taskDesc: t('ringing.standing.purpose'),
      taskIcon: { name: SMALL_ICON, type: 'drawable' },
      color: APP_COLOR,
      foregroundServiceType: ['specialUse'],
    }).catch(fail);
  });

/** A foreground service holds a wake lock and keeps JavaScript running, even when swiped away. */
export function createAndroidStandby(): Standby {
  const inTurn = takeTurns();
  return {
    worksWhenClosed: true,
    start: () =>
      inTurn(async () => {
        if (BackgroundService.isRunning()) await BackgroundService.stop();
        await startService();
      }),
    describe: ({ title, body }) =>
      inTurn(() => BackgroundService.updateNotification({ taskTitle: title, taskDesc: body })),
    stop: () => inTurn(() => BackgroundService.stop()),
    isBatteryLimited: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}

/** iOS suspends an app that leaves the screen, so all that can be done is to keep the screen on. */
export const iosStandby: Standby = {
  worksWhenClosed: false,
  start: () => activateKeepAwakeAsync(NAME),
  describe: async () => undefined,
  stop: () => deactivateKeepAwake(NAME),
  isBatteryLimited: async () => false,
  openBatterySettings: () => Linking.openSettings(),
};
