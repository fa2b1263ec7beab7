import { setAppState } from '@test/fakes/fake-app-state';
import { eventually } from '@test/harness/waiting';

import { usePocket } from './pocket';

const { server, phone, pass, raise } = usePocket();

const health = () => phone.services.stores.readiness.getState().standby;

describe('the service', () => {
  test('runs from sign-in to sign-out', async () => {
    expect(phone.device.standby.isRunning).toBe(false);
    await phone.signIn();
    expect(phone.device.standby.isRunning).toBe(true);

    await phone.services.account.signOut();

    expect(phone.device.standby.isRunning).toBe(false);
  });

  test('holds no alarm back when it is refused', async () => {
    phone.device.standby.isRefused = true;
    await phone.signIn();

    await raise();

    expect(health()).toBe('failed');
    expect(phone.device.sounder.playing).toBe('urgent');
  });

  test('is tried again when the app comes to the screen', async () => {
    phone.device.standby.isRefused = true;
    await phone.signIn();

    phone.device.standby.isRefused = false;
    setAppState('active');

    await eventually(() => expect(health()).toBe('ok'));
  });

  test('is started again when the app wakes from being frozen', async () => {
    await phone.signIn();
    phone.device.standby.isRunning = false;

    await pass({ minutes: 2 });

    expect(phone.device.standby.isRunning).toBe(true);
  });
});

describe('the standing notification', () => {
  const says = (title) => eventually(() => expect(phone.device.standby.standing.title).toBe(title));

  beforeEach(() => phone.signIn());

  test('says who is listening', () => {
    expect(phone.device.standby.standing).toEqual({
      title: 'Connected – listening for alarms',
      body: 'Signed in as Jo Reyes',
    });
  });

  test('follows the link', async () => {
    await phone.loseLink();
    await says('Disconnected – alarms may be missing');

    await phone.regainLink();
    await says('Connected – listening for alarms');
  });

  test('says when the call system is silent', async () => {
    await server.callSystem.putFacility({ callSystemSilenceSeconds: 90 });

    await pass({ seconds: 91 });

    await says('Call system not responding – alarms may be missing');
  });

  test('promises nothing to a caregiver with no zones', async () => {
    await server.callSystem.putUser('jo', { zoneIds: [], password: undefined });

    await says('Connected – no alarms are assigned to you');
  });
});

describe('the watchdog', () => {
  const scheduled = () => phone.device.notifier.scheduled.get('watchdog');

  /** The system kills the app, and two minutes later shows what was left with it. */
  async function killAndFire() {
    phone.services.stop();
    await phone.device.notifier.show(scheduled());
    phone.device.notifier.scheduled.clear();
  }

  beforeEach(() => phone.signIn());

  test('is left with the system at sign-in', () => {
    expect(scheduled().title).toBe('Domelight has stopped – alarms will not reach you');
  });

  test('is put two minutes ahead every 30 s, even with no link', async () => {
    await phone.loseLink();
    const showLater = jest.spyOn(phone.device.notifier, 'showLater');

    await pass({ seconds: 30 });
    await pass({ seconds: 30 });

    expect(showLater.mock.calls.map(([, delayMs]) => delayMs)).toEqual([120_000, 120_000]);
  });

  test('is called off at sign-out', async () => {
    await phone.services.account.signOut();

    expect(scheduled()).toBeUndefined();
  });

  test('is taken down and set again once the app is back', async () => {
    await killAndFire();

    phone.launch();
    await eventually(() => expect(health()).toBe('ok'));

    expect(phone.titles()).toEqual([]);
    expect(scheduled()).toBeDefined();
  });

  test('stays up when the app is woken but may not run its service', async () => {
    await killAndFire();
    phone.device.standby.isRefused = true;

    phone.launch();
    await eventually(() => expect(health()).toBe('failed'));

    expect(phone.titles()).toEqual(['Domelight has stopped – alarms will not reach you']);
  });
});

describe('a phone that suspends the app', () => {
  beforeEach(async () => {
    phone.device.standby.worksWhenClosed = false;
    setAppState('active');
    await phone.signIn();
  });

  test('says that alarms are paused when the app leaves the screen', () => {
    setAppState('background');

    expect(phone.titles()).toEqual(['Alarms are paused until you open Domelight']);
  });

  test('says nothing under a system prompt', () => {
    setAppState('inactive');

    expect(phone.titles()).toEqual([]);
  });

  test('leaves word with the system for the end of the shift', () => {
    setAppState('background');

    const { title, dueAt } = phone.device.notifier.scheduled.get('shiftOver');
    expect(title).toBe('Alarms have stopped');
    expect((dueAt - Date.now()) / 3_600_000).toBeCloseTo(8, 1);
  });

  test('takes both back when the app returns', () => {
    setAppState('background');

    setAppState('active');

    expect(phone.titles()).toEqual([]);
    expect([...phone.device.notifier.scheduled.keys()]).toEqual(['watchdog']);
  });
});

test('a phone that keeps the app running does not say that alarms are paused', async () => {
  setAppState('active');
  await phone.signIn();

  setAppState('background');

  expect(phone.titles()).toEqual([]);
});
