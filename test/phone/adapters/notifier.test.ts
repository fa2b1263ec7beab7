import '@/translations';
import '@test/fakes/fake-native-ringing';

import { AppRegistry, DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { AlarmType, AndroidImportance, EventType } from 'react-native-notify-kit';

import { createNotifier } from '@/device/phone/notifier';

import { on } from './platforms';

const { NotifeeApiModule: native } = NativeModules;

const EVENT = 'app.notifee.notification-event';

const ALARM = {
  id: 'alarm:1',
  channel: 'alarms',
  title: 'Apt 104',
  body: 'Pendant',
  color: '#EA580C',
};
const WATCHDOG = { id: 'watchdog', channel: 'stopped', title: 'Stopped', body: 'Open it' };
const MESSAGE = { id: 'chat:1', channel: 'messages', title: 'Priya Nair', body: 'New message' };
const TAP = { type: EventType.PRESS, detail: { notification: { id: 'alarm:1' } } };

const notifier = createNotifier();

async function posted(notice) {
  await notifier.show(notice);
  return native.displayNotification.mock.lastCall[0];
}

async function channelOf(notice) {
  await notifier.show(notice);
  return native.createChannel.mock.lastCall[0];
}

function nextPress() {
  return new Promise((resolve) => {
    const stop = notifier.onPress((press) => {
      stop();
      resolve(press);
    });
  });
}

test('a removal waits for the posting before it', async () => {
  const order = [];
  native.displayNotification.mockImplementationOnce(async () => {
    await new Promise(setImmediate);
    order.push('shown');
  });
  native.cancelNotification.mockImplementationOnce(async () => order.push('removed'));

  await Promise.all([notifier.show(ALARM), notifier.remove(ALARM.id)]);

  expect(order).toEqual(['shown', 'removed']);
});

test('a refused notification does not hold up the next', async () => {
  native.displayNotification.mockRejectedValueOnce(new Error('Not granted'));

  await expect(notifier.show(ALARM)).rejects.toThrow('Not granted');

  expect(await posted(MESSAGE)).toMatchObject({ title: 'Priya Nair' });
});

test('a notice for later is left with the system as an alarm that fires in Doze', async () => {
  const before = Date.now();

  await notifier.showLater(WATCHDOG, 120_000);

  const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
  expect(notification.id).toBe('watchdog');
  expect(trigger.timestamp).toBeGreaterThanOrEqual(before + 120_000);
  expect(trigger.timestamp).toBeLessThanOrEqual(Date.now() + 120_000);
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE });
});

test('removing all but one covers what is shown and what is still to come', async () => {
  native.getDisplayedNotifications.mockResolvedValueOnce([{ id: 'alarm:1' }, { id: 'kept' }]);
  native.getTriggerNotificationIds.mockResolvedValueOnce(['watchdog']);

  await notifier.removeAllBut('kept');

  expect(native.cancelNotification.mock.calls).toEqual([['alarm:1'], ['watchdog']]);
});

test('a tap is reported while the app is on screen', async () => {
  const press = nextPress();

  DeviceEventEmitter.emit(EVENT, TAP);

  expect(await press).toEqual({ noticeId: 'alarm:1', action: 'open' });
});

test('the tap that launched the app is reported', async () => {
  native.getInitialNotification.mockResolvedValueOnce(TAP.detail);

  expect(await nextPress()).toEqual({ noticeId: 'alarm:1', action: 'open' });
});

test('a delivery is not taken for a tap', () => {
  const handler = jest.fn();
  const stop = notifier.onPress(handler);

  DeviceEventEmitter.emit(EVENT, { ...TAP, type: EventType.DELIVERED });
  stop();

  expect(handler).not.toHaveBeenCalled();
});

on('android', () => {
  test('an alarm takes its type colour, lights the screen and stays when tapped', async () => {
    expect((await posted(ALARM)).android).toMatchObject({
      channelId: 'alarms-v1',
      category: 'alarm',
      color: '#EA580C',
      smallIcon: 'notification_icon',
      lightUpScreen: true,
      autoCancel: false,
      pressAction: { launchActivity: 'default' },
    });
  });

  test('the alarm channel is of high importance, and leaves the sound to the tone', async () => {
    const channel = await channelOf(ALARM);

    expect(channel).toMatchObject({ name: 'Alarms', importance: AndroidImportance.HIGH });
    expect(channel.sound).toBeUndefined();
  });

  test("the watchdog's channel sounds by itself", async () => {
    expect(await channelOf(WATCHDOG)).toMatchObject({ id: 'stopped-v1', sound: 'warning' });
  });

  test("a message's channel has the soft tone", async () => {
    expect(await channelOf(MESSAGE)).toMatchObject({ id: 'messages-v1', sound: 'soft' });
  });

  test('text is not read as HTML', async () => {
    const { title } = await posted({ ...ALARM, title: 'Bath <A> & B' });

    expect(title).toBe('Bath &lt;A> &amp; B');
  });

  test('the button on an alarm hushes it from a locked phone', async () => {
    const [{ pressAction }] = (await posted(ALARM)).android.actions;
    const press = nextPress();

    AppRegistry.startHeadlessTask(1, EVENT, {
      type: EventType.ACTION_PRESS,
      detail: { ...TAP.detail, pressAction },
    });

    expect(pressAction.launchActivity).toBeUndefined();
    expect(await press).toEqual({ noticeId: 'alarm:1', action: 'hush' });
  });

  test('a blocked alarm channel is reported', async () => {
    native.isChannelBlocked.mockImplementationOnce(async (id) => id === 'alarms-v1');

    expect(await notifier.isAlarmChannelOff()).toBe(true);
  });

  test("the alarm channel's own page of Settings can be opened", async () => {
    await notifier.openAlarmChannelSettings();

    expect(native.openNotificationSettings).toHaveBeenCalledWith('alarms-v1');
  });
});

on('ios', () => {
  test('an alarm is time-sensitive, and leaves the sound to the tone', async () => {
    const { ios } = await posted(ALARM);

    expect(ios.interruptionLevel).toBe('timeSensitive');
    expect(ios.sound).toBeUndefined();
  });

  test('the watchdog sounds by itself', async () => {
    expect((await posted(WATCHDOG)).ios.sound).toBe('warning.wav');
  });

  test('text is left as it is', async () => {
    expect((await posted({ ...ALARM, title: 'Bath <A> & B' })).title).toBe('Bath <A> & B');
  });

  test('a tap is reported while the app is coming back to the screen', async () => {
    const press = nextPress();

    DeviceEventEmitter.emit(`${EVENT}-background`, TAP);

    expect(await press).toEqual({ noticeId: 'alarm:1', action: 'open' });
  });

  test("Settings opens at the app's own page", async () => {
    await notifier.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
