import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../key-value-store';

const KEY_NAME = 'storageKey';

/** MMKV takes its key as text of at most 32 bytes, which is what 24 bytes come to in Base64. */
const randomKey = () => btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));

export function createStorage(secrets: KeyValueStore): KeyValueStore {
  let encryptionKey = secrets.getItem(KEY_NAME);
  if (!encryptionKey) {
    encryptionKey = randomKey();
    secrets.setItem(KEY_NAME, encryptionKey);
  }

  const mmkv = createMMKV({ id: 'domelight', encryptionKey, encryptionType: 'AES-256' });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
  };
}
