import { eventually } from '@test/harness/waiting';

import { usePocket } from './pocket';

const { server, phone, pass, raise } = usePocket();

const warningsSounded = () => phone.device.sounder.warnings;

beforeEach(() => phone.signIn());

describe('a lost link', () => {
  beforeEach(() => phone.loseLink());

  test('gets a notification and a sound after 30 s', async () => {
    await pass({ seconds: 30 });

    expect(phone.titles()).toEqual(['Disconnected – alarms may be missing']);
    expect(warningsSounded()).toBe(1);
  });

  test('stays quiet through two short dead spots', async () => {
    await pass({ seconds: 16 });
    await phone.regainLink();
    await phone.loseLink();
    await pass({ seconds: 16 });

    expect(warningsSounded()).toBe(0);
  });

  test('sounds again every five minutes', async () => {
    for (const minutes of [1, 2, 2]) await pass({ minutes });

    expect(warningsSounded()).toBe(2);
  });

  test('takes its notification down when it returns', async () => {
    await pass({ seconds: 30 });

    await phone.regainLink();

    expect(phone.titles()).toEqual([]);
  });
});

describe('a silent call system', () => {
  beforeEach(async () => {
    await server.callSystem.putFacility({ callSystemSilenceSeconds: 90 });
    await pass({ seconds: 91 });
    await phone.services.refresh();
  });

  test('gets a notification and a sound', () => {
    expect(phone.titles()).toEqual(['Call system not responding – alarms may be missing']);
    expect(warningsSounded()).toBe(1);
  });

  test('takes its notification down with the next heartbeat', async () => {
    await server.callSystem.heartbeat();

    await eventually(() => expect(phone.titles()).toEqual([]));
  });
});

describe('the end of the shift', () => {
  test('is warned of 15 minutes ahead', async () => {
    await pass({ hours: 7, minutes: 44 });
    expect(phone.titles()).toEqual([]);

    await pass({ minutes: 1 });

    expect(phone.titles()).toEqual(['Your shift ends soon']);
    expect(warningsSounded()).toBe(1);
  });

  test('is not warned of at sign-in by a phone whose clock is a day fast', async () => {
    await phone.services.account.signOut();
    const { clock } = phone.services.stores;
    clock.setState({ offsetMs: clock.getState().offsetMs + 86_400_000 });

    await phone.signIn();

    expect(warningsSounded()).toBe(0);
  });

  test('is no longer warned of after a renewal', async () => {
    await pass({ hours: 7, minutes: 50 });

    await phone.signIn();

    expect(phone.titles()).toEqual([]);
  });

  test('says that alarms have stopped', async () => {
    await pass({ hours: 8 });

    await eventually(() => expect(phone.titles()).toEqual(['Alarms have stopped']));
  });

  test('says so on a phone with no link too', async () => {
    await phone.loseLink();

    await pass({ hours: 8 });

    await eventually(() => expect(phone.titles()).toEqual(['Alarms have stopped']));
  });
});

describe('a sign-out made elsewhere', () => {
  beforeEach(async () => {
    await raise();
    await (await server.signIn('jo')).signOut();
    await eventually(() => expect(phone.services.stores.session.getState().shift).toBeNull());
  });

  test('leaves one notification, with a sound, that alarms have stopped', () => {
    expect(phone.titles()).toEqual(['Alarms have stopped']);
    expect(warningsSounded()).toBe(1);
  });

  test('keeps that notification through a new launch', () => {
    phone.launch();

    expect(phone.titles()).toEqual(['Alarms have stopped']);
  });

  test('loses that notification at the next sign-in', async () => {
    await phone.signIn('tomas');

    expect(phone.titles()).toEqual([]);
  });
});

test("this phone's own Sign out clears its notifications without a sound", async () => {
  await raise();

  await phone.services.account.signOut();

  expect(phone.titles()).toEqual([]);
  expect(warningsSounded()).toBe(0);
});
