import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.domelight';
const SLATE = '#1E293B';

const config: ExpoConfig = {
  name: 'Domelight',
  slug: 'domelight',
  scheme: 'domelight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    // Lets an alarm's notification through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Domelight receives call alarms from your community's server on this network.",
    },
  },

  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: SLATE,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    'expo-secure-store',
    [
      'expo-local-authentication',
      { faceIDPermission: 'Domelight uses Face ID to unlock your shift without a password.' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: SLATE },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [
            {
              name: 'notification_icon',
              path: './assets/images/notification-icon.png',
              type: 'small',
            },
          ],
        },
      },
    ],
    './plugins/with-standby-service.ts',
    './plugins/with-network-security.ts',
    './plugins/with-tones.ts',
  ],
};

export default config;
