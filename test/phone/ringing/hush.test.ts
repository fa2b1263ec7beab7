import { PASSWORD } from '@test/harness';
import { eventually } from '@test/harness/waiting';

import { usePocket } from './pocket';

const { server, phone, pass, raise } = usePocket();

const ROUTINE = { typeId: 'callButton' };

const playing = () => phone.device.sounder.playing;

describe('Hush', () => {
  let alarm;

  beforeEach(async () => {
    await phone.signIn();
    alarm = await raise();
    phone.services.ringing.hush();
  });

  test('silences the present alarms for a minute', async () => {
    await pass({ seconds: 50 });
    expect(playing()).toBeNull();

    await pass({ seconds: 10 });

    expect(playing()).toBe('urgent');
  });

  test("leaves the alarm's notification up", () => {
    expect(phone.titles()).toEqual(['Apt 104']);
  });

  test('lets a new alarm ring through, with its own tone', async () => {
    await raise(ROUTINE);

    expect(playing()).toBe('routine');
  });

  test('still holds once that new alarm has gone', async () => {
    const next = await raise();

    await phone.hears(server.callSystem.cancel(next.id));

    expect(playing()).toBeNull();
  });

  test('lets an escalation ring through', async () => {
    await pass({ seconds: 110 });
    phone.services.ringing.hush();

    await pass({ seconds: 10 });

    await eventually(() => expect(playing()).toBe('urgent'));
  });

  test('lets an alarm that is handed back ring through', async () => {
    const priya = await server.signIn('priya');
    await priya.accept(alarm.id);

    await phone.hears(priya.handBack(alarm.id));

    expect(playing()).toBe('urgent');
  });

  test('does not last an hour when the clock is set back', async () => {
    await pass({ hours: -1 });

    expect(playing()).toBe('urgent');
  });

  test('can be pressed on the notification', async () => {
    const next = await raise();

    phone.device.notifier.press(`alarm:${next.id}`, 'hush');

    expect(playing()).toBeNull();
  });
});

test("a hush ends by the server's pings when the phone's timers have stalled", async () => {
  const { account, ringing, stores } = phone.services;
  const stalled = jest.spyOn(global, 'setInterval').mockReturnValue(undefined);
  await account.signIn(server.url, { username: 'jo', password: PASSWORD });
  stalled.mockRestore();
  await phone.linkIs('current');
  await raise();
  let time = server.now().getTime();
  stores.clock.setState({ now: () => time });
  ringing.hush();
  expect(playing()).toBeNull();

  time += 60_000;

  await eventually(() => expect(playing()).toBe('urgent'));
});
