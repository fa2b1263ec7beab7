import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store';

import type { KeyValueStore } from '../key-value-store';

// By default an iPhone's keychain cannot be read while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStore = {
  getItem: (key) => getItem(key, OPTIONS) || null,
  setItem: (key, value) => setItem(key, value, OPTIONS),
  // The library deletes only asynchronously, which could erase the next sign-in's token.
  removeItem: (key) => setItem(key, '', OPTIONS),
};
