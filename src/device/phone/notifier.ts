import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  type Event,
  type EventDetail,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { takeTurns } from '@/lib/take-turns';

import type { Notifier, Press } from '../notifier';
import { androidChannel, channelId, HUSH_ACTION, toNotification } from './notification-payload';

function onPress(handler: (press: Press) => void) {
  function report({ notification, pressAction }: EventDetail) {
    const action = pressAction?.id === HUSH_ACTION ? 'hush' : 'open';
    if (notification?.id) handler({ noticeId: notification.id, action });
  }

  async function hear({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) report(detail);
  }

  notifee.onBackgroundEvent(hear);
  void notifee.getInitialNotification().then((launch) => launch && report(launch));
  return notifee.onForegroundEvent(hear);
}

export function createNotifier(): Notifier {
  // The library works on a pool of threads, where a removal could overtake what it removes.
  const inTurn = takeTurns();

  return {
    show: (notice) =>
      inTurn(async () => {
        await notifee.createChannel(androidChannel(notice.channel));
        await notifee.displayNotification(toNotification(notice));
      }),

    showLater: (notice, delayMs) =>
      inTurn(async () => {
        await notifee.createChannel(androidChannel(notice.channel));
        await notifee.createTriggerNotification(toNotification(notice), {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        });
      }),

    remove: (id) => inTurn(() => notifee.cancelNotification(id)),

    removeAllBut: (keptId) =>
      inTurn(async () => {
        const shown = await notifee.getDisplayedNotifications();
        const toCome = await notifee.getTriggerNotificationIds();
        for (const id of [...shown.map((each) => each.id), ...toCome]) {
          if (id && id !== keptId) await notifee.cancelNotification(id);
        }
      }),

    onPress,
    isAlarmChannelOff: () => notifee.isChannelBlocked(channelId('alarms')),
    openAlarmChannelSettings: () => notifee.openNotificationSettings(channelId('alarms')),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
