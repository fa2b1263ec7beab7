import '../global.css';
import '@/translations';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Device } from '@/device/device';
import { startServices } from '@/services';

import { Root } from './root';

/** What an entry point calls, with the phone that the app is to run on. */
export function start(device: Device) {
  void preventAutoHideAsync();
  const services = startServices(device);
  const routes = require.context('./app');
  registerRootComponent(() => <Root services={services} routes={routes} />);
  return services;
}
