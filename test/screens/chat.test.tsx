import { StyleSheet } from 'react-native';

import { setAppState } from '@test/fakes/fake-app-state';

import {
  act,
  field,
  fireEvent,
  openTab,
  screen,
  shows,
  stopsShowing,
  tap,
  type,
  useApp,
  waitFor,
} from './support';

const { server, app } = useApp();

let priya;
let conversation;

beforeEach(async () => {
  await server.callSystem.putFacility({ shiftMinutes: 48 * 60 });
  priya = await server.signIn('priya');
  conversation = await priya.openConversation(['jo']);
});

async function openChat() {
  await app.signIn();
  await openTab('Directory');
  await tap(/^Priya Nair/);
  await shows('Messages are removed after 24 hours');
}

async function send(body) {
  await type('Message', body);
  await tap('Send');
}

async function scrollTo(y) {
  fireEvent.scroll(await screen.findByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
}

const findBubble = (state) => screen.findByLabelText(new RegExp(`^You, .*, ${state}$`, 's'));
const storedBodies = async () => (await priya.messages(conversation.id)).map(({ body }) => body);
const fillOf = (bubble) => StyleSheet.flatten(bubble.props.style).backgroundColor;

test('a bubble has its sender, date and time', async () => {
  await openChat();
  await priya.send(conversation.id, 'With Walter');
  expect(await screen.findByTestId('bubble')).toHaveTextContent(
    'Priya NairWith WalterJan 7, 4:00 AM',
  );
});

test("the user's bubble is in their own colour", async () => {
  await openChat();
  await send('On my way');
  expect(fillOf(await findBubble('Sent'))).toBe('#2563EB');
});

test('a user whose colour is red does not get a red bubble', async () => {
  await server.callSystem.putUser('jo', { colorHex: '#DC2626' });
  await openChat();
  await send('On my way');
  expect(fillOf(await findBubble('Sent')).toUpperCase()).not.toBe('#DC2626');
});

test('any text stays text', async () => {
  const body = `<img src=x> '; drop table -- {{name}} $t(chat.you) 😀`;
  await openChat();
  await send(body);
  await findBubble('Sent');
  await tap('Back');
  await openTab('Messages');
  await shows(`You: ${body}`);
});

test('a message written in a short dead spot goes out by itself, in order', async () => {
  await openChat();
  await app.loseLink();
  await send('First');
  await send('Second');

  await app.regainLink();

  await waitFor(async () => expect(await storedBodies()).toEqual(['First', 'Second']));
});

test('a message with no acknowledgement turns red at ten seconds', async () => {
  await openChat();
  await app.loseLink();
  await type('Message', 'She is settled');
  const startTimer = jest.spyOn(globalThis, 'setTimeout');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  const [runOut] = startTimer.mock.calls.find(([, delay]) => delay > 9000 && delay <= 10_000);
  startTimer.mockRestore();
  await findBubble('Sending');

  act(runOut);

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('a message that was left unsent stays red and unsent, an hour and a restart later', async () => {
  await openChat();
  await app.loseLink();
  await send('She is settled');
  await app.pass({ hours: 1 });

  await app.kill();
  app.wifi.restore();
  await app.launch();
  await app.linkIs('current');
  await openTab('Messages');

  await shows('Not sent: She is settled');
  expect(await storedBodies()).toEqual([]);
});

test('a red message that the server did get turns sent, with one copy', async () => {
  await openChat();
  app.wifi.dropReplies();
  await send('She is settled');
  await findBubble('Not sent');

  await app.regainLink();

  await findBubble('Sent');
  expect(await storedBodies()).toEqual(['She is settled']);
});

test('a message goes while its chat is open', async () => {
  await openChat();
  await priya.send(conversation.id, 'With Walter');
  await shows('With Walter');
  await app.pass({ hours: 24 });
  await stopsShowing('With Walter');
});

test('writing in a conversation that has been purged opens it again', async () => {
  await openChat();
  await app.pass({ hours: 25 });
  await send('Morning');
  await findBubble('Sent');
  expect(await storedBodies()).toEqual(['Morning']);
});

test('a new message does not interrupt the reading of older ones', async () => {
  await priya.send(conversation.id, 'Earlier');
  await openChat();
  await scrollTo(2300);
  await scrollTo(1000);

  await priya.send(conversation.id, 'Later');

  await shows('1 new message');
});

test('a message that comes while the phone is in a pocket stays unread', async () => {
  await openChat();
  act(() => setAppState('background'));
  await priya.send(conversation.id, 'With Walter');
  await shows('With Walter');
  await tap('Back');
  expect(await screen.findByLabelText('Messages, 1 unread')).toBeOnTheScreen();
});

describe('the composer', () => {
  test('keeps its draft when the chat is left', async () => {
    await openChat();
    await type('Message', 'Half a thought');
    await tap('Back');
    await tap(/^Priya Nair/);
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('empties on sending', async () => {
    await openChat();
    await send('On my way');
    await waitFor(() => expect(field('Message')).toHaveDisplayValue(''));
  });

  test('does not send spaces alone', async () => {
    await openChat();
    await type('Message', ' \n ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('shows the limit as it nears', async () => {
    await openChat();
    await type('Message', '😀'.repeat(950));
    await shows('950 / 1000');
  });

  test('refuses 1,001 characters', async () => {
    await openChat();
    await type('Message', 'x'.repeat(1001));
    await shows('Too long to send');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
