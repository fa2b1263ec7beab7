import { AppRegistry, NativeModules } from 'react-native';

/*
 * The native halves of the ringing libraries. Their JavaScript stays real, so every call passes
 * the library's own validation. Import this before the adapter under test.
 */

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });
const resolving = (value?: unknown) => jest.fn().mockResolvedValue(value);

const nativeNotifications = {
  ...emitter(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: resolving(),
  displayNotification: resolving(),
  createTriggerNotification: resolving(),
  cancelNotification: resolving(),
  /** Android's way to cancel, recorded as iOS's. */
  cancelAllNotificationsWithIds: ([id]: string[]) => nativeNotifications.cancelNotification(id),
  getDisplayedNotifications: resolving([]),
  getTriggerNotificationIds: resolving([]),
  getInitialNotification: resolving(null),
  getNotificationSettings: resolving({ authorizationStatus: 1 }),
  requestPermission: resolving({ authorizationStatus: 1 }),
  isChannelBlocked: resolving(false),
  openNotificationSettings: resolving(),
  isBatteryOptimizationEnabled: resolving(true),
  openBatteryOptimizationSettings: resolving(),
};

const nativeService = {
  ...emitter(),
  start: jest.fn(async ({ taskName }) => {
    setImmediate(() => AppRegistry.startHeadlessTask(1, taskName, {}));
  }),
  updateNotification: resolving(),
  stop: resolving(),
};

const nativeSound = {
  ...emitter(),
  getDirectories: () => ({ MainBundlePath: '/Domelight.app' }),
  setCategory: jest.fn(),
  prepare: jest.fn((_file, _key, _options, loaded) => setImmediate(loaded, null, {})),
  setLooping: jest.fn(),
  setNumberOfLoops: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
};

const nativeVolume = {
  ...emitter(),
  getVolume: resolving({ volume: 1 }),
  setVolume: jest.fn(),
};

Object.assign(NativeModules, {
  NotifeeApiModule: nativeNotifications,
  RNBackgroundActions: nativeService,
  RNSound: nativeSound,
  VolumeManager: nativeVolume,
  VolumeManagerSilentListener: emitter(),
});

beforeEach(() => jest.clearAllMocks());
