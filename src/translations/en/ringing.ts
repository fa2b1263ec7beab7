import { banners } from './common';

export const ringing = {
  permissionBanner: 'Alarms will not reach you when the app is closed',
  fix: 'Fix',

  channels: {
    alarms: 'Alarms',
    warnings: 'Connection and shift warnings',
    stopped: 'Domelight has stopped',
    messages: 'Messages',
    reminders: 'Reminders to complete',
    standby: 'Standing by for alarms',
  },

  standing: {
    purpose: 'Keeps Domelight connected while you are signed in',
    connecting: 'Connecting…',
    listening: 'Connected – listening for alarms',
    noAlarms: 'Connected – no alarms are assigned to you',
    signedInAs: 'Signed in as {{name}}',
  },

  escalated: 'Escalated',

  complete: {
    title: 'Finished? {{place}}',
    body: 'The encounter has run for {{minutes}} minutes. Tap to complete it.',
  },

  message_one: 'New message',
  message_other: '{{count}} new messages',

  notices: {
    test: { title: 'Sound test', body: 'This is how an urgent alarm reaches you.' },
    linkLost: {
      title: banners.disconnected,
      body: 'Check the Wi-Fi. Domelight keeps trying.',
    },
    callSystemSilent: {
      title: banners.callSystemSilent,
      body: 'Tell the charge nurse, and check on your residents.',
    },
    shiftEnding: {
      title: 'Your shift ends soon',
      body: 'Alarms stop when it does. Open Domelight to stay signed in.',
    },
    signInEnded: {
      title: 'Alarms have stopped',
      body: 'You were signed out. Sign in again to receive alarms.',
    },
    shiftOver: {
      title: 'Alarms have stopped',
      body: 'Your shift has ended. Sign in again to receive alarms.',
    },
    paused: {
      title: 'Alarms are paused until you open Domelight',
      body: 'An iPhone rings only while Domelight is on its screen.',
    },
    watchdog: {
      title: 'Domelight has stopped – alarms will not reach you',
      body: 'Tap to open it again.',
    },
  },

  hush: {
    label: 'Hush',
    forAMinute: 'Hush for a minute',
    hushed: 'Hushed',
  },

  prompt: {
    notifications: {
      title: 'Let alarms reach you',
      body: 'Domelight needs notifications to show you where help is needed, and to warn you if alarms stop.',
      action: 'Allow notifications',
    },
    battery: {
      title: 'Keep ringing in your pocket',
      body: 'Battery saving can stop Domelight while the screen is off. In the list that opens, show all apps, choose Domelight and let it run unrestricted.',
      action: 'Open battery settings',
    },
    later: 'Not now',
  },

  readiness: {
    title: 'Will alarms reach me?',
    link: {
      ok: 'Server connected',
      pending: 'Connecting…',
      failed: 'Not connected',
      advice: 'Check the Wi-Fi',
    },
    callSystem: {
      ok: 'Call system responding',
      pending: 'Call system not checked',
      failed: 'Call system silent',
      advice: 'Tell the charge nurse',
    },
    registration: {
      ok: 'Phone registered',
      pending: 'Phone not yet registered',
      failed: 'Phone not registered',
      advice: 'Domelight keeps trying',
    },
    permission: {
      ok: 'Notifications allowed',
      pending: 'Notifications not checked',
      failed: 'Notifications are off',
      advice: 'Allow them for Domelight',
    },
    channel: {
      ok: 'Alarm notifications on',
      pending: 'Alarm notifications not checked',
      failed: 'Alarm notifications off',
      advice: 'Turn “Alarms” back on',
    },
    standby: {
      ok: 'Running in the background',
      pending: 'Starting in the background',
      failed: 'Not running in the background',
      advice: 'Keep Domelight open',
    },
    battery: {
      ok: 'Battery use unrestricted',
      pending: 'Battery use not checked',
      failed: 'Battery saver may delay alarms',
      advice: 'Choose Unrestricted',
    },
    onlyWhileOpen: {
      title: 'Rings only while open',
      body: 'An iPhone pauses alarms when it is locked or shows another app',
    },
    sound: {
      title: 'Notification sound',
      failed: 'It did not play. Restart the phone.',
      test: 'Test',
    },
    retry: 'Retry',
  },
} as const;
