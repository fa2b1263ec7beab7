/* eslint-disable @typescript-eslint/no-require-imports -- each device throws if loaded on the other */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import type { Device } from '@/device/device';
import { start } from '@/start';

/** A browser gets stand-ins. A development build gets the real phone, so ringing can be tried. */
function createDevice(): Device {
  if (Platform.OS !== 'web') return require('@/device/phone-device').createPhoneDevice();
  require('../preview/browser-mends');
  return require('../preview/stand-in-device').createStandInDevice();
}

const { session } = start({ ...createDevice(), allowsHttp: true }).stores;

// `npm run dev` says where its server is, so that a newcomer need not type it.
const address = process.env.EXPO_PUBLIC_DEV_SERVER_URL;
if (address && !session.getState().address) session.setState({ address });
