import { newThread, withoutExpired, withSent } from '../chat-threads';

const at = (hour) => new Date(Date.UTC(2027, 0, 7, hour)).toISOString();
const message = (id, senderId, hour) => ({
  id,
  senderId,
  sentAt: at(hour),
  expiresAt: at(hour + 24),
});
const empty = newThread({ id: 't', memberIds: ['jo', 'dana'], expiresAt: at(24) });
const holding = (...messages) => withSent(empty, messages, 'jo');

test("messages are in the order of the server's stamps, however they arrive", () => {
  const thread = withSent(holding(message('b', 'dana', 2)), [message('a', 'dana', 1)], 'jo');
  expect(thread.sent.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('a message heard twice changes nothing', () => {
  const thread = holding(message('a', 'dana', 1));
  expect(withSent(thread, [message('a', 'dana', 1)], 'jo')).toBe(thread);
});

test('what the user answered elsewhere is not unread', () => {
  const thread = holding(message('a', 'dana', 1), message('b', 'jo', 2), message('c', 'dana', 3));
  expect(thread.unreadIds).toEqual(['c']);
});

test('a message written in a dead spot does not mark as read what came during it', () => {
  const mine = message('b', 'jo', 2);
  const thread = withSent({ ...empty, unsent: [mine] }, [message('a', 'dana', 1), mine], 'jo');
  expect(thread.unreadIds).toEqual(['a']);
});

test('an expired message no longer counts as unread', () => {
  const thread = holding(message('a', 'dana', 1), message('b', 'dana', 3));
  expect(withoutExpired(thread, Date.parse(at(25)), false).unreadIds).toEqual(['b']);
});

test('a thread outlives its conversation while it holds an unsent message', () => {
  const thread = { ...empty, unsent: [message('a', 'jo', 20)] };
  expect(withoutExpired(thread, Date.parse(at(30)), false)).toBe(thread);
});
