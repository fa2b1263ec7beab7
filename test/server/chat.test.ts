import { randomUUID } from 'node:crypto';

import { heardSoFar, START_TIME, useTestServer } from '@test/harness';
import { runSql } from '@test/harness/database';

const server = useTestServer();

let jo, dana, chat;
beforeEach(async () => {
  [jo, dana] = await Promise.all([server.signIn('jo'), server.signIn('dana')]);
  chat = await jo.openConversation(['dana']);
});

const bodies = async () => (await dana.messages(chat.id)).map((message) => message.body);

describe('a conversation', () => {
  test('is the same for the same members, whoever opens it', async () => {
    await server.advance({ hours: 1 });

    expect(await dana.openConversation(['jo', 'dana', 'jo'])).toEqual(chat);
  });

  test('is another one with another member', async () => {
    const group = await jo.openConversation(['dana', 'priya']);

    expect(group.id).not.toBe(chat.id);
    expect(group.memberIds).toEqual(['dana', 'jo', 'priya']);
  });

  test('is listed first when it has the latest message', async () => {
    await server.advance({ minutes: 1 });
    const other = await jo.openConversation(['priya']);
    await server.advance({ minutes: 1 });
    const { sentAt } = await dana.send(chat.id, 'Hello');

    expect(await jo.conversations()).toMatchObject([{ id: chat.id, lastMessageAt: sentAt }, other]);
  });

  test.each([
    ['memberIds must name someone else', ['jo']],
    ['memberIds has "sam", who has no account', ['priya', 'sam']],
  ])('is refused with "%s"', async (message, memberIds) => {
    await expect(jo.openConversation(memberIds)).rejects.toMatchObject({ status: 400, message });
  });
});

describe('a message', () => {
  test("reaches every member, the sender too, with the server's time", async () => {
    const message = await jo.send(chat.id, ' Can you call the pharmacy? ');

    expect(message).toEqual({
      id: expect.any(String),
      conversationId: chat.id,
      senderId: 'jo',
      senderName: 'Jo Reyes',
      body: 'Can you call the pharmacy?',
      state: 'sent',
      sentAt: START_TIME,
      expiresAt: '2027-01-08T10:00:00.000Z',
    });
    expect(await heardSoFar(server, dana, 'message')).toEqual([message]);
    expect(await heardSoFar(server, jo, 'message')).toEqual([message]);
  });

  test('keeps its place when a phone sends its whole queue at once', async () => {
    const sent = await Promise.all([...'abcdefghijkl'].map((body) => jo.send(chat.id, body)));

    expect(await dana.messages(chat.id)).toEqual(sent);
  });

  test.each([
    ['markup and quotes', `<b>"it's"</b>\n\\u0000 $1 %s`],
    ['a thousand emoji', '💊'.repeat(1000)],
    ['a thousand control characters', '\u0001'.repeat(1000)],
  ])('of %s arrives as it was typed', async (_name, body) => {
    await jo.send(chat.id, body);

    expect(await heardSoFar(server, dana, 'message')).toMatchObject([{ body }]);
    expect(await bodies()).toEqual([body]);
  });

  test.each([
    ['body is required', '  '],
    ['body must be at most 1000 characters', 'x'.repeat(1001)],
  ])('is refused with "%s"', async (message, body) => {
    await expect(jo.send(chat.id, body)).rejects.toMatchObject({ code: 'invalid', message });
  });

  test('sent again returns the first, and is delivered once', async () => {
    const first = await jo.send(chat.id, 'Hello');
    await server.advance({ seconds: 10 });

    expect(await jo.send(chat.id, 'Hello', first.id)).toEqual(first);
    expect(await heardSoFar(server, dana, 'message')).toEqual([first]);
  });

  test('sent several times at once is stored once', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => jo.send(chat.id, 'Hello', id)));

    expect(await bodies()).toEqual(['Hello']);
  });

  test('is not given to someone else who sends its id', async () => {
    const { id } = await jo.send(chat.id, 'Hello');

    await expect(dana.send(chat.id, 'Mine', id)).rejects.toMatchObject({ code: 'invalid' });
  });
});

describe('after 24 hours', () => {
  async function nextDay(hours = 24) {
    await server.advance({ hours });
    dana = await server.signIn('dana');
  }

  test('a message is gone, and a later one stays', async () => {
    await jo.send(chat.id, 'Old');
    await server.advance({ hours: 1 });
    await jo.send(chat.id, 'New');
    await nextDay(23);

    expect(await bodies()).toEqual(['New']);
  });

  test('nothing of the chat is left in the database', async () => {
    await jo.send(chat.id, 'Old');
    await server.advance({ hours: 24 });

    const left = 'select id::text from messages union select id from conversations';
    expect(await runSql(server.databaseUrl, left)).toEqual([]);
  });

  test('a message is not returned even before the purge has run', async () => {
    await jo.send(chat.id, 'Old');
    await runSql(server.databaseUrl, 'update messages set expires_at = $1', [START_TIME]);

    expect(await bodies()).toEqual([]);
  });

  test('a conversation that never had a message is gone', async () => {
    await nextDay();

    expect(await dana.conversations()).toEqual([]);
  });

  test('a message to a purged conversation is not found', async () => {
    await nextDay();

    await expect(dana.send(chat.id, 'Hello')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a purged conversation opens again under the same id', async () => {
    await jo.send(chat.id, 'Old');
    await nextDay();
    await dana.openConversation(['jo']);
    await dana.send(chat.id, 'New');

    expect(await bodies()).toEqual(['New']);
  });
});
