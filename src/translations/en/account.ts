export const address = {
  label: 'Server address',
  placeholder: 'calls.example.org',
  missing: 'is required',
  malformed: 'should look like calls.example.org',
  insecure: 'must use HTTPS, not http://',
} as const;

export const signIn = {
  subtitle: 'Sign in to start your shift',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  change: 'Change',
  changeAddress: 'Change the server address, now {{address}}',
  ended: 'Your sign-in has ended, and alarms have stopped. Sign in again to receive them.',
  errors: {
    unauthorized: 'Wrong username or password',
    unreachable:
      'Server unreachable. Check the Wi-Fi and the address. The phone may also not trust the server’s certificate.',
  },
} as const;

export const lock = {
  subtitle: 'Locked. Signed in as {{name}}.',
  prompt: 'Unlock Domelight',
  unlock: 'Unlock',
  usePassword: 'Use password',
  useBiometrics: 'Use fingerprint or face',
  outcome: {
    failed: 'Not recognised. Try again.',
    lockedOut: 'Too many attempts. The sensor is locked for now.',
    noSensor: 'This phone has no fingerprint or face sensor',
    notEnrolled: 'No fingerprint or face is set up on this phone',
  },
} as const;

export const renewal = {
  title: 'Start a new shift',
  body: 'Your duty, alarms and drafts stay as they are.',
  submit: 'Renew shift',
  wrongPassword: 'Wrong password',
  done: 'Shift renewed',
} as const;

export const signOut = {
  action: 'Sign out',
  question: 'Sign out?',
  body: 'Alarms stop, and your messages are cleared from this phone.',
  stay: 'Stay signed in',
  handedBack_one: 'This alarm will be handed back: {{alarms}}',
  handedBack_other: 'These alarms will be handed back: {{alarms}}',
  uncovered: 'Nobody else is signed in for {{zones}}',
  unsent_one: '{{count}} message has not been sent',
  unsent_other: '{{count}} messages have not been sent',
  serverNotTold:
    'Signed out on this phone, but the server could not be told. Coworkers may still see you as signed in.',
} as const;

export const settings = {
  shiftEnds: 'Shift ends {{time}}',
  thisPhone: 'This phone',
  biometricUnlock: 'Biometric unlock',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  about: 'About',
  appVersion: 'App version',
  serverVersion: 'Server version',
  unknownVersion: 'Unknown',
  changeServer: {
    title: 'Change server',
    body: 'Moving to another server signs you out and clears your messages from this phone.',
    submit: 'Sign out and switch',
    same: 'is the one in use',
  },
} as const;
