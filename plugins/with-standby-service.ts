import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.WAKE_LOCK',
];

// Android 15 stops a `dataSync` service after six hours, which is mid-shift.
const SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'specialUse',
    'android:stopWithTask': 'false',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          "Receives residents' emergency calls from the building's own server during a shift",
      },
    },
  ],
};

/** react-native-background-actions declares its service with no type, and Android 14 needs one. */
const withStandbyService: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    application.service = [...(others ?? []), SERVICE];
    return mod;
  });

export default withStandbyService;
