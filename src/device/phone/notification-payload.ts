import { t } from 'i18next';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import type { Channel, Notice } from '../notifier';
import type { Tone } from '../sounder';

/** The drawable that app.config.ts has made. */
export const SMALL_ICON = 'notification_icon';
export const APP_COLOR = '#1E293B';
export const HUSH_ACTION = 'hush';

/** Android fixes a channel's sound and importance when it is made. To change them, raise this. */
const CHANNEL_VERSION = 1;

export const channelId = (channel: Channel) => `${channel}-v${CHANNEL_VERSION}`;

/** A pressing notification gets past Do Not Disturb or a Focus, and lights the screen. */
const CHANNELS: Record<Channel, { isPressing: boolean; tone?: Tone }> = {
  alarms: { isPressing: true },
  warnings: { isPressing: true },
  stopped: { isPressing: true, tone: 'warning' },
  messages: { isPressing: false, tone: 'soft' },
  reminders: { isPressing: false, tone: 'soft' },
};

export const androidChannel = (channel: Channel): AndroidChannel => ({
  id: channelId(channel),
  name: t(`ringing.channels.${channel}`),
  importance: CHANNELS[channel].isPressing ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  sound: CHANNELS[channel].tone,
});

/** On Android the library reads text as HTML, and would drop the end of "Battery <low>". */
const asText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** An alarm's notification stays for as long as the alarm calls, even once it has been tapped. */
const whileCalling = (): NotificationAndroid => ({
  ongoing: true,
  autoCancel: false,
  actions: [{ title: t('ringing.hush.forAMinute'), pressAction: { id: HUSH_ACTION } }],
});

export function toNotification({ id, channel, title, body, color }: Notice): Notification {
  const { isPressing, tone } = CHANNELS[channel];
  return {
    id,
    title: asText(title),
    body: asText(body),
    android: {
      channelId: channelId(channel),
      // Android 7 has no channels, and takes the sound from here.
      sound: tone,
      smallIcon: SMALL_ICON,
      color: color ?? APP_COLOR,
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      ...(isPressing && { category: AndroidCategory.ALARM, lightUpScreen: true }),
      ...(channel === 'alarms' && whileCalling()),
    },
    ios: {
      interruptionLevel: isPressing ? 'timeSensitive' : 'active',
      ...(tone && { sound: `${tone}.wav` }),
    },
  };
}
