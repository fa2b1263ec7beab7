import { openTab, screen, shows, tap, useApp } from './support';

const { server, app } = useApp();

async function openSettings() {
  await app.signIn();
  await openTab('Settings');
  await shows('Will alarms reach me?');
}

test('a phone that is ready says so on every line', async () => {
  await openSettings();

  await shows('Server connected');
  await shows('Call system responding');
  await shows('Phone registered');
  await shows('Notifications allowed');
  await shows('Alarm notifications on');
  await shows('Running in the background');
  await shows('Battery use unrestricted');
});

test('with no link, the call system is not said to be responding', async () => {
  await openSettings();

  await app.loseLink();

  await shows('Not connected');
  await shows('Call system not checked');
});

test('a silent call system says whom to tell', async () => {
  await server.callSystem.putFacility({ callSystemSilenceSeconds: 90 });
  await server.advance({ seconds: 91 });

  await openSettings();

  await shows('Tell the charge nurse');
});

test("battery saving has a button that opens the phone's page for it", async () => {
  app.device.settings.isBatteryLimited = true;
  await app.signIn();
  await tap('Not now');
  await openTab('Settings');
  await shows('Battery saver may delay alarms');

  await tap('Fix');

  expect(app.device.settings.opened).toEqual(['battery']);
});

test('a failed registration shows until it succeeds', async () => {
  const register = jest.spyOn(app.device.push, 'register').mockRejectedValue(new Error('No token'));
  await openSettings();
  await shows('Phone not registered');

  register.mockRestore();

  await shows('Phone registered');
});

test('a phone that suspends the app says that it rings only while open', async () => {
  app.device.standby.worksWhenClosed = false;

  await openSettings();

  await shows('Rings only while open');
  expect(screen.queryByText('Running in the background')).toBeNull();
});

test('Test rings as an alarm does', async () => {
  const ring = jest.spyOn(app.device.sounder, 'ring');
  await openSettings();

  await tap('Test');

  expect(ring).toHaveBeenCalledWith('urgent');
  expect(app.device.notifier.history).toMatchObject([{ channel: 'alarms' }]);
});

test('a tone that does not play puts up a banner', async () => {
  jest.spyOn(app.device.sounder, 'ring').mockRejectedValue(new Error('No such resource'));
  await app.signIn();

  await server.callSystem.raise();

  await shows('The alarm tone did not play – restart the phone');
});

test('a tone that does not play is reported', async () => {
  jest.spyOn(app.device.sounder, 'ring').mockRejectedValue(new Error('No such resource'));
  await openSettings();

  await tap('Test');

  await shows('It did not play. Restart the phone.');
});
