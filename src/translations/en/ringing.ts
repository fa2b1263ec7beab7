export const ringing = {
  permissionBanner: 'Alarms will not reach you when the app is closed',
} as const;
