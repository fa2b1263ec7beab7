import { setAppState } from '@test/fakes/fake-app-state';

import { openTab, screen, shows, stopsShowing, tap, useApp } from './support';

const { server, app } = useApp();

const BANNER = 'Alarms will not reach you when the app is closed';
const QUESTION = 'Let alarms reach you';

function changeInPhoneSettings(change) {
  setAppState('background');
  Object.assign(app.device.settings, change);
  setAppState('active');
}

test('a phone that allows everything gets neither banner nor question', async () => {
  await app.signIn();
  await shows('No active alarms in your zones');

  expect(screen.queryByText(BANNER)).toBeNull();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

describe('the red banner', () => {
  test('follows the user from screen to screen while notifications are denied', async () => {
    app.device.settings.permission = 'denied';
    await app.signIn();
    await shows(BANNER);

    await openTab('Directory');
    await shows('Priya Nair');

    await shows(BANNER);
  });

  test('is brought up to date whenever the app returns to the screen', async () => {
    await app.signIn();

    changeInPhoneSettings({ permission: 'denied' });
    await shows(BANNER);

    changeInPhoneSettings({ permission: 'granted' });
    await stopsShowing(BANNER);
  });

  test.each([
    ['notifications', { permission: 'denied' }],
    ['alarmChannel', { isAlarmChannelOff: true }],
  ])("leads to the phone's %s page when that is at fault", async (page, fault) => {
    Object.assign(app.device.settings, fault);
    await app.signIn();

    await tap('Fix');

    expect(app.device.settings.opened).toEqual([page]);
  });

  test('shows until a refused service has been started', async () => {
    app.device.standby.isRefused = true;
    await app.signIn();
    await shows(BANNER);

    app.device.standby.isRefused = false;
    await tap('Fix');

    await stopsShowing(BANNER);
    expect(app.device.standby.isRunning).toBe(true);
  });

  test('always shows, with nothing to fix, on a phone that suspends the app', async () => {
    app.device.standby.worksWhenClosed = false;

    await app.signIn();

    await shows(BANNER);
    expect(screen.queryByText('Fix')).toBeNull();
  });
});

describe('the question after sign-in', () => {
  beforeEach(() => {
    app.device.settings.permission = 'notAsked';
  });

  test("says why before the phone's own is asked", async () => {
    await app.signIn();
    await shows(/needs notifications to show you where help is needed/);
    expect(app.device.settings.permission).toBe('notAsked');

    await tap('Allow notifications');

    await stopsShowing(QUESTION);
    expect(app.device.settings.permission).toBe('granted');
  });

  test.each(['Not now', 'Allow notifications'])(
    'leaves the banner up when "%s" ends in no permission',
    async (answer) => {
      app.device.settings.answerWhenAsked = 'denied';
      await app.signIn();

      await tap(answer);

      await stopsShowing(QUESTION);
      await shows(BANNER);
    },
  );

  test('goes on to battery saving when that is on', async () => {
    app.device.settings.isBatteryLimited = true;
    await app.signIn();

    await tap('Allow notifications');
    await tap('Open battery settings');

    expect(app.device.settings.opened).toEqual(['battery']);
  });

  test('does not take the place of an open sheet', async () => {
    const alarm = await server.callSystem.raise();
    await app.signIn();
    await tap('Staff assist');

    await server.callSystem.cancel(alarm.id);

    await screen.findByText('No active alarms in your zones', { includeHiddenElements: true });
    await shows('Where');
  });

  test('waits until no alarm is calling', async () => {
    const alarm = await server.callSystem.raise();
    await app.signIn();
    await shows('Apt 104');
    expect(screen.queryByText(QUESTION)).toBeNull();

    await server.callSystem.cancel(alarm.id);

    await shows(QUESTION);
  });
});
