import { eventually } from '@test/harness/waiting';

import { usePocket } from './pocket';

const { server, phone, raise } = usePocket();

const registration = () => phone.services.stores.readiness.getState().registration;

async function expectPushes() {
  const { id } = await raise();
  await eventually(() => expect(phone.device.pushes).toEqual([{ alarmId: id, reason: 'raised' }]));
}

test('a phone gets pushes once it has signed in', async () => {
  await phone.signIn();

  await expectPushes();
});

test('a phone still gets pushes after its shift is renewed', async () => {
  await phone.signIn();
  const registerDevice = jest.spyOn(phone.services.api.users, 'registerDevice');

  await phone.signIn();
  await eventually(() => expect(registerDevice).toHaveBeenCalled());
  await registerDevice.mock.results[0].value;

  await expectPushes();
});

test('the next caregiver on a phone ends a sign-in that was left offline', async () => {
  const dana = await server.signIn('dana');
  await phone.signIn('jo');
  await phone.loseLink();
  await phone.services.account.signOut();
  phone.wifi.restore();

  await phone.signIn('priya');

  expect((await dana.users()).find(({ id }) => id === 'jo').presence).toBe('offline');
});

test('a failed registration is shown, and holds no alarm back', async () => {
  jest.spyOn(phone.device.push, 'register').mockRejectedValue(new Error('No token'));
  await phone.signIn();

  await raise();

  expect(registration()).toBe('failed');
  expect(phone.device.sounder.playing).toBe('urgent');
});

test('a failed registration is tried again until it succeeds', async () => {
  const failure = new Error('No token');
  jest
    .spyOn(phone.device.push, 'register')
    .mockRejectedValueOnce(failure)
    .mockRejectedValueOnce(failure);

  await phone.signIn();

  await eventually(() => expect(registration()).toBe('ok'));
  await expectPushes();
});

test('a push for an alarm that the phone has not heard of makes it look', async () => {
  await phone.signIn();
  phone.services.connection.liveSocket().off('alarm:new');

  await server.callSystem.raise();

  await eventually(() => expect(phone.device.sounder.playing).toBe('urgent'));
});

test('a push alone rings nothing', async () => {
  await phone.signIn();

  phone.device.push.deliver({ alarmId: 'long-gone', reason: 'raised' });
  await phone.services.refresh();

  expect(phone.device.sounder.playing).toBeNull();
});
