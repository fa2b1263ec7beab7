export const ringing = {
  permissionBanner: 'Alarms will not reach you when the app is closed',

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

  alarm: {
    noLocation: 'No location given',
    from: '{{type}} from {{name}}',
    escalated: '{{what}} · Escalated',
  },

  complete: {
    title: 'Finished? {{place}}',
    body: 'The encounter has run for {{minutes}} minutes. Tap to complete it.',
  },

  message_one: 'New message',
  message_other: '{{count}} new messages',

  notices: {
    test: { title: 'Sound test', body: 'This is how an urgent alarm reaches you.' },
    linkLost: {
      title: 'Disconnected – alarms may be missing',
      body: 'Check the Wi-Fi. Domelight keeps trying.',
    },
    callSystemSilent: {
      title: 'Call system not responding – alarms may be missing',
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
  },
} as const;
