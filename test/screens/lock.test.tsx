import { PASSWORD } from '@test/harness';

import { openTab, screen, shows, tap, type, useApp } from './support';

const { server, app } = useApp();

const LOCKED = 'Locked. Signed in as Jo Reyes.';
const CALM = 'No active alarms in your zones';

async function tapBiometricSwitch() {
  await app.signIn();
  await openTab('Settings');
  await tap(/^Biometric unlock/, { role: 'switch' });
}

async function turnLockOn() {
  await tapBiometricSwitch();
  await screen.findByRole('switch', { checked: true });
  app.device.biometrics.answer = 'cancelled';
}

test.each([
  ['noSensor', 'This phone has no fingerprint or face sensor'],
  ['notEnrolled', 'No fingerprint or face is set up on this phone'],
])('with %s the switch stays off, and says why', async (sensor, reason) => {
  app.device.biometrics.sensor = sensor;
  await tapBiometricSwitch();
  await shows(reason);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a later launch stays locked when the prompt is cancelled', async () => {
  await turnLockOn();
  await app.launch();
  await app.linkIs('current');
  await shows(LOCKED);
});

test('reopening the app after swiping it away is locked too', async () => {
  await turnLockOn();
  await app.openScreens();
  await shows(LOCKED);
});

test('a fingerprint unlocks', async () => {
  await turnLockOn();
  await app.launch();
  app.device.biometrics.answer = 'passed';
  await tap('Unlock');
  await shows(CALM);
});

test('a locked-out sensor is named', async () => {
  await turnLockOn();
  app.device.biometrics.answer = 'lockedOut';
  await app.launch();
  await shows('Too many attempts. The sensor is locked for now.');
});

test.each([
  ['the password unlocks', PASSWORD, CALM],
  ['a wrong password does not', 'not this', 'Wrong password'],
])('%s', async (_name, password, result) => {
  await turnLockOn();
  await app.launch();
  await tap('Use password');
  await type('Password', password);
  await tap('Unlock');
  await shows(result);
});

test('the lock screen counts the waiting alarms, and names no resident', async () => {
  await turnLockOn();
  await app.launch();
  await server.callSystem.raise();
  await shows('1 alarm waiting');
  expect(screen.queryByText(/Mei Tanaka/, { includeHiddenElements: true })).toBeNull();
});

test('a fresh sign-in is not asked for a fingerprint as well', async () => {
  await turnLockOn();
  await app.services.account.signOut();
  await app.submitSignIn();
  await shows(CALM);
});

test('the lock is off for the next caregiver', async () => {
  await turnLockOn();
  await app.services.account.signOut();
  await app.signIn('priya');
  await app.launch();
  await shows(CALM);
});

test('no password is kept on the phone', async () => {
  await turnLockOn();
  const { secrets, storage } = app.device;
  expect([...secrets.items.values(), ...storage.items.values()].join()).not.toContain(PASSWORD);
});
