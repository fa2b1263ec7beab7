import '@test/fakes/fake-native-ringing';

import * as SecureStore from 'expo-secure-store';
import { NativeModules, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { AuthorizationStatus } from 'react-native-notify-kit';

import { createPhoneDevice } from '@/device/phone-device';

const mockKeychain = new Map();
const mockFile = new Map();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItem: jest.fn((key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: (key) => Promise.resolve().then(() => mockKeychain.delete(key)),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({
    getString: (key) => mockFile.get(key),
    set: (key, value) => mockFile.set(key, value),
    remove: (key) => mockFile.delete(key),
  })),
}));

const { NotifeeApiModule: native } = NativeModules;

function newInstall() {
  mockKeychain.clear();
  mockFile.clear();
  return createPhoneDevice();
}

test('the phone does not allow HTTP', () => {
  expect(newInstall().allowsHttp).toBe(false);
});

test('only Android claims to work when the app is closed', () => {
  expect(newInstall().standby.worksWhenClosed).toBe(Platform.OS === 'android');
});

describe('secrets', () => {
  test('can be read while the phone is locked, and never leave it', () => {
    newInstall().secrets.setItem('token', 'abc');

    expect(SecureStore.setItem).toHaveBeenLastCalledWith('token', 'abc', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  test('are gone as soon as they are removed', () => {
    const { secrets } = newInstall();
    secrets.setItem('token', 'abc');

    secrets.removeItem('token');

    expect(secrets.getItem('token')).toBeNull();
  });

  test('keep a value that is set straight after a removal', async () => {
    const { secrets } = newInstall();

    secrets.removeItem('token');
    secrets.setItem('token', 'next');
    await new Promise(setImmediate);

    expect(secrets.getItem('token')).toBe('next');
  });
});

describe('storage', () => {
  const keysUsed = () => createMMKV.mock.calls.map(([{ encryptionKey }]) => encryptionKey);

  test('is encrypted under the longest key that MMKV takes', () => {
    newInstall();

    expect(createMMKV.mock.lastCall[0].encryptionType).toBe('AES-256');
    expect(Buffer.byteLength(keysUsed()[0])).toBe(32);
  });

  test('has the same key at the next launch', () => {
    newInstall();
    createPhoneDevice();

    expect(keysUsed()[1]).toBe(keysUsed()[0]);
  });

  test('has another key on another phone', () => {
    newInstall();
    newInstall();

    expect(keysUsed()[1]).not.toBe(keysUsed()[0]);
  });

  test('answers null for what has been removed', () => {
    const { storage } = newInstall();
    storage.setItem('draft', 'text');

    storage.removeItem('draft');

    expect(storage.getItem('draft')).toBeNull();
  });
});

describe('the push service', () => {
  test('has one token for the install, whoever signs in', async () => {
    const first = await newInstall().push.register('jo');

    expect(await createPhoneDevice().push.register('priya')).toBe(first);
  });

  test('has another token on another phone', async () => {
    const first = await newInstall().push.register('jo');

    expect(await newInstall().push.register('jo')).not.toBe(first);
  });

  test('hands pushes on only while it is registered', async () => {
    const { push } = newInstall();
    const received = [];
    push.onReceive(({ alarmId }) => received.push(alarmId));

    await push.register('jo');
    push.deliver({ alarmId: 'during', reason: 'raised' });
    await push.unregister();
    push.deliver({ alarmId: 'after', reason: 'raised' });

    expect(received).toEqual(['during']);
  });

  test.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
    ['PROVISIONAL', 'denied'],
    ['NOT_DETERMINED', 'notAsked'],
  ])('reads the permission %s as %s', async (status, permission) => {
    native.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await newInstall().push.permission()).toBe(permission);
  });

  test("asks for permission with the phone's own question", async () => {
    await newInstall().push.requestPermission();

    expect(native.requestPermission).toHaveBeenCalled();
  });
});
