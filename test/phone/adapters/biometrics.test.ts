import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import { biometrics } from '@/device/phone/biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const WORDS = { prompt: 'Unlock Domelight', cancel: 'Cancel' };

test.each([
  { hasSensor: true, isEnrolled: true, support: 'ready' },
  { hasSensor: true, isEnrolled: false, support: 'notEnrolled' },
  { hasSensor: false, isEnrolled: false, support: 'noSensor' },
])('support is $support', async ({ hasSensor, isEnrolled, support }) => {
  hasHardwareAsync.mockResolvedValue(hasSensor);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.support()).toBe(support);
});

test('a recognised finger or face passes', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.check(WORDS)).toBe('passed');
});

test("the phone's shared passcode is not offered", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.check(WORDS);

  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    promptMessage: 'Unlock Domelight',
    cancelLabel: 'Cancel',
    disableDeviceFallback: true,
  });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['not_enrolled', 'notEnrolled'],
  ['not_available', 'noSensor'],
  ['authentication_failed', 'failed'],
  ['unknown: -1004, User interaction required', 'failed'],
])('the error %s is %s', async (error, outcome) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.check(WORDS)).toBe(outcome);
});
