import { t } from 'i18next';

import type { Channel, Notice } from '@/device/notifier';

const CHANNELS = {
  test: 'alarms',
  linkLost: 'warnings',
  callSystemSilent: 'warnings',
  shiftEnding: 'warnings',
  signInEnded: 'warnings',
  paused: 'stopped',
  shiftOver: 'stopped',
  watchdog: 'stopped',
} satisfies Record<string, Channel>;

/** A notice whose words never change. */
export const fixedNotice = (id: keyof typeof CHANNELS): Notice => ({
  id,
  channel: CHANNELS[id],
  title: t(`ringing.notices.${id}.title`),
  body: t(`ringing.notices.${id}.body`),
});
