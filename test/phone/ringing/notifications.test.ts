import { setAppState } from '@test/fakes/fake-app-state';
import { eventually } from '@test/harness/waiting';

import { usePocket } from './pocket';

const { server, phone, pass, raise } = usePocket();

const history = () => phone.device.notifier.history;
const destination = () => phone.services.stores.destination.getState().pending;

beforeEach(() => phone.signIn());

describe("an alarm's notification", () => {
  test('names its location and type in the type colour, and not the resident', async () => {
    const alarm = await raise({ residentName: 'Mei Tanaka' });

    expect(history()).toEqual([
      {
        id: `alarm:${alarm.id}`,
        channel: 'alarms',
        title: 'Apt 104',
        body: 'Pendant',
        color: '#EA580C',
      },
    ]);
  });

  test('is posted again when the alarm escalates', async () => {
    await raise();

    await pass({ minutes: 2 });

    await eventually(() =>
      expect(history().map(({ body }) => body)).toEqual(['Pendant', 'Pendant · Escalated']),
    );
  });

  test('is not posted again by a refetch', async () => {
    await raise();

    await phone.services.refresh();

    expect(history()).toHaveLength(1);
  });

  test('names the sender of a staff assist, and not their message', async () => {
    await phone.services.stores.directory.getState().setDuty(true);
    const priya = await server.signIn('priya');

    await phone.hears((await priya.assist({ message: 'Mei has fallen' })).alarm);

    expect(history()).toMatchObject([
      { title: 'Location not given', body: 'Staff assist · From Priya Nair' },
    ]);
  });

  test('goes when a coworker accepts', async () => {
    const priya = await server.signIn('priya');
    const taken = await raise({ location: 'Apt 104' });
    await raise({ location: 'Apt 112' });

    await phone.hears(priya.accept(taken.id));

    expect(phone.titles()).toEqual(['Apt 112']);
  });

  test('goes at the next launch if the alarm ended while the app was dead', async () => {
    const alarm = await raise();
    phone.services.stop();
    await server.callSystem.cancel(alarm.id);

    phone.launch();
    await phone.linkIs('current');

    expect(phone.titles()).toEqual([]);
  });

  test('finds room among many, if it is the most urgent', async () => {
    for (let count = 0; count < 12; count++) await raise({ typeId: 'callButton' });

    await raise({ location: 'Apt 112', priority: 1 });

    expect(phone.titles()).toHaveLength(12);
    expect(phone.titles()).toContain('Apt 112');
  });

  test('is posted again once notifications have been allowed', async () => {
    const { readiness } = phone.services.stores;
    phone.device.settings.permission = 'denied';
    setAppState('active');
    await eventually(() => expect(readiness.getState().permission).toBe('denied'));
    await raise();

    setAppState('background');
    phone.device.settings.permission = 'granted';
    setAppState('active');

    await eventually(() => expect(history()).toHaveLength(2));
  });

  test('leads to its alarm when tapped, whatever the id', async () => {
    await raise({ id: 'chat:7/east?' });

    phone.device.notifier.press('alarm:chat:7/east?');

    expect(destination()).toEqual({ screen: 'alarm', id: 'chat:7/east?' });
  });
});

describe("a message's notification", () => {
  let priya;
  let threadId;

  beforeEach(async () => {
    priya = await server.signIn('priya');
    threadId = (await priya.openConversation(['jo'])).id;
  });

  async function receive(text) {
    await priya.send(threadId, text);
    await phone.services.chat.refresh();
  }

  test('names the sender, and not the text', async () => {
    await receive('Mei needs her tablets');

    expect(history()).toEqual([
      { id: `chat:${threadId}`, channel: 'messages', title: 'Priya Nair', body: 'New message' },
    ]);
  });

  test('is one for the whole conversation', async () => {
    await receive('One');
    await receive('Two');

    expect([...phone.device.notifier.shown.values()]).toMatchObject([{ body: '2 new messages' }]);
  });

  test('is not posted for the chat on screen', async () => {
    setAppState('active');
    phone.services.stores.chat.setState({ openThreadId: threadId });

    await receive('Hello');

    expect(history()).toEqual([]);
  });

  test('is posted for a chat left open in a pocket', async () => {
    phone.services.stores.chat.setState({ openThreadId: threadId });

    await receive('Hello');

    expect(phone.titles()).toEqual(['Priya Nair']);
  });

  test('is not posted for what was written before sign-in', async () => {
    await phone.services.account.signOut();
    await priya.send(threadId, 'An hour ago');
    await pass({ hours: 1 });

    await phone.signIn();
    await phone.services.chat.refresh();

    expect(history()).toEqual([]);
  });

  test('goes when the chat is read', async () => {
    await receive('Hello');

    phone.services.stores.chat.getState().markRead(threadId);

    expect(phone.titles()).toEqual([]);
  });

  test('leads to its chat when tapped', async () => {
    await receive('Hello');

    phone.device.notifier.press(`chat:${threadId}`);

    expect(destination()).toEqual({ screen: 'chat', id: threadId });
  });
});

describe('the reminder to complete', () => {
  let alarm;

  const reminders = () => history().filter(({ channel }) => channel === 'reminders');

  beforeEach(async () => {
    alarm = await raise();
    await phone.hears(server.callSystem.reset(alarm.id));
  });

  test('comes every 10 minutes after the reset', async () => {
    await phone.services.alarmActions.accept(alarm.id);

    for (const minutes of [9, 2, 8, 2]) await pass({ minutes });

    expect(reminders()).toMatchObject([
      { title: 'Finished? Apt 104', body: expect.stringContaining('10 minutes') },
      { title: 'Finished? Apt 104', body: expect.stringContaining('20 minutes') },
    ]);
  });

  test('does not come the moment an old alarm is accepted', async () => {
    await pass({ minutes: 25 });

    await phone.services.alarmActions.accept(alarm.id);

    expect(reminders()).toEqual([]);
  });

  test('is for the holder alone', async () => {
    const priya = await server.signIn('priya');
    await phone.hears(priya.accept(alarm.id));

    await pass({ minutes: 11 });

    expect(reminders()).toEqual([]);
  });

  test('goes when the alarm is completed', async () => {
    await phone.services.alarmActions.accept(alarm.id);
    await pass({ minutes: 11 });

    await phone.services.alarmActions.complete(alarm.id, {});

    expect(phone.titles()).toEqual([]);
  });
});
