import '@/translations';
import '@test/fakes/fake-native-ringing';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NativeModules } from 'react-native';

import { createAndroidStandby, iosStandby } from '@/device/phone/standby';

import { on } from './platforms';

jest.mock('expo-keep-awake');

const { RNBackgroundActions: native, NotifeeApiModule: nativeNotifications } = NativeModules;

on('android', () => {
  let standby;

  beforeEach(() => {
    standby = createAndroidStandby();
  });

  afterEach(async () => {
    jest.useRealTimers();
    await standby.stop();
  });

  test('the service starts with the type and the icon that the project declares', async () => {
    await standby.start();

    expect(native.start.mock.lastCall[0]).toMatchObject({
      foregroundServiceType: ['specialUse'],
      taskIcon: { name: 'notification_icon', type: 'drawable' },
    });
  });

  test('the service runs until it is stopped', async () => {
    await standby.start();
    await new Promise(setImmediate);
    expect(native.stop).not.toHaveBeenCalled();

    await standby.stop();

    expect(native.stop).toHaveBeenCalled();
  });

  test('a start that Android refuses outright fails', async () => {
    native.start.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));

    await expect(standby.start()).rejects.toThrow('NotAllowed');
  });

  test('a start that Android drops without a word fails too', async () => {
    jest.useFakeTimers();
    native.start.mockResolvedValueOnce(undefined);

    await Promise.all([
      expect(standby.start()).rejects.toThrow('did not start'),
      jest.advanceTimersByTimeAsync(10_000),
    ]);
  });

  test('a stop waits for the start before it, which Android would otherwise crash on', async () => {
    const starting = standby.start();
    const stopping = standby.stop();
    await Promise.resolve();
    expect(native.stop).not.toHaveBeenCalled();

    await Promise.all([starting, stopping]);

    expect(native.stop).toHaveBeenCalled();
  });

  test('a second start ends the first service', async () => {
    await standby.start();

    await standby.start();

    expect(native.stop).toHaveBeenCalledTimes(1);
  });

  test('the standing notification takes new words', async () => {
    await standby.start();

    await standby.describe({ title: 'Connected', body: 'Signed in as Jo' });

    expect(native.updateNotification.mock.lastCall[0]).toMatchObject({
      taskTitle: 'Connected',
      taskDesc: 'Signed in as Jo',
    });
  });

  test.each([true, false])('battery optimisation is reported as %s', async (isEnabled) => {
    nativeNotifications.isBatteryOptimizationEnabled.mockResolvedValueOnce(isEnabled);

    expect(await standby.isBatteryLimited()).toBe(isEnabled);
  });
});

on('ios', () => {
  test('standing by keeps the screen on, and starts no background task', async () => {
    await iosStandby.start();

    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(native.start).not.toHaveBeenCalled();
  });

  test('stopping lets the screen sleep again', async () => {
    await iosStandby.start();

    await iosStandby.stop();

    expect(deactivateKeepAwake.mock.lastCall).toEqual(activateKeepAwakeAsync.mock.lastCall);
  });
});
