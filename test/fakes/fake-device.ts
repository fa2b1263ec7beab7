import type { BiometricOutcome, BiometricSupport } from '@/device/biometrics';

import { createFakeRinging } from './fake-ringing';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

function fakeStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => void items.set(key, value),
    removeItem: (key: string) => void items.delete(key),
  };
}

function fakeBiometrics() {
  const biometrics = {
    sensor: 'ready' as BiometricSupport,
    /** What comes of the next prompt, if the sensor is ready. */
    answer: 'passed' as BiometricOutcome,
    support: async () => biometrics.sensor,
    check: async () => (biometrics.sensor === 'ready' ? biometrics.answer : biometrics.sensor),
  };
  return biometrics;
}

/** A phone's hardware. Launching the app twice on the same one is a restart. */
export function createFakeDevice() {
  const storage = fakeStore();
  return {
    allowsHttp: true,
    secrets: fakeStore(),
    storage,
    biometrics: fakeBiometrics(),
    ...createFakeRinging(storage),
  };
}
