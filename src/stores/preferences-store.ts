import type { KeyValueStore } from '@/device/key-value-store';

import { createSavedStore } from './saved-on-phone';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface PreferencesState {
  appearance: (typeof APPEARANCES)[number];
  /** Who turned biometric unlock on. It is off for anyone else who signs in on this phone. */
  biometricUserId: string | null;
}

export const createPreferencesStore = (storage: KeyValueStore) =>
  createSavedStore<PreferencesState>(
    { storage, name: 'preferences', fields: ['appearance', 'biometricUserId'] },
    () => ({ appearance: 'system', biometricUserId: null }),
  );
