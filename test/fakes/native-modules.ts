// The parts of libraries that need a real phone. Everything else runs as it does in the app.
import { getCalendars } from 'expo-localization';

import { setAppState } from './fake-app-state';
import { setTextScale } from './fake-display';

jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fake-network').netInfo);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../app.config').default,
  },
}));

jest.mock('expo-image', () => jest.requireActual('./fake-image'));

jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Nothing is laid out under Jest, so lists are told the sizes of a phone and of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

beforeEach(() => {
  setAppState('active');
  setTextScale(1);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
});
