import type { Device } from '@/device/device';
import type { KeyValueStore } from '@/device/key-value-store';

import { createStandInRinging } from './stand-in-ringing';

/** Each tab, and each named frame in it, is a phone of its own. A reload is a later launch. */
function browserStore(area: string): KeyValueStore {
  const prefix = `${window.name}/${area}/`;
  return {
    getItem: (key) => sessionStorage.getItem(prefix + key),
    setItem: (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: (key) => sessionStorage.removeItem(prefix + key),
  };
}

export function createStandInDevice(): Device {
  const storage = browserStore('storage');
  return {
    allowsHttp: true,
    secrets: browserStore('secrets'),
    storage,
    biometrics: {
      support: async () => 'ready',
      async check({ prompt }) {
        // The dialog stops the page, so the screen behind it is given time to be drawn.
        await new Promise((resolve) => setTimeout(resolve, 300));
        return confirm(`${prompt}\n\nOK stands in for a fingerprint.`) ? 'passed' : 'cancelled';
      },
    },
    ...createStandInRinging(storage),
  };
}
