export const common = {
  appName: 'Domelight',
  you: 'you',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  tryAgain: 'Try again',
  loading: 'Loading',
  clearSearch: 'Clear search',
  fieldError: '{{label}} {{problem}}',
  length: '{{length}} / {{limit}}',
} as const;

export const tabs = {
  alarms: 'Alarms',
  messages: 'Messages',
  directory: 'Directory',
  settings: 'Settings',
  waiting: '{{count}} waiting',
  unread: '{{count}} unread',
} as const;

export const time = {
  seconds: '{{seconds}}s',
  minutes: '{{minutes}}m',
  minutesSeconds: '{{minutes}}m {{seconds}}s',
  hoursMinutes: '{{hours}}h {{minutes}}m',
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  yesterday: 'yesterday, {{time}}',
} as const;

export const errors = {
  offline: 'Disconnected – nothing was sent',
  unreachable: 'The server did not answer. Check whether it went through, then try again.',
  unavailable: 'The server is unavailable. Try again in a moment.',
  internal: 'Something went wrong. Try again.',
  not_domelight: 'Server unreachable. Something answers at that address, but it is not Domelight.',
  server_too_old: 'Server version too old. Ask your administrator to update it.',
} as const;

export const banners = {
  disconnected: 'Disconnected – alarms may be missing',
  callSystemSilent: 'Call system not responding – alarms may be missing',
  toneFailed: 'The alarm tone did not play – restart the phone',
  shiftEnding: 'Your shift ends at {{time}}, and alarms stop',
  renew: 'Renew',
} as const;

export const crash = {
  title: 'This screen has stopped',
  body: 'Alarms may be waiting. Reload to see them.',
  reload: 'Reload',
} as const;
