import { eventually } from '@test/harness/waiting';

import { usePocket } from './pocket';

const { server, phone, pass, raise } = usePocket();

const ROUTINE = { typeId: 'callButton' };

const playing = () => phone.device.sounder.playing;

describe('the phone rings', () => {
  beforeEach(() => phone.signIn());

  test.each([
    [1, 'urgent'],
    [2, 'urgent'],
    [3, 'routine'],
  ])('at priority %i with the %s tone', async (priority, tone) => {
    await raise({ priority });

    expect(playing()).toBe(tone);
  });

  test('urgently once a routine alarm escalates', async () => {
    await raise(ROUTINE);

    await pass({ minutes: 2 });

    await eventually(() => expect(playing()).toBe('urgent'));
  });

  test('for what is left when the most urgent alarm goes', async () => {
    await raise(ROUTINE);
    const urgent = await raise();
    expect(playing()).toBe('urgent');

    await phone.hears(server.callSystem.cancel(urgent.id));

    expect(playing()).toBe('routine');
  });

  test('for the alarms that it finds after a dead spot', async () => {
    await phone.loseLink();
    await server.callSystem.raise({ location: 'Apt 104' });
    await server.callSystem.raise({ location: 'Apt 112' });
    const mistake = await server.callSystem.raise({ location: 'Dining room' });
    await server.callSystem.cancel(mistake.id);

    await phone.regainLink();

    expect(playing()).toBe('urgent');
    expect(phone.titles()).toEqual(['Apt 104', 'Apt 112']);
  });

  test('for an alarm that it finds at launch', async () => {
    phone.services.stop();
    await server.callSystem.raise();

    phone.launch();

    await eventually(() => expect(playing()).toBe('urgent'));
  });

  test('on through a lost link', async () => {
    await raise();

    await phone.loseLink();

    expect(playing()).toBe('urgent');
  });

  test('again when a deferral ends', async () => {
    const alarm = await raise(ROUTINE);
    await phone.services.alarmActions.defer(alarm.id, { minutes: 5, reasonId: 'busy' });
    expect(playing()).toBeNull();

    await pass({ minutes: 5 });

    await eventually(() => expect(playing()).toBe('routine'));
  });

  test("for a coworker's staff assist only while on duty", async () => {
    const priya = await server.signIn('priya');
    await phone.hears((await priya.assist()).alarm);
    expect(playing()).toBeNull();

    await phone.services.stores.directory.getState().setDuty(true);

    expect(playing()).toBe('urgent');
  });
});

describe('the phone falls quiet', () => {
  let alarm;

  beforeEach(async () => {
    await phone.signIn();
    alarm = await raise();
    expect(playing()).toBe('urgent');
  });

  test('when a coworker accepts', async () => {
    const priya = await server.signIn('priya');

    await phone.hears(priya.accept(alarm.id));

    expect(playing()).toBeNull();
  });

  test('when the device is reset', async () => {
    await phone.hears(server.callSystem.reset(alarm.id));

    expect(playing()).toBeNull();
  });

  test('when the caregiver is moved to another zone', async () => {
    await server.callSystem.putUser('jo', { zoneIds: ['west'], password: undefined });

    await eventually(() => expect(playing()).toBeNull());
  });

  test('for good when the caregiver signs out with no link', async () => {
    await phone.loseLink();

    await phone.services.account.signOut();
    expect(playing()).toBeNull();
    phone.wifi.restore();
    phone.launch();
    await server.callSystem.raise();
    await phone.services.refresh();

    expect(playing()).toBeNull();
    expect(phone.titles()).toEqual([]);
  });
});

describe('the volume', () => {
  beforeEach(() => phone.signIn());

  test('is raised from nothing when an alarm rings', async () => {
    phone.device.sounder.level = 0;

    await raise();

    await eventually(() => expect(phone.device.sounder.level).toBe(0.5));
  });

  test('is left as it is when it can be heard', async () => {
    phone.device.sounder.level = 0.3;

    await raise();

    expect(phone.device.sounder.level).toBe(0.3);
  });
});

describe('the sound test', () => {
  beforeEach(() => phone.signIn());

  test("plays an alarm's tone, and posts on the alarm channel", () => {
    phone.services.ringing.testSound();

    expect(playing()).toBe('urgent');
    expect(phone.device.notifier.history).toMatchObject([
      { title: 'Sound test', channel: 'alarms' },
    ]);
  });

  test('ends by itself, and leaves a real alarm ringing', async () => {
    await raise(ROUTINE);
    phone.services.ringing.testSound();

    await pass({ seconds: 5 });

    expect(playing()).toBe('routine');
    expect(phone.titles()).toEqual(['Apt 104']);
  });
});

test('a tone that a phone call has cut short starts again', async () => {
  await phone.signIn();
  const { alarms } = phone.services.stores;
  await phone.loseLink();
  const alarm = await server.callSystem.raise();
  jest.useFakeTimers();
  alarms.getState().hear(alarm);

  phone.device.sounder.playing = null;
  jest.advanceTimersByTime(6000);
  jest.useRealTimers();

  expect(playing()).toBe('urgent');
});
