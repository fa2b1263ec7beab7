import { cleanupAsync } from '@testing-library/react-native';

import { screen, shows, tap, useApp, waitFor } from './support';

const { server, app } = useApp();

async function notified(noticeId) {
  await waitFor(() => expect(app.device.notifier.shown.has(noticeId)).toBe(true));
  return noticeId;
}

const raise = async () => notified(`alarm:${(await server.callSystem.raise()).id}`);

const showsAlarmDetail = () => shows('Raised');

beforeEach(() => app.signIn());

test("a tapped alarm's notification opens the alarm", async () => {
  app.device.notifier.press(await raise());

  await showsAlarmDetail();
});

test('it opens the alarm after the app was swiped away', async () => {
  await cleanupAsync();

  app.device.notifier.press(await raise());
  await app.openScreens();

  await showsAlarmDetail();
});

test('it opens the alarm from a cold start, with the list behind it', async () => {
  const noticeId = await raise();
  await app.kill();

  app.device.notifier.press(noticeId);
  await app.launch();

  await showsAlarmDetail();
  await tap('Back');
  expect(await screen.findByTestId('alarm-row')).toBeOnTheScreen();
});

test('it opens the alarm only once the biometric lock has been passed', async () => {
  app.services.stores.preferences.setState({ biometricUserId: 'jo' });
  app.device.biometrics.answer = 'failed';
  const noticeId = await raise();
  await app.kill();

  app.device.notifier.press(noticeId);
  await app.launch();
  await shows('Not recognised. Try again.');
  await waitFor(() => expect(app.device.sounder.playing).toBe('urgent'));
  expect(screen.queryByText(/Mei Tanaka/)).toBeNull();

  app.device.biometrics.answer = 'passed';
  await tap('Unlock');

  await showsAlarmDetail();
});

test("a tapped message's notification opens the chat", async () => {
  const priya = await server.signIn('priya');
  const { id } = await priya.openConversation(['jo']);
  await priya.send(id, 'Can you cover my break?');

  app.device.notifier.press(await notified(`chat:${id}`));

  await shows('Can you cover my break?');
  await shows('Messages are removed after 24 hours');
});
